import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

// All data is on the device: it needs no network, and goes stale only when the app writes it.
const client = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 10_000, retry: false } },
});

export function QueryProvider({ children }: PropsWithChildren) {
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
