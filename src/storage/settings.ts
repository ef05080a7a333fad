import AsyncStorage from '@react-native-async-storage/async-storage';
import { createQueue } from '../core/async';
import { readSettings, type Settings } from '../core/settings';

const KEY = 'settings';

export async function openSettings() {
  let current = readSettings(await AsyncStorage.getItem(KEY));
  const listeners = new Set<() => void>();
  const inTurn = createQueue();
  return {
    get: () => current,
    /** Takes effect only once it is stored. */
    update: (changes: Partial<Settings>) =>
      inTurn(async () => {
        const next = { ...current, ...changes };
        await AsyncStorage.setItem(KEY, JSON.stringify(next));
        current = next;
        for (const listener of listeners) listener();
      }),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
