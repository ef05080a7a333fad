import { useTranslation } from 'react-i18next';
import type { Scan } from '../core/scanning/scan';
import { useStack } from '../navigation/routes';
import { useAsk } from '../providers/QuestionProvider';
import { useServices } from '../providers/ServicesProvider';
import { useAction } from './useAction';

/** Starts a new scan with the choices of a stored one: of its whole target, or of one of its hosts. */
export function useScanAgain(scan: Scan, onlyIp?: string) {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const stack = useStack();
  const ask = useAsk();

  return useAction(async () => {
    let includedMarks = scan.includedMarks.filter((ip) => !onlyIp || ip === onlyIp);
    // The phone may by now be on the very network where those devices are fragile.
    if (includedMarks.length > 0 && scan.projectId === null) {
      const answer = await ask({
        title: t('marks.againTitle'),
        body: t('marks.againBody', { addresses: includedMarks.join(', ') }),
        answers: [
          { value: 'leave', label: t('marks.leaveOut') },
          { value: 'include', label: t('marks.includeAgain'), destructive: true },
        ],
      });
      if (!answer) return;
      if (answer === 'leave') includedMarks = [];
    }
    const { id } = await scanner.start({
      ...scan,
      name: '',
      targetInput: onlyIp ?? scan.targetInput,
      includedMarks,
    });
    stack.push('ScanProgress', { scanId: id });
  });
}
