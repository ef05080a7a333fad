import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { toast } from '../components/common/Toasts';
import type { ScanEnd } from '../core/scanning/events';
import { useAsk } from '../providers/QuestionProvider';
import { useServices } from '../providers/ServicesProvider';
import { useAppSelector } from '../store';
import { useRefresh } from './useStored';

/** Ties the scanner to the phone, whichever screen shows: the app's state, the screen lock, and news of the end. */
export function useScanEffects() {
  const { t } = useTranslation();
  const { scanner, network } = useServices();
  const ask = useAsk();
  const refresh = useRefresh();
  const running = useAppSelector(({ live }) => live.scan?.status === 'running');

  useEffect(() => {
    const follow = (state: string) =>
      scanner.setAppState(state === 'background' || state === 'inactive' ? state : 'active');
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      subscription.remove();
      // The screens are gone, as after a crash, and no scan may run without its Stop button.
      follow('background');
    };
  }, [scanner]);

  useEffect(() => {
    if (!running) return;
    // A system that refuses only lets the screen lock, which interrupts the scan like any backgrounding.
    const held = activateKeepAwakeAsync().then(
      () => true,
      () => false,
    );
    return () => void held.then((isHeld) => (isHeld ? deactivateKeepAwake() : undefined));
  }, [running]);

  const announce = useEffectEvent(async ({ status, interruptReason }: ScanEnd) => {
    if (status === 'completed') {
      toast(t('progress.completed'));
      await notificationAsync(NotificationFeedbackType.Success);
    } else if (interruptReason === 'permissionDenied') {
      const answers = [{ value: 'open', label: t('progress.openSettings') }];
      if (
        await ask({ title: t('progress.permissionTitle'), body: t('interrupted.permissionDenied'), answers })
      ) {
        await network.openSettings();
      }
    } else if (interruptReason && interruptReason !== 'background') {
      toast(t('progress.interrupted'), 'warning');
      await notificationAsync(NotificationFeedbackType.Warning);
    }
  });

  useEffect(
    () =>
      scanner.subscribe((event) => {
        if (event.type === 'running') void refresh();
        if (event.type !== 'ended') return;
        void refresh(event.scanId);
        void announce(event);
      }),
    [scanner, refresh],
  );
}
