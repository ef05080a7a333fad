import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { percentDone } from '../../core/scanning/lifecycle';
import type { Scan } from '../../core/scanning/scan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWords } from '../../providers/WordsProvider';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Figures } from '../common/Figures';
import { Wrap } from '../common/Layout';
import { Hint } from '../common/SectionTitle';
import { ProgressBar } from '../scans/ProgressBar';
import { STATUS_TONES } from '../scans/ScanStatusBadge';

const SPOKEN_STEP = 20;

interface Props {
  scan: Scan;
  currentIp: string | null;
  etaMs: number | null;
}

export const ProgressCard = memo(function ProgressCard({ scan, currentIp, etaMs }: Props) {
  const { t } = useTranslation();
  const { number, clock } = useWords();
  const running = scan.status === 'running';
  const percent = percentDone(scan);
  const status = t(`status.${scan.status}`);
  const spoken = t('scans.statusAt', {
    status,
    percent: running ? percent - (percent % SPOKEN_STEP) : percent,
  });
  useAnnouncement(spoken);

  return (
    <Card>
      <Wrap spread>
        <AppText mono strong>
          {scan.targetInput}
        </AppText>
        <Wrap accessible role="status" aria-live="polite" aria-label={spoken}>
          <Badge tone={STATUS_TONES[scan.status]} label={status} />
        </Wrap>
      </Wrap>
      <Wrap spread style={styles.headline}>
        <AppText size="display">{t('progress.percent', { percent })}</AppText>
        {currentIp && (
          <Hint>
            {t('progress.checking')}{' '}
            <AppText size="small" color="secondary" mono testID="current-ip">
              {currentIp}
            </AppText>
          </Hint>
        )}
      </Wrap>
      <ProgressBar scan={scan} height={10} />
      <Figures
        figures={[
          { label: t('figures.hosts'), value: `${number(scan.probedHosts)}/${number(scan.totalHosts)}` },
          { label: t('figures.active'), value: number(scan.activeHosts), tone: 'good' },
          { label: t('figures.timeLeft'), value: etaMs === null ? '—' : clock(etaMs) },
        ]}
      />
    </Card>
  );
});

const styles = StyleSheet.create({ headline: { alignItems: 'baseline' } });
