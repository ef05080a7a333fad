import { View, StyleSheet } from 'react-native';
import type { Fact } from '../../core/results/describe';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  facts: readonly Fact[];
  onClose(): void;
}

export function FactSheet({ title, facts, onClose }: Props) {
  return (
    <Sheet title={title} onClose={onClose}>
      {facts.map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
          <AppText size="label" strong>
            {label}
          </AppText>
          <AppText size="label" color="secondary">
            {value}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fact: { paddingHorizontal: space.l, paddingVertical: 6 } });
