import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Fill, Wrap } from './Layout';

interface Props {
  title: string;
  mono?: boolean;
  centred?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Two lines of a title at the usual text size. */
const TALLEST_TITLE = 48;

export function Header({ title, mono, centred, leading, trailing }: Props) {
  const { card, divider } = usePalette();
  // A long or large title gets a row of its own, under the buttons.
  const [crampedTitle, setCrampedTitle] = useState<string | null>(null);
  const ownRow = Boolean(leading) && crampedTitle === title;
  const heading = (
    <AppText
      role="heading"
      size={leading ? 'heading' : 'title'}
      strong
      mono={mono}
      centred={centred}
      style={(ownRow || !leading) && styles.inset}
    >
      {title}
    </AppText>
  );
  return (
    <View style={[styles.bar, { backgroundColor: card, borderBottomColor: divider }]}>
      <View style={styles.content}>
        <Wrap gap="xs">
          {leading}
          <Fill
            onLayout={({ nativeEvent }) =>
              nativeEvent.layout.height > TALLEST_TITLE && setCrampedTitle(title)
            }
          >
            {!ownRow && heading}
          </Fill>
          {trailing}
        </Wrap>
        {ownRow && heading}
      </View>
    </View>
  );
}

/** The ground behind the system's status bar. */
export function StatusBarGround({ branded }: { branded: boolean }) {
  const { header, card, dark } = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ height: top, backgroundColor: branded ? header : card }}>
      {useIsFocused() && <StatusBar style={branded || dark ? 'light' : 'dark'} />}
    </View>
  );
}

/** The blue header of Home and onboarding. It scrolls with their content. */
export function BrandHeader({ children }: PropsWithChildren) {
  return (
    <View style={[styles.brand, { backgroundColor: usePalette().header }]}>
      <View style={styles.brandContent}>
        <AppText role="heading" size="title" color="onHeader">
          Portcall
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: { ...column, minHeight: 56, justifyContent: 'center', padding: space.xs },
  inset: { paddingHorizontal: space.m },
  brand: { borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header },
  brandContent: { ...column, padding: space.l, paddingTop: space.xl, paddingBottom: 20, gap: 6 },
});
