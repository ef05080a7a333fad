import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanRecord } from '../../core/results/hostRows';
import type { Scan } from '../../core/scanning/scan';
import { scanTitle } from '../../core/scanning/summary';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { useCreate } from '../../hooks/useCreate';
import { useMoveScan } from '../../hooks/useMoveScan';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useWrite } from '../../hooks/useStored';
import { useStack } from '../../navigation/routes';
import { useServices } from '../../providers/ServicesProvider';
import { deleteScan, updateScan } from '../../storage/scans';
import { ActionMenu } from '../common/ActionMenu';
import { NameDialog } from '../common/NameDialog';
import { ProjectPicker } from '../projects/ProjectPicker';

export const ScanMenu = memo(function ScanMenu({ record }: { record: ScanRecord }) {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const { locked, gate } = usePremiumGate();
  const stack = useStack();
  const write = useWrite();
  const confirm = useConfirm();
  const move = useMoveScan(record);
  const createProject = useCreate('ProjectEditor', move);
  const [open, setOpen] = useState<'rename' | 'move' | null>(null);
  const { scan } = record;

  const update = (changes: Partial<Scan>) => write((sql) => updateScan(sql, scan.id, changes));
  const [change] = useAction(update);
  const [remove] = useAction(async () => {
    if (
      !(await confirm(
        t('common.deleteNamed', { name: scanTitle(scan) }),
        t('results.deleteBody'),
        t('common.delete'),
      ))
    )
      return;
    if (scan.status === 'running') await scanner.stop(scan.id);
    await write((sql) => deleteScan(sql, scan.id));
    stack.goBack();
  });

  return (
    <>
      <ActionMenu
        label={t('results.actions')}
        actions={[
          { icon: 'create-outline', title: t('results.rename'), run: () => setOpen('rename') },
          {
            icon: 'pin-outline',
            title: t(scan.pinned ? 'results.unpin' : 'results.pin'),
            run: () => change({ pinned: !scan.pinned }),
          },
          {
            icon: 'archive-outline',
            title: t(scan.archived ? 'results.unarchive' : 'results.archive'),
            run: () => change({ archived: !scan.archived }),
          },
          {
            icon: 'business-outline',
            title: t('move.action'),
            locked,
            run: () => gate(() => setOpen('move')),
          },
          { icon: 'trash-outline', tone: 'danger', title: t('common.delete'), run: remove },
        ]}
      />
      {open === 'rename' && (
        <NameDialog
          title={t('results.renameTitle')}
          initial={scanTitle(scan)}
          onSave={(name) => update({ name })}
          onClose={() => setOpen(null)}
        />
      )}
      {open === 'move' && (
        <ProjectPicker
          title={t('move.action')}
          chosenId={scan.projectId}
          onPick={move}
          onNew={createProject}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
});
