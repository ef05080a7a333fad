import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useStack } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { BrandHeader } from '../common/Header';
import { Icon } from '../common/Icon';
import { Wrap } from '../common/Layout';

const ICONS = {
  wifi: 'wifi',
  ethernet: 'git-network-outline',
  other: 'git-network-outline',
  none: 'cloud-offline-outline',
} as const;

export function HomeHeader() {
  const { t } = useTranslation();
  const { onHeader } = usePalette();
  const stack = useStack();
  const status = useNetworkStatus();
  const kind = status?.connected ? status.kind : 'none';
  return (
    <BrandHeader>
      <Wrap style={styles.network}>
        {status && (
          <>
            <Icon name={ICONS[kind]} color={onHeader} size={16} />
            <AppText size="label" color="onHeader">
              {t(`network.${kind}`)}
            </AppText>
            <AppText size="label" color="onHeader" mono>
              {status.address}
            </AppText>
          </>
        )}
      </Wrap>
      <Button
        look="onHeader"
        icon="add"
        label={t('newScan.title')}
        onPress={() => stack.navigate('NewScan', {})}
      />
    </BrandHeader>
  );
}

const styles = StyleSheet.create({ network: { minHeight: 20, marginBottom: space.s } });
