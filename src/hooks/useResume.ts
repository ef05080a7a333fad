import { useTranslation } from 'react-i18next';
import { resumeDoubt } from '../core/scanning/lifecycle';
import type { ScanSummary } from '../core/scanning/summary';
import { useAsk } from '../providers/QuestionProvider';
import { useServices } from '../providers/ServicesProvider';
import { useWords } from '../providers/WordsProvider';
import { useAction } from './useAction';

/** Resumes a scan, asking first where that might join two networks in one result. */
export function useResume(scan: ScanSummary, onResumed?: () => void) {
  const { t } = useTranslation();
  const { when } = useWords();
  const { scanner, network } = useServices();
  const ask = useAsk();

  return useAction(async () => {
    const { connected, address } = await network.status();
    const doubt = connected && resumeDoubt(scan, address, Date.now());
    if (doubt) {
      const unknown = t('scope.unknown');
      const cause = t(`resume.${doubt}`, { then: scan.phoneAddress ?? unknown, now: address ?? unknown });
      const body = t('resume.body', { began: when(scan.startedAt), cause });
      if (
        !(await ask({
          title: t('resume.title'),
          body,
          answers: [{ value: 'same', label: t('resume.confirm') }],
        }))
      )
        return;
    }
    await scanner.resume(scan.id);
    onResumed?.();
  });
}
