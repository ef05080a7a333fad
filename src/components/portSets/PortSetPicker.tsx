import { useTranslation } from 'react-i18next';
import type { PortSet } from '../../core/ports/portSet';
import { usePortSetName } from '../../hooks/usePortSetName';
import { Row } from '../common/Row';
import { closing, Sheet } from '../common/Sheet';

interface Props {
  sets: readonly PortSet[];
  chosen: PortSet;
  locked?: boolean;
  onPick(set: PortSet): void;
  onNew(): void;
  onClose(): void;
}

export function PortSetPicker({ sets, chosen, locked, onPick, onNew, onClose }: Props) {
  const { t } = useTranslation();
  const nameOf = usePortSetName();
  return (
    <Sheet title={t('portSet.title')} onClose={onClose}>
      {sets.map((set) => (
        <Row
          key={set.id}
          choice="radio"
          checked={set.id === chosen.id}
          title={nameOf(set)}
          detail={t('portSet.count', { count: set.entries.length })}
          locked={locked && !set.builtIn}
          onPress={closing(onClose, () => onPick(set))}
        />
      ))}
      <Row
        icon="add"
        tone="action"
        title={t('portSet.new')}
        locked={locked}
        onPress={closing(onClose, onNew)}
      />
    </Sheet>
  );
}
