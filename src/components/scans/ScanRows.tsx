import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { scanTitle, type ScanSummary } from '../../core/scanning/summary';
import { useProjectName } from '../../hooks/useProjectName';
import { useWords } from '../../providers/WordsProvider';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { ScanStatusBadge } from './ScanStatusBadge';

const AT_A_TIME = 15;

interface Props {
  scans: readonly ScanSummary[];
  choice: 'checkbox' | 'radio';
  chosenIds: readonly string[];
  onPick(id: string): void;
}

/** Scans to choose from, a few at a time. */
export function ScanRows({ scans, choice, chosenIds, onPick }: Props) {
  const { t } = useTranslation();
  const { when } = useWords();
  const projectName = useProjectName();
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <>
      {scans.slice(0, shown).map((scan) => (
        <Row
          key={scan.id}
          choice={choice}
          checked={chosenIds.includes(scan.id)}
          title={scanTitle(scan)}
          detail={`${when(scan.startedAt)} · ${projectName(scan.projectId)}`}
          value={<ScanStatusBadge scan={scan} />}
          onPress={() => onPick(scan.id)}
        />
      ))}
      {scans.length > shown && (
        <Button look="plain" label={t('scans.showMore')} onPress={() => setShown(shown * 2)} />
      )}
    </>
  );
}
