import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Returns a function that books one action for when this screen is next shown again. */
export function useOnReturn() {
  const booked = useRef<(() => unknown) | null>(null);
  useFocusEffect(
    useCallback(() => {
      const action = booked.current;
      booked.current = null;
      action?.();
    }, []),
  );
  return (action: () => unknown) => {
    booked.current = action;
  };
}
