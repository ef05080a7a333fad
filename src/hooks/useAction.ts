import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../components/common/Toasts';
import { errorText } from '../core/async';
import { ScanRefusal } from '../core/scanning/lifecycle';

/** Wraps what a tap sets off, so that it runs once at a time and its failure is shown. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const { t } = useTranslation();
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(...args: Args) {
    if (underWay.current) return;
    underWay.current = true;
    setBusy(true);
    action(...args)
      .catch((error: unknown) => {
        toast(
          error instanceof ScanRefusal
            ? t(`refusal.${error.code}`)
            : t('common.saveFailed', { detail: errorText(error) }),
          'danger',
        );
      })
      .finally(() => {
        underWay.current = false;
        setBusy(false);
      });
  }
  return [run, busy] as const;
}
