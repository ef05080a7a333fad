import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { errorText } from '../../core/async';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { Button } from './Button';
import { Placeholder } from './Placeholder';

interface Props {
  kind: 'storage' | 'newer' | 'crash';
  error: unknown;
  onRetry(): unknown;
}

/** Takes the place of the whole app. */
export function FatalError({ kind, error, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView style={{ backgroundColor: usePalette().page }} contentContainerStyle={styles.page}>
      <Placeholder
        icon="alert-circle-outline"
        tone="danger"
        title={t(`fatal.${kind}.title`)}
        body={t(`fatal.${kind}.body`)}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </Placeholder>
      <AppText size="small" color="secondary" centred selectable>
        {errorText(error)}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.l, paddingVertical: 56 },
});
