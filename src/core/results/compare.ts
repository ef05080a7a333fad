import type { PortEntry } from '../ports/portSet';
import { compareAddresses } from '../targets/addresses';
import type { HostResult, PortState } from './host';
import { hostRows, type HostRow, type ScanRecord } from './hostRows';

export type NotComparedReason = 'leftOut' | 'noRoute' | 'tooSlow' | 'phone' | 'otherPorts';

export interface PortChange extends PortEntry {
  /** The port's state in the scan where it wasn't open. */
  otherState: Exclude<PortState, 'open'>;
}

/** `row` is from the later scan where the host is active there, and else from the earlier one. */
export type HostChange =
  | { kind: 'new' | 'missing'; row: HostRow }
  | { kind: 'opened' | 'closed'; row: HostRow; ports: PortChange[] }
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

function sideOf(record: ScanRecord) {
  const { scan } = record;
  const hosts = new Map(record.hosts.map((host) => [host.ip, host]));
  const leftOut = new Set(scan.leftOut);
  return {
    rows: new Map(hostRows(record).map((row) => [row.ip, row])),
    ports: new Set(scan.portsSnapshot.map(({ port }) => port)),
    blindSpot(ip: string): NotComparedReason | null {
      if (leftOut.has(ip)) return 'leftOut';
      return ip === scan.phoneAddress ? 'phone' : (hosts.get(ip)?.caveat ?? null);
    },
  };
}

const BLIND_SPOTS = ['leftOut', 'phone', 'noRoute', 'tooSlow'] as const;

/** What changed between two completed scans of one range. The earlier one is always the baseline. */
export function compareScans(a: ScanRecord, b: ScanRecord): Comparison {
  const [earlier, later] = a.scan.startedAt <= b.scan.startedAt ? [a, b] : [b, a];
  const before = sideOf(earlier);
  const after = sideOf(later);
  const shared = (port: number) => before.ports.has(port) && after.ports.has(port);

  const openOnlyIn = (row: HostRow, other: HostResult): PortChange[] =>
    row.open
      .filter(({ port }) => !other.openPorts.includes(port) && shared(port))
      .map((entry) => ({
        ...entry,
        otherState: other.closedPorts.includes(entry.port) ? 'closed' : 'timeout',
      }));

  function listChanges(row: HostRow): HostChange[] {
    const spots = [before.blindSpot(row.ip), after.blindSpot(row.ip)];
    const reason = BLIND_SPOTS.find((spot) => spots.includes(spot));
    if (reason) return [{ kind: 'notCompared', row, reason }];

    const was = before.rows.get(row.ip);
    const is = after.rows.get(row.ip);
    if (!was || !is) {
      const seenByBoth = row.host.openPorts.some(shared) || row.host.closedPorts.some(shared);
      return [
        seenByBoth
          ? { kind: is ? 'new' : 'missing', row }
          : { kind: 'notCompared', row, reason: 'otherPorts' },
      ];
    }
    return [
      { kind: 'opened' as const, row, ports: openOnlyIn(is, was.host) },
      { kind: 'closed' as const, row, ports: openOnlyIn(was, is.host) },
    ].filter(({ ports }) => ports.length > 0);
  }

  const rowsByIp = new Map([...before.rows, ...after.rows]);
  const sortedRows = [...rowsByIp.values()].sort((x, y) => compareAddresses(x.ip, y.ip));
  const changesInIpOrder = a.scan.id === b.scan.id ? [] : sortedRows.flatMap(listChanges);
  const changes = CHANGE_KINDS.flatMap((kind) => changesInIpOrder.filter((change) => change.kind === kind));
  const unsharedPorts = [...earlier.scan.portsSnapshot, ...later.scan.portsSnapshot]
    .filter(({ port }) => !shared(port))
    .sort((x, y) => x.port - y.port);
  return { earlier, later, changes, unsharedPorts };
}
