import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/metrics';
import { AppText } from './AppText';
import { Wrap } from './Layout';

interface Props {
  title: string;
  action?: ReactNode;
}

export function SectionTitle({ title, action }: Props) {
  return (
    <Wrap spread style={action ? styles.withAction : styles.alone}>
      <AppText role="heading" aria-level={2} size="small" strong color="secondary">
        {title}
      </AppText>
      {action}
    </Wrap>
  );
}

export function Hint({ children, centred }: { children: ReactNode; centred?: boolean }) {
  return (
    <AppText size="small" color="secondary" centred={centred}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  alone: { marginTop: space.xs, marginBottom: -space.xs },
  withAction: { marginVertical: -space.xs },
});
