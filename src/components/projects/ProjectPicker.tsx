import { useTranslation } from 'react-i18next';
import { useProjects } from '../../hooks/useStored';
import { Loaded } from '../common/Loaded';
import { Row } from '../common/Row';
import { closing, Sheet } from '../common/Sheet';

interface Props {
  title: string;
  chosenId: string | null;
  onPick(projectId: string | null): void;
  onNew(): void;
  onClose(): void;
}

export function ProjectPicker({ title, chosenId, onPick, onNew, onClose }: Props) {
  const { t } = useTranslation();
  const query = useProjects();
  return (
    <Sheet title={title} onClose={onClose}>
      <Loaded queries={[query]}>
        {(projects) =>
          [{ id: null, name: t('project.unfiled'), site: null }, ...projects].map(({ id, name, site }) => (
            <Row
              key={String(id)}
              choice="radio"
              checked={id === chosenId}
              title={name}
              detail={site}
              onPress={closing(onClose, () => onPick(id))}
            />
          ))
        }
      </Loaded>
      <Row icon="add" tone="action" title={t('project.new')} onPress={closing(onClose, onNew)} />
    </Sheet>
  );
}
