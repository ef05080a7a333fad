import { useTranslation } from 'react-i18next';
import { toast } from '../components/common/Toasts';
import type { Device } from '../core/devices/device';
import { devicesOf, type ScanRecord } from '../core/results/hostRows';
import { useAsk } from '../providers/QuestionProvider';
import { copyDevices } from '../storage/devices';
import { updateScan } from '../storage/scans';
import { useAction } from './useAction';
import { useWrite } from './useStored';

/** Moves a scan to a project or to Unfiled, and offers to take its devices' details along. */
export function useMoveScan(record: ScanRecord) {
  const { t } = useTranslation();
  const ask = useAsk();
  const write = useWrite();

  const describe = ({ ip, name, manufacturer, tags, note, neverProbe }: Device) =>
    `${ip}: ${[name, manufacturer, ...tags, note, neverProbe && t('device.neverProbe')].filter(Boolean).join(' · ')}`;

  const [move] = useAction(async (projectId: string | null) => {
    if (projectId === record.scan.projectId) return;
    const devices = devicesOf(record);
    const answer =
      devices.length === 0 ||
      (await ask({
        title: t('move.title'),
        body: [t('move.body'), ...devices.map(describe)].join('\n\n'),
        answers: [
          { value: 'scanOnly', label: t('move.scanOnly') },
          { value: 'copy', label: t('move.copy') },
        ],
      }));
    if (!answer) return;
    await write(async (sql) => {
      await updateScan(sql, record.scan.id, { projectId });
      if (answer === 'copy') await copyDevices(sql, devices, projectId);
    });
    toast(t('move.done'));
  });
  return move;
}
