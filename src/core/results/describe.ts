import { portText, type PortEntry } from '../ports/portSet';
import { percentDone } from '../scanning/lifecycle';
import type { Scan } from '../scanning/scan';
import { condenseAddresses } from '../targets/addresses';
import type { Words } from '../words';
import type { HostChange } from './compare';
import { addressesWith, portState, type PortState } from './host';
import { listOpenPorts, listPortEntries, type HostRow, type ScanRecord } from './hostRows';

export type Fact = [label: string, value: string];

export const portList = (ports: readonly PortEntry[]) => ports.map(portText).join(', ');

export const addressList = (addresses: readonly string[]) => condenseAddresses(addresses).join(', ');

/** What a scan covered and what it didn't, for Results and the report alike. */
export function scopeFacts({ scan, hosts }: ScanRecord, { t, timestamp }: Words): Fact[] {
  const none = t('common.none');
  const facts: Fact[] = [
    [t('scope.target'), scan.targetInput],
    [t('scope.phone'), scan.phoneAddress ?? t('scope.unknown')],
    [t('scope.started'), timestamp(scan.startedAt)],
    [t(scan.finishedAt ? 'scope.ended' : 'scope.lastRun'), timestamp(scan.finishedAt ?? scan.lastRunAt)],
    [t('scope.timeout'), t('probe.summary', { timeout: scan.timeoutMs, concurrency: scan.concurrency })],
    [t('scope.leftOut'), addressList(scan.leftOut) || none],
    [t('scope.noRoute'), addressList(addressesWith('noRoute', hosts)) || none],
    [t('scope.tooSlow'), addressList(addressesWith('tooSlow', hosts)) || none],
    [t('scope.ports'), portList(scan.portsSnapshot)],
    [t('scope.unticked'), portList(scan.untickedPorts)],
  ];
  return facts.filter(([, value]) => value);
}

export const partialText = (scan: Scan, { t }: Words) =>
  t('results.partialBody', {
    status: t(`status.${scan.status}`),
    percent: percentDone(scan),
    probed: scan.probedHosts,
    total: scan.totalHosts,
  });

/** What to say of an active host that has no open port. */
export const noOpenPortText = ({ host, scannedPorts }: HostRow, { t }: Words) =>
  t(host.closedPorts.length === scannedPorts.length ? 'host.allClosed' : 'host.noneOpen');

export function changeText(change: HostChange, { t }: Words): string {
  const { row } = change;
  const hasOpenPorts = row.host.openPorts.length > 0;
  switch (change.kind) {
    case 'new':
      return hasOpenPorts ? t('compare.isOpen', { ports: portList(listOpenPorts(row)) }) : t('host.noneOpen');
    case 'missing':
      return hasOpenPorts
        ? t('compare.wasOpen', { ports: portList(listOpenPorts(row)) })
        : t('compare.wasClosed');
    case 'opened':
      return t('compare.openedPorts', { ports: portList(listPortEntries(row, change.ports)) });
    case 'closed': {
      const stateLabels: Partial<Record<PortState, string>> = {
        closed: t('compare.now.closed'),
        timeout: t('compare.now.timeout'),
      };
      const portTexts = listPortEntries(row, change.ports).map(
        (entry) => `${portText(entry)} (${stateLabels[portState(row.host, entry.port)]})`,
      );
      return t('compare.closedPorts', { ports: portTexts.join(', ') });
    }
    case 'notCompared':
      return t(`compare.reason.${change.reason}`);
  }
}

export const CHANGE_TONES = {
  new: 'action',
  missing: 'danger',
  opened: 'good',
  closed: 'warning',
  notCompared: 'neutral',
} as const;
