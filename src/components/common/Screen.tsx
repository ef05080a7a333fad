import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStack } from '../../navigation/routes';
import { column, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { IconButton } from './Button';
import { Header, StatusBarGround } from './Header';

interface Props extends PropsWithChildren {
  /** Without one, the screen brings its own `BrandHeader`. */
  title?: string;
  mono?: boolean;
  centred?: boolean;
  /** In place of the Back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A tab has no Back button, and the tab bar keeps it clear of the home bar. */
  tab?: boolean;
  footer?: ReactNode;
}

export function Screen({ title, leading, tab, footer, children, ...header }: Props) {
  const { t } = useTranslation();
  const stack = useStack();
  const { page, card, divider } = usePalette();
  const { bottom, left, right } = useSafeAreaInsets();
  const back = !tab && <IconButton icon="chevron-back" label={t('common.back')} onPress={stack.goBack} />;
  return (
    <View style={[styles.screen, { backgroundColor: page, paddingLeft: left, paddingRight: right }]}>
      <StatusBarGround branded={!title} />
      {title && <Header title={title} leading={leading ?? back} {...header} />}
      <View style={styles.screen}>{children}</View>
      {footer && (
        <ScrollView
          style={[styles.footer, { backgroundColor: card, borderTopColor: divider }]}
          contentContainerStyle={styles.footerContent}
          keyboardShouldPersistTaps="handled"
          bounces={false}
        >
          {footer}
        </ScrollView>
      )}
      {!tab && <View style={{ height: bottom, backgroundColor: footer ? card : page }} />}
    </View>
  );
}

/** A screen's scrolling content. The field being edited, and its error, stay above the keyboard. */
export function Page({ banner, children }: PropsWithChildren<{ banner?: ReactNode }>) {
  return (
    <KeyboardAwareScrollView tabIndex={0} bottomOffset={72} keyboardShouldPersistTaps="handled">
      {banner}
      <View style={styles.page}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { flexGrow: 0, maxHeight: '45%', borderTopWidth: 1 },
  footerContent: { ...column, paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s },
  page: { ...column, padding: space.l, gap: space.m },
});
