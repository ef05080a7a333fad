import { useTranslation } from 'react-i18next';
import type { Scan } from '../../core/scanning/scan';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../providers/ServicesProvider';
import { Button } from '../common/Button';
import { Wrap } from '../common/Layout';
import { ResumeButton } from '../scans/ResumeButton';

export function ScanControls({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const [pauseScan] = useAction(() => scanner.pause(scan.id));
  // Stop has no confirmation dialog, because probes would continue while the dialog is open.
  const [stopScan] = useAction(() => scanner.stop(scan.id));
  return (
    <Wrap>
      {scan.status === 'running' ? (
        <Button look="tinted" icon="pause" label={t('progress.pause')} onPress={pauseScan} />
      ) : (
        <ResumeButton scan={scan} />
      )}
      <Button look="tinted" tone="danger" icon="stop" label={t('progress.stop')} onPress={stopScan} once />
    </Wrap>
  );
}
