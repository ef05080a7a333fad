import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../core/lists';
import { scanTitle, type ScanSummary } from '../../core/scanning/summary';
import { useScan, useScans } from '../../hooks/useStored';
import { useWords } from '../../providers/WordsProvider';
import { RowCard } from '../common/Card';
import { Loaded } from '../common/Loaded';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { ScanRows } from '../scans/ScanRows';
import { ScanStatusBadge } from '../scans/ScanStatusBadge';

interface Props {
  scanIds: readonly string[];
  /** Without it the choice is fixed. */
  onChange?(scanIds: string[]): void;
}

function ChosenScan({ id }: { id: string }) {
  const { when } = useWords();
  const { data: scan } = useScan(id);
  return (
    scan && (
      <Row title={scanTitle(scan)} detail={when(scan.startedAt)} value={<ScanStatusBadge scan={scan} />} />
    )
  );
}

function Picker({ scanIds, onChange }: Required<Props>) {
  const [firstChosen] = useState(scanIds);

  /** Those chosen when the sheet opened come first, then the others of their project. */
  function inOrder(scans: ScanSummary[]) {
    const projectId = scans.find(({ id }) => firstChosen.includes(id))?.projectId;
    const rank = (scan: ScanSummary) =>
      firstChosen.includes(scan.id) ? 0 : scan.projectId === projectId ? 1 : 2;
    return [...scans].sort((a, b) => rank(a) - rank(b));
  }

  return (
    <Loaded queries={[useScans()]}>
      {(scans) => (
        <ScanRows
          choice="checkbox"
          scans={inOrder(scans)}
          chosenIds={scanIds}
          onPick={(id) => onChange(toggled(scanIds, id))}
        />
      )}
    </Loaded>
  );
}

export function ChosenScans({ scanIds, onChange }: Props) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <RowCard>
        {scanIds.map((id) => (
          <ChosenScan key={id} id={id} />
        ))}
        {onChange && (
          <Row
            icon="list-outline"
            tone="action"
            title={t('export.choose')}
            onPress={() => setPicking(true)}
          />
        )}
      </RowCard>
      {picking && onChange && (
        <Sheet title={t('export.choose')} onClose={() => setPicking(false)}>
          <Picker scanIds={scanIds} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}
