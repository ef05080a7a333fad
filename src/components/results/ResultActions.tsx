import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnfinished } from '../../core/scanning/lifecycle';
import type { Scan } from '../../core/scanning/scan';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useScanAgain } from '../../hooks/useScanAgain';
import { useStack } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Wrap } from '../common/Layout';
import { ResumeButton } from '../scans/ResumeButton';

export const ResultActions = memo(function ResultActions({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const stack = useStack();
  const { locked, gate } = usePremiumGate();
  const [scanAgain] = useScanAgain(scan);
  const unfinished = isUnfinished(scan);
  return (
    <Wrap>
      {unfinished ? (
        <ResumeButton
          compact
          scan={scan}
          onResumed={() => stack.replace('ScanProgress', { scanId: scan.id })}
        />
      ) : (
        <>
          <Button
            compact
            look="tinted"
            icon="refresh"
            label={t('results.scanAgain')}
            onPress={scanAgain}
            once
          />
          <Button
            compact
            look="tinted"
            icon="git-compare-outline"
            label={t('compare.title')}
            locked={locked}
            onPress={() => gate(() => stack.navigate('Compare', { scanId: scan.id }))}
          />
        </>
      )}
      <Button
        compact
        look={unfinished ? 'tinted' : 'filled'}
        icon="share-outline"
        label={t('export.title')}
        locked={locked}
        onPress={() => gate(() => stack.navigate('Export', { scanIds: [scan.id] }))}
        once
      />
    </Wrap>
  );
});
