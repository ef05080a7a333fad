import { NO_DETAILS, type Device, type DeviceDetails } from '../devices/device';
import type { PortEntry } from '../ports/portSet';
import type { Scan } from '../scanning/scan';
import { listAddresses, sortByAddress } from '../targets/addresses';
import { requireTarget } from '../targets/parseTarget';
import type { HostResult } from './host';
import { fold } from './search';

/** A scan with all that is stored about it: every finished address, and its project's devices. */
export interface ScanRecord {
  scan: Scan;
  hosts: HostResult[];
  devices: Device[];
}

/** An active host as lists and reports show it. */
export interface HostRow {
  ip: string;
  /** The user's name for the device, or else the looked-up one. */
  name: string | null;
  /** The scan's ports in ascending order. All rows of a scan share this array. */
  scannedPorts: readonly PortEntry[];
  isPhone: boolean;
  host: HostResult;
  details: DeviceDetails;
}

export const HOST_ORDERS = ['ip', 'name', 'openPorts'] as const;
export type HostOrder = (typeof HOST_ORDERS)[number];

/** Returns a function that converts a host of `record` to its row. */
export function createRowMapper({ scan, devices }: ScanRecord): (host: HostResult) => HostRow {
  const detailsByIp = new Map(devices.map((device) => [device.ip, device]));
  const scannedPorts = [...scan.portsSnapshot].sort((a, b) => a.port - b.port);
  return (host) => {
    const details = detailsByIp.get(host.ip) ?? NO_DETAILS;
    return {
      ip: host.ip,
      name: details.name ?? host.name,
      scannedPorts,
      isPhone: host.ip === scan.phoneAddress,
      host,
      details,
    };
  };
}

/** The active hosts of a scan, in IP order. */
export function hostRows(record: ScanRecord): HostRow[] {
  const activeHosts = record.hosts.filter((host) => host.active);
  return sortByAddress(activeHosts).map(createRowMapper(record));
}

/** Returns the entries of `row.scannedPorts` for `portNumbers`, in ascending order. */
export const listPortEntries = (row: HostRow, portNumbers: readonly number[]) =>
  row.scannedPorts.filter(({ port }) => portNumbers.includes(port));

export const listOpenPorts = (row: HostRow) => listPortEntries(row, row.host.openPorts);

/** The devices in a scan's range that have anything recorded, left-out and silent ones included. */
export function devicesOf({ scan, devices }: ScanRecord): Device[] {
  const recorded = devices.filter(
    (device) =>
      device.name || device.manufacturer || device.note || device.tags.length > 0 || device.neverProbe,
  );
  const byIp = new Map(recorded.map((device) => [device.ip, device]));
  return listAddresses(requireTarget(scan.targetInput)).flatMap((ip) => byIp.get(ip) ?? []);
}

export const countOpenPorts = (rows: readonly HostRow[]) =>
  rows.reduce((sum, row) => sum + row.host.openPorts.length, 0);

const SORT_KEY_DIGIT_COUNT = 20;

/** Natural order that ignores case and accents. Keys are precomputed, which is faster than `Intl.Collator`. */
function sortByName(rows: readonly HostRow[]): HostRow[] {
  const createSortKey = (name: string) =>
    fold(name).replace(/\d+/g, (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0'));
  const namedRows = rows
    .map((row) => ({ row, sortKey: createSortKey(row.name ?? '') }))
    .filter(({ row }) => row.name)
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({ row }) => row);
  return [...namedRows, ...rows.filter((row) => !row.name)];
}

const nameOrderCache = new WeakMap<readonly HostRow[], readonly HostRow[]>();

/** `rows` must be in IP order, which breaks ties. Unnamed rows sort last; open-port counts sort descending. */
export function sortRows(rows: readonly HostRow[], order: HostOrder): readonly HostRow[] {
  if (order === 'ip') return rows;
  if (order === 'openPorts')
    return [...rows].sort((a, b) => b.host.openPorts.length - a.host.openPorts.length);
  const sortedRows = nameOrderCache.get(rows) ?? sortByName(rows);
  nameOrderCache.set(rows, sortedRows);
  return sortedRows;
}
