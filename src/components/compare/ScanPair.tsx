import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scanTitle, type ScanSummary } from '../../core/scanning/summary';
import { useWords } from '../../providers/WordsProvider';
import { RowCard } from '../common/Card';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { ScanRows } from '../scans/ScanRows';

interface Props {
  earlier: ScanSummary;
  later: ScanSummary;
  candidates: readonly ScanSummary[];
  onChange(scanIds: string[]): void;
}

/** The two scans being compared. Either can be swapped for another. */
export function ScanPair({ earlier, later, candidates, onChange }: Props) {
  const { t } = useTranslation();
  const { when } = useWords();
  const [swap, setSwap] = useState<{ out: ScanSummary; kept: ScanSummary } | null>(null);
  return (
    <>
      <RowCard>
        <Row
          title={scanTitle(earlier)}
          detail={`${t('compare.earlier')} · ${when(earlier.startedAt)}`}
          icon="flag-outline"
          onPress={() => setSwap({ out: earlier, kept: later })}
        />
        <Row
          title={scanTitle(later)}
          detail={`${t('compare.later')} · ${when(later.startedAt)}`}
          icon="return-down-forward"
          onPress={() => setSwap({ out: later, kept: earlier })}
        />
      </RowCard>
      {swap && (
        <Sheet title={t('compare.choose')} onClose={() => setSwap(null)}>
          <ScanRows
            choice="radio"
            scans={candidates.filter(({ id }) => id !== swap.kept.id)}
            chosenIds={[swap.out.id]}
            onPick={(id) => {
              setSwap(null);
              onChange([id, swap.kept.id]);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
