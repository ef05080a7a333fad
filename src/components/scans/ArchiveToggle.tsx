import { useTranslation } from 'react-i18next';
import { Chip } from '../common/Chip';

interface Props {
  checked: boolean;
  onChange(checked: boolean): void;
}

export function ArchiveToggle({ checked, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Chip
      role="checkbox"
      icon="archive-outline"
      label={t('scans.archived')}
      checked={checked}
      onPress={() => onChange(!checked)}
    />
  );
}
