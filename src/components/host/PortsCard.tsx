import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PortEntry } from '../../core/ports/portSet';
import type { PortResult } from '../../core/results/host';
import { space } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { RowCard } from '../common/Card';
import { Wrap } from '../common/Layout';
import { Hint } from '../common/SectionTitle';

const TONES = { open: 'good', closed: 'neutral', timeout: 'warning' } as const;
const rank = ({ state }: PortResult) => Object.keys(TONES).indexOf(state);

interface Props {
  results: readonly PortResult[];
  ports: readonly PortEntry[];
}

export function PortsCard({ results, ports }: Props) {
  const { t } = useTranslation();
  return (
    <RowCard>
      {[...results]
        .sort((a, b) => rank(a) - rank(b))
        .map(({ port, state, latencyMs }) => (
          <Wrap key={port} accessible spread testID="port-row" style={styles.row}>
            <Wrap>
              <AppText size="label" mono strong style={styles.number}>
                {port}
              </AppText>
              <AppText size="label">{ports.find((entry) => entry.port === port)?.label}</AppText>
            </Wrap>
            <Wrap>
              {latencyMs !== null && <Hint>{t('host.latency', { ms: latencyMs })}</Hint>}
              <Badge tone={TONES[state]} label={t(`host.state.${state}`)} />
            </Wrap>
          </Wrap>
        ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.l, paddingVertical: space.m },
  number: { minWidth: 52 },
});
