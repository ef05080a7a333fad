import { useTranslation } from 'react-i18next';
import { percentDone } from '../../core/scanning/lifecycle';
import type { ScanSummary } from '../../core/scanning/summary';
import { Badge } from '../common/Badge';

export const STATUS_TONES = {
  running: 'action',
  paused: 'warning',
  interrupted: 'warning',
  stopped: 'neutral',
  completed: 'good',
} as const;

export function ScanStatusBadge({ scan }: { scan: ScanSummary }) {
  const { t } = useTranslation();
  const { status, activeHosts } = scan;
  if (status === 'completed')
    return (
      <Badge tone={activeHosts > 0 ? 'good' : 'neutral'} label={t('scans.active', { amount: activeHosts })} />
    );
  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={t('scans.statusAt', { status: t(`status.${status}`), percent: percentDone(scan) })}
    />
  );
}
