import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { addressList, partialText } from '../../core/results/describe';
import { addressesWith } from '../../core/results/host';
import type { ScanRecord } from '../../core/results/hostRows';
import { useWords } from '../../providers/WordsProvider';
import { Notice } from '../common/Notice';
import { InterruptNotice } from '../progress/InterruptNotice';

/** What a reader must know before trusting the list. */
export const ResultNotices = memo(function ResultNotices({
  record: { scan, hosts },
}: {
  record: ScanRecord;
}) {
  const { t } = useTranslation();
  const words = useWords();
  return (
    <>
      {scan.status !== 'completed' && <Notice title={t('results.partial')} text={partialText(scan, words)} />}
      {scan.interruptReason && <InterruptNotice reason={scan.interruptReason} />}
      {(['tooSlow', 'noRoute'] as const).map((caveat) => {
        const addresses = addressList(addressesWith(caveat, hosts));
        return (
          addresses !== '' && (
            <Notice
              key={caveat}
              title={t(`results.caveat.${caveat}.title`)}
              text={t(`results.caveat.${caveat}.body`, { addresses })}
            />
          )
        );
      })}
    </>
  );
});
