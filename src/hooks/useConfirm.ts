import { useTranslation } from 'react-i18next';
import { useAsk } from '../providers/QuestionProvider';

/** Returns a function that asks before a step that can't be undone. */
export function useConfirm() {
  const ask = useAsk();
  return async (title: string, body: string, label: string, cancelLabel?: string) =>
    (await ask({ title, body, cancelLabel, answers: [{ value: 'yes', label, destructive: true }] })) !== null;
}

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () => confirm(t('discard.title'), t('discard.body'), t('discard.confirm'), t('discard.keep'));
}
