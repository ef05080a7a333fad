import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useOverlay } from '../../providers/OverlayProvider';
import { radius, space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Wrap } from './Layout';

interface FrameProps extends PropsWithChildren {
  onClose(): void;
}

/** Shown for as long as it is rendered. A form keeps its state inside the frame, or the caret would jump. */
export function DialogFrame({ onClose, children }: FrameProps) {
  const { t } = useTranslation();
  const { card } = usePalette();
  const keyboard = useKeyboardState(({ height, isVisible }) => (isVisible ? height : 0));
  useOverlay();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={{ paddingBottom: keyboard }}
        contentContainerStyle={[styles.frame, { backgroundColor: card }]}
      >
        {children}
      </Modal>
    </Portal>
  );
}

interface ContentProps extends PropsWithChildren {
  title: string;
  actions: ReactNode;
}

export function DialogContent({ title, actions, children }: ContentProps) {
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.content}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.text} keyboardShouldPersistTaps="handled">
        <AppText role="heading" aria-level={2} size="heading" strong>
          {title}
        </AppText>
        {children}
      </ScrollView>
      <Wrap style={styles.actions}>{actions}</Wrap>
    </View>
  );
}

export function Dialog({ onClose, ...content }: FrameProps & ContentProps) {
  return (
    <DialogFrame onClose={onClose}>
      <DialogContent {...content} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '90%', maxWidth: 440, maxHeight: '90%', borderRadius: radius.card },
  content: { flexShrink: 1, padding: 20, gap: space.l },
  text: { gap: space.m },
  actions: { rowGap: space.s },
});
