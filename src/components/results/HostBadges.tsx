import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Wrap } from '../common/Layout';

interface Props {
  isPhone: boolean;
  isPartlyChecked: boolean;
  isNeverProbed: boolean;
  hasNote: boolean;
}

/** Takes booleans instead of a row, so that a recycled card rarely re-renders it. */
export const HostBadges = memo(function HostBadges({
  isPhone,
  isPartlyChecked,
  isNeverProbed,
  hasNote,
}: Props) {
  const { t } = useTranslation();
  return (
    <Wrap>
      {isPhone && <Badge tone="action" icon="phone-portrait-outline" label={t('host.thisPhone')} />}
      {isPartlyChecked && <Badge tone="warning" label={t('host.partly')} />}
      {isNeverProbed && <Badge tone="warning" icon="hand-left-outline" label={t('device.neverProbe')} />}
      {hasNote && (
        <View accessible role="img" aria-label={t('host.hasNote')}>
          <Icon name="document-text-outline" />
        </View>
      )}
    </Wrap>
  );
});
