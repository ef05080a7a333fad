import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useSyncExternalStore, type PropsWithChildren } from 'react';
import { FatalError } from '../components/common/FatalError';
import { openSettings } from '../storage/settings';
import { fontAssets } from '../theme/fonts';
import { requiredContext } from './context';

const [SettingsContext, useSettingsStore] =
  requiredContext<Awaited<ReturnType<typeof openSettings>>>('SettingsProvider');

export { useSettingsStore };

export function useSettings() {
  const { subscribe, get, update } = useSettingsStore();
  return [useSyncExternalStore(subscribe, get), update] as const;
}

/** Renders nothing, so that the splash stays, until the settings and the fonts are there. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const { data, error, refetch } = useQuery({ queryKey: ['settings'], queryFn: openSettings });
  if (!fontsLoaded && !fontError) return null;
  if (error) return <FatalError kind="storage" error={error} onRetry={refetch} />;
  return data && <SettingsContext value={data}>{children}</SettingsContext>;
}
