import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scopeFacts } from '../../core/results/describe';
import { countChecked } from '../../core/results/host';
import { countOpenPorts, type HostRow, type ScanRecord } from '../../core/results/hostRows';
import { useProjectName } from '../../hooks/useProjectName';
import { useWords } from '../../providers/WordsProvider';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FactSheet } from '../common/FactSheet';
import { Figures } from '../common/Figures';
import { Wrap } from '../common/Layout';
import { Hint } from '../common/SectionTitle';

interface Props {
  record: ScanRecord;
  rows: readonly HostRow[];
}

export const SummaryCard = memo(function SummaryCard({ record, rows }: Props) {
  const { t } = useTranslation();
  const words = useWords();
  const projectName = useProjectName();
  const [open, setOpen] = useState(false);
  const { scan, hosts } = record;
  const remarks = [
    projectName(scan.projectId),
    scan.pinned && t('scans.pinned'),
    scan.archived && t('scans.archived'),
    scan.leftOut.length > 0 && t('newScan.leftOut', { amount: scan.leftOut.length }),
  ];

  return (
    <>
      <Card onPress={() => setOpen(true)} testID="scan-summary">
        <Wrap spread>
          <AppText size="small" color="secondary" mono>
            {scan.targetInput}
          </AppText>
          <Hint>{words.when(scan.startedAt)}</Hint>
        </Wrap>
        <Figures
          figures={[
            { label: t('figures.active'), value: words.number(rows.length), tone: 'good' },
            { label: t('figures.openPorts'), value: words.number(countOpenPorts(rows)) },
            { label: t('figures.checked'), value: words.number(countChecked(hosts)) },
          ]}
        />
        <Wrap spread>
          <Hint>{remarks.filter(Boolean).join(' · ')}</Hint>
          <AppText size="small" strong color="action">
            {t('scope.title')}
          </AppText>
        </Wrap>
      </Card>
      {open && (
        <FactSheet
          title={t('scope.title')}
          facts={scopeFacts(record, words)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
});
