import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { hostRows, type ScanRecord } from '../../core/results/hostRows';
import { Hint, SectionTitle } from '../common/SectionTitle';
import { HostCardList } from '../results/HostCardList';
import { ProgressOverview } from './ProgressOverview';

/** Small, because on a crowded network each update replaces every rendered row. */
const DRAW_DISTANCE = 50;

/** Lists the active hosts of `record` in descending IP order, below the live overview. */
export const ProgressList = memo(function ProgressList({ record }: { record: ScanRecord }) {
  const { t } = useTranslation();
  const rows = hostRows(record).reverse();
  return (
    <HostCardList
      scan={record.scan}
      rows={rows}
      drawDistance={DRAW_DISTANCE}
      header={
        <>
          <ProgressOverview scanId={record.scan.id} />
          <SectionTitle title={t('progress.found')} />
        </>
      }
      footer={rows.length === 0 && <Hint>{t('progress.nothingYet')}</Hint>}
    />
  );
});
