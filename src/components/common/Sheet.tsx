import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlay } from '../../providers/OverlayProvider';
import { column, radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Fill, Inline } from './Layout';

const TALL = ['100%'];

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Keeps its full height, so that a search field at its top stays clear of the keyboard. */
  tall?: boolean;
}

// The library's own parts carry English labels and a slider's role. The Close button does their job.
const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
  />
);
const Background = ({ style }: ViewProps) => (
  <View style={[style, styles.background, { backgroundColor: usePalette().card }]} />
);
const Handle = () => <View style={[styles.handle, { backgroundColor: usePalette().border }]} />;

/** For a row that closes its sheet as it acts. */
export const closing = (close: () => void, action: () => unknown) => () => {
  close();
  action();
};

/** A picker or menu, shown for as long as it is rendered. Android's Back closes it before it leaves the screen. */
export function Sheet({ title, onClose, tall, children }: Props) {
  const { t } = useTranslation();
  const { card } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState(({ height, isVisible }) => (tall && isVisible ? height : 0));
  useOverlay();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          enablePanDownToClose
          overDragResistanceFactor={0}
          enableDynamicSizing={!tall}
          snapPoints={tall ? TALL : undefined}
          topInset={top + space.xl}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
            <View style={{ backgroundColor: card }}>
              <Inline style={styles.heading}>
                <Fill>
                  <AppText role="heading" aria-level={2} size="heading" strong>
                    {title}
                  </AppText>
                </Fill>
                <IconButton icon="close" tone="neutral" label={t('common.close')} onPress={onClose} />
              </Inline>
            </View>
            <View style={[column, { paddingBottom: Math.max(bottom, keyboard) + space.m }]}>{children}</View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radius.header, borderTopRightRadius: radius.header },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, marginTop: space.s },
  heading: { ...column, paddingLeft: space.l, paddingRight: space.xs },
});
