import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUnfinished } from '../../core/scanning/lifecycle';
import { scanTitle, type ScanSummary } from '../../core/scanning/summary';
import { useLiveScan } from '../../hooks/useScanRecord';
import { useStack } from '../../navigation/routes';
import { useWords } from '../../providers/WordsProvider';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { CardBody, Surface } from '../common/Card';
import { Icon } from '../common/Icon';
import { Inline, Wrap } from '../common/Layout';
import { Hint } from '../common/SectionTitle';
import { ProgressBar } from './ProgressBar';
import { ResumeButton } from './ResumeButton';
import { ScanStatusBadge } from './ScanStatusBadge';

interface Props {
  stored: ScanSummary;
}

const ScanCardContent = memo(function ScanCardContent({
  stored,
  trackCounters,
}: Props & { trackCounters: boolean }) {
  const { t } = useTranslation();
  const { when } = useWords();
  const stack = useStack();
  const scan = useLiveScan(stored, { trackCounters });
  const running = scan.status === 'running';
  const openScreen = (screen: 'ScanProgress' | 'Results') => stack.navigate(screen, { scanId: scan.id });

  return (
    <Surface testID="scan-card">
      <CardBody onPress={() => openScreen(running ? 'ScanProgress' : 'Results')}>
        <Wrap spread>
          <Inline gap="xs">
            {scan.pinned && <Icon name="pin" tone="action" size={18} />}
            <AppText strong mono={!scan.name}>
              {scanTitle(scan)}
            </AppText>
          </Inline>
          <ScanStatusBadge scan={scan} />
        </Wrap>
        <Wrap spread>
          <AppText size="small" color="secondary" mono={Boolean(scan.name)}>
            {scan.name ? scan.targetInput : t('scans.hosts', { count: scan.totalHosts })}
          </AppText>
          <Hint>{when(scan.startedAt)}</Hint>
        </Wrap>
        {isUnfinished(scan) && <ProgressBar scan={scan} height={6} />}
      </CardBody>
      {isUnfinished(scan) && !running && (
        <View style={styles.resume}>
          <ResumeButton scan={scan} look="tinted" onResumed={() => openScreen('ScanProgress')} />
        </View>
      )}
    </Surface>
  );
});

/** Ignores progress events while another screen covers the card. */
export function ScanCard({ stored }: Props) {
  const isFocused = useIsFocused();
  return <ScanCardContent stored={stored} trackCounters={isFocused && isUnfinished(stored)} />;
}

const styles = StyleSheet.create({ resume: { paddingHorizontal: space.l, paddingBottom: space.m } });
