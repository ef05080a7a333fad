import { createContext, use } from 'react';

/** A context, and a hook that insists on its provider. */
export function requiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue() {
    const value = use(Context);
    if (value === null) throw new Error(`${name} is missing`);
    return value;
  }
  return [Context, useValue] as const;
}
