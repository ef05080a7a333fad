import { useTranslation } from 'react-i18next';
import type { InterruptReason } from '../../core/scanning/scan';
import { useServices } from '../../providers/ServicesProvider';
import { Chip, ChipRow } from '../common/Chip';
import { Notice } from '../common/Notice';

export function InterruptNotice({ reason }: { reason: InterruptReason }) {
  const { t } = useTranslation();
  const { network } = useServices();
  return (
    <Notice urgent text={t(`interrupted.${reason}`)}>
      {reason === 'permissionDenied' && (
        <ChipRow>
          <Chip
            icon="settings-outline"
            label={t('progress.openSettings')}
            onPress={() => network.openSettings()}
          />
        </ChipRow>
      )}
    </Notice>
  );
}
