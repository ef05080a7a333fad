import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Tone } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Touch } from './Touch';

interface Props extends PropsWithChildren {
  onPress?(): unknown;
  /** A coloured left edge, for status. */
  edge?: Tone;
  testID?: string;
}

/** A card's surface, without padding. */
export function Surface({ children, edge, testID }: Omit<Props, 'onPress'>) {
  const { tones } = usePalette();
  const themedStyles = useThemedStyles();
  const edgeStyle = edge && { borderLeftWidth: 4, borderLeftColor: tones[edge].ink };
  return (
    <View testID={testID} style={[styles.surface, themedStyles.surface, edgeStyle]}>
      {children}
    </View>
  );
}

export function CardBody({ children, onPress }: Pick<Props, 'children' | 'onPress'>) {
  const body = <View style={styles.body}>{children}</View>;
  return onPress ? <Touch onPress={onPress}>{body}</Touch> : body;
}

export function Card({ children, onPress, ...surface }: Props) {
  return (
    <Surface {...surface}>
      <CardBody onPress={onPress}>{children}</CardBody>
    </Surface>
  );
}

/** A card of rows with a line between each two. */
export function RowCard({ children }: PropsWithChildren) {
  return (
    <Surface>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold horizontalInset />}
            {row}
          </Fragment>
        ))}
    </Surface>
  );
}

const useThemedStyles = createThemedStyles(({ card, shadow }) =>
  StyleSheet.create({ surface: { backgroundColor: card, boxShadow: shadow } }),
);

const styles = StyleSheet.create({
  surface: { borderRadius: radius.card, overflow: 'hidden' },
  body: { paddingHorizontal: space.l, paddingVertical: 14, gap: 6 },
});
