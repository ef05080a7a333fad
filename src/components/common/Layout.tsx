import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof gapStyles;
}

/** Side by side, on one line. */
export function Inline({ gap = 's', style, ...rest }: Props) {
  return <View {...rest} style={[styles.inline, gapStyles[gap], style]} />;
}

/** Side by side, going on to the next line when text is long or large. `spread` pushes the ends apart. */
export function Wrap({ spread, style, ...rest }: Props & { spread?: boolean }) {
  return <Inline {...rest} style={[styles.wrap, spread && styles.spread, style]} />;
}

/** Takes the room that its neighbours in an `Inline` leave. */
export function Fill({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1, gap: 2 },
});

const gapStyles = StyleSheet.create({
  xs: { columnGap: space.xs },
  s: { columnGap: space.s },
  m: { columnGap: space.m },
});
