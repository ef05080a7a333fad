import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../providers/ServicesProvider';

const HOUR_MS = 3_600_000;

/** Asks the store at launch, on every return to the foreground, and hourly. No screen waits for it. */
export function usePremiumChecks() {
  const { premium } = useServices();
  useEffect(() => {
    if (!premium) return;
    void premium.check();
    const timer = setInterval(premium.check, HOUR_MS);
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && premium.check(),
    );
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [premium]);
}
