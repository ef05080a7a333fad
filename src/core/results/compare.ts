import type { PortEntry } from '../ports/portSet';
import { sortByAddress } from '../targets/addresses';
import type { HostResult } from './host';
import { createRowMapper, type HostRow, type ScanRecord } from './hostRows';

export type NotComparedReason = 'leftOut' | 'noRoute' | 'tooSlow' | 'phone' | 'otherPorts';

/** `row` is from the later scan where the host is active there, and else from the earlier one. */
export type HostChange =
  | { kind: 'new' | 'missing'; row: HostRow }
  | { kind: 'opened' | 'closed'; row: HostRow; ports: number[] }
  | { kind: 'notCompared'; row: HostRow; reason: NotComparedReason };

export const CHANGE_KINDS = ['new', 'missing', 'opened', 'closed', 'notCompared'] as const;

export interface Comparison {
  earlier: ScanRecord;
  later: ScanRecord;
  /** By kind, then by IP. A host that is active in neither scan isn't listed. */
  changes: HostChange[];
  /** Ports that only one of the two scans checked. */
  unsharedPorts: PortEntry[];
}

/** Indexes `record` by IP address. */
function indexScan(record: ScanRecord) {
  const { scan } = record;
  const hostsByIp = new Map(record.hosts.map((host) => [host.ip, host]));
  const leftOutAddresses = new Set(scan.leftOut);
  return {
    ports: new Set(scan.portsSnapshot.map(({ port }) => port)),
    createRow: createRowMapper(record),
    findActiveHost(ip: string): HostResult | undefined {
      const host = hostsByIp.get(ip);
      return host?.active ? host : undefined;
    },
    getNotComparedReason(ip: string): NotComparedReason | null {
      if (leftOutAddresses.has(ip)) return 'leftOut';
      return ip === scan.phoneAddress ? 'phone' : (hostsByIp.get(ip)?.caveat ?? null);
    },
  };
}

const REASONS_BY_PRIORITY = ['leftOut', 'phone', 'noRoute', 'tooSlow'] as const;

/** What changed between two completed scans of one range. The earlier one is always the baseline. */
export function compareScans(a: ScanRecord, b: ScanRecord): Comparison {
  const [earlier, later] = a.scan.startedAt <= b.scan.startedAt ? [a, b] : [b, a];
  const before = indexScan(earlier);
  const after = indexScan(later);
  const isSharedPort = (port: number) => before.ports.has(port) && after.ports.has(port);

  const subtractOpenPorts = (host: HostResult, otherHost: HostResult) =>
    host.openPorts.filter((port) => !otherHost.openPorts.includes(port) && isSharedPort(port));

  function listChanges(row: HostRow): HostChange[] {
    const reasons = [before.getNotComparedReason(row.ip), after.getNotComparedReason(row.ip)];
    const reason = REASONS_BY_PRIORITY.find((candidate) => reasons.includes(candidate));
    if (reason) return [{ kind: 'notCompared', row, reason }];

    const earlierHost = before.findActiveHost(row.ip);
    const laterHost = after.findActiveHost(row.ip);
    if (!earlierHost || !laterHost) {
      const hasSharedPortResponse =
        row.host.openPorts.some(isSharedPort) || row.host.closedPorts.some(isSharedPort);
      if (!hasSharedPortResponse) return [{ kind: 'notCompared', row, reason: 'otherPorts' }];
      return [{ kind: laterHost ? 'new' : 'missing', row }];
    }
    return [
      { kind: 'opened' as const, row, ports: subtractOpenPorts(laterHost, earlierHost) },
      { kind: 'closed' as const, row, ports: subtractOpenPorts(earlierHost, laterHost) },
    ].filter(({ ports }) => ports.length > 0);
  }

  const laterRows = later.hosts.filter((host) => host.active).map(after.createRow);
  const earlierOnlyRows = earlier.hosts
    .filter((host) => host.active && !after.findActiveHost(host.ip))
    .map(before.createRow);
  const sortedRows = sortByAddress([...laterRows, ...earlierOnlyRows]);
  const changesInIpOrder = a.scan.id === b.scan.id ? [] : sortedRows.flatMap(listChanges);
  const changes = CHANGE_KINDS.flatMap((kind) => changesInIpOrder.filter((change) => change.kind === kind));
  const unsharedPorts = [...earlier.scan.portsSnapshot, ...later.scan.portsSnapshot]
    .filter(({ port }) => !isSharedPort(port))
    .sort((x, y) => x.port - y.port);
  return { earlier, later, changes, unsharedPorts };
}
