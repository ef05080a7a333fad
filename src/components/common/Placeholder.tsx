import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { column, space } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconCircle, type IconName } from './Icon';
import { Inline } from './Layout';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  body?: string;
  tone?: Tone;
}

/** An empty or error state. Its child is its one action. */
export function Placeholder({ icon, title, body, tone, children }: Props) {
  return (
    <View style={styles.box} role={tone === 'danger' ? 'alert' : undefined}>
      <IconCircle name={icon} tone={tone} size={72} />
      <AppText size="heading" strong centred>
        {title}
      </AppText>
      {body && (
        <AppText size="label" color="secondary" centred>
          {body}
        </AppText>
      )}
      <Inline>{children}</Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...column,
    maxWidth: 420,
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 32,
  },
});
