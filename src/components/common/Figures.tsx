import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';

interface Props {
  figures: { label: string; value: string; tone?: Tone }[];
}

export function Figures({ figures }: Props) {
  const { divider } = usePalette();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, { borderLeftColor: divider }]}
        >
          <AppText size="title" color={tone} style={styles.value}>
            {value}
          </AppText>
          <AppText size="small" color="secondary" centred>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The line left of each row's first figure falls outside the box.
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.s, overflow: 'hidden', marginTop: space.xs },
  figure: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderLeftWidth: 1,
    marginLeft: -1,
  },
  value: { fontVariant: ['tabular-nums'] },
});
