import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../providers/ServicesProvider';
import { Button } from '../common/Button';

interface Props {
  scanId: string;
}

export const PauseButton = memo(function PauseButton({ scanId }: Props) {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const [pauseScan] = useAction(() => scanner.pause(scanId));
  return <Button look="tinted" icon="pause" label={t('progress.pause')} onPress={pauseScan} />;
});

/** Has no confirmation dialog, because probes would continue while the dialog is open. */
export const StopButton = memo(function StopButton({ scanId }: Props) {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const [stopScan] = useAction(() => scanner.stop(scanId));
  return (
    <Button look="tinted" tone="danger" icon="stop" label={t('progress.stop')} onPress={stopScan} once />
  );
});
