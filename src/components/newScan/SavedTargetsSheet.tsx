import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { targetDetail, type SavedTarget } from '../../core/targets/savedTarget';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useProjectName } from '../../hooks/useProjectName';
import { useTargets, useWrite } from '../../hooks/useStored';
import { useWords } from '../../providers/WordsProvider';
import { deleteTarget, saveTarget } from '../../storage/targets';
import { IconButton } from '../common/Button';
import { Fill, Inline } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { NameDialog } from '../common/NameDialog';
import { Placeholder } from '../common/Placeholder';
import { Row } from '../common/Row';
import { closing, Sheet } from '../common/Sheet';

interface Props {
  onPick(target: SavedTarget): void;
  onClose(): void;
}

export function SavedTargetsSheet({ onPick, onClose }: Props) {
  const { t } = useTranslation();
  const words = useWords();
  const query = useTargets();
  const projectName = useProjectName();
  const write = useWrite();
  const confirm = useConfirm();
  const [renaming, setRenaming] = useState<SavedTarget | null>(null);
  const [remove] = useAction(async ({ id, label }: SavedTarget) => {
    if (
      await confirm(
        t('common.deleteNamed', { name: label }),
        t('savedTargets.deleteBody'),
        t('common.delete'),
      )
    ) {
      await write((sql) => deleteTarget(sql, id));
    }
  });

  const row = (target: SavedTarget) => (
    <Inline key={target.id} gap="xs">
      <Fill>
        <Row
          immediate
          title={target.label}
          detail={[targetDetail(target, words), target.projectId && projectName(target.projectId)]
            .filter(Boolean)
            .join(' · ')}
          onPress={closing(onClose, () => onPick(target))}
        />
      </Fill>
      <IconButton
        icon="create-outline"
        label={t('savedTargets.renameOne', { name: target.label })}
        onPress={() => setRenaming(target)}
      />
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={t('savedTargets.deleteOne', { name: target.label })}
        onPress={() => remove(target)}
      />
    </Inline>
  );

  return (
    <>
      <Sheet title={t('savedTargets.title')} onClose={onClose}>
        <Loaded queries={[query]}>
          {(targets) =>
            targets.length > 0 ? (
              targets.map(row)
            ) : (
              <Placeholder
                icon="bookmark-outline"
                title={t('savedTargets.empty')}
                body={t('savedTargets.emptyBody')}
              />
            )
          }
        </Loaded>
      </Sheet>
      {renaming && (
        <NameDialog
          title={t('savedTargets.rename')}
          initial={renaming.label}
          onSave={(label) => write((sql) => saveTarget(sql, { ...renaming, label }))}
          onClose={() => setRenaming(null)}
        />
      )}
    </>
  );
}
