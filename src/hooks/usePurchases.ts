import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../components/common/Toasts';
import { errorText } from '../core/async';
import { useServices } from '../providers/ServicesProvider';
import { useAction } from './useAction';

/** Buying and restoring. `setback` says why the last try unlocked nothing. */
export function usePurchases() {
  const { t } = useTranslation();
  const { premium } = useServices();
  const [setback, setSetback] = useState<string | null>(null);

  const [attempt, busy] = useAction(async (packageId: string | null) => {
    setSetback(null);
    if (!premium) return setSetback(t('premium.unavailable'));
    const step = packageId ? 'purchase' : 'restore';
    try {
      if (await (packageId ? premium.purchase(packageId) : premium.restore()))
        toast(t(`premium.outcome.${step}.done`));
      else setSetback(t(`premium.outcome.${step}.nothing`));
    } catch (error) {
      setSetback(t(`premium.outcome.${step}.failed`, { detail: errorText(error) }));
    }
  });
  return { buy: (packageId: string) => attempt(packageId), restore: () => attempt(null), busy, setback };
}
