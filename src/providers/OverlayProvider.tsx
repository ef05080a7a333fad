import { useEffect, useState, type Dispatch, type PropsWithChildren, type SetStateAction } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { Toasts } from '../components/common/Toasts';
import { requiredContext } from './context';

const [CountContext, useSetCount] = requiredContext<Dispatch<SetStateAction<number>>>('OverlayProvider');

/** For sheets and dialogs: while one shows, the keyboard is away and TalkBack skips the screen behind it. */
export function useOverlay() {
  const setCount = useSetCount();
  useEffect(() => {
    Keyboard.dismiss();
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [setCount]);
}

export function OverlayProvider({ children }: PropsWithChildren) {
  const [count, setCount] = useState(0);
  return (
    <CountContext value={setCount}>
      <Portal.Host>
        <View style={styles.app} importantForAccessibility={count > 0 ? 'no-hide-descendants' : 'auto'}>
          {children}
        </View>
      </Portal.Host>
      <Toasts />
    </CountContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
