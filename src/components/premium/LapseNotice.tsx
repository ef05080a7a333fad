import { useTranslation } from 'react-i18next';
import { useWords } from '../../providers/WordsProvider';
import { Notice } from '../common/Notice';

export function LapseNotice({ endsAt }: { endsAt: number }) {
  const { t } = useTranslation();
  const { when } = useWords();
  return <Notice title={t('premium.lapseTitle')} text={t('premium.lapseBody', { when: when(endsAt) })} />;
}
