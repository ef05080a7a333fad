import { isUnfinished } from './lifecycle';
import type { Scan } from './scan';

export const SUMMARY_FIELDS = [
  'id',
  'projectId',
  'name',
  'targetInput',
  'status',
  'pinned',
  'archived',
  'totalHosts',
  'probedHosts',
  'activeHosts',
  'startedAt',
  'lastRunAt',
  'phoneAddress',
] as const;

/** What lists show of a scan. */
export type ScanSummary = Pick<Scan, (typeof SUMMARY_FIELDS)[number]>;

/** A scan that the user hasn't named goes by its target. */
export const scanTitle = ({ name, targetInput }: Pick<Scan, 'name' | 'targetInput'>) => name || targetInput;

/** Puts each scan in the first section of a list that it belongs to. */
export function shelve(scans: readonly ScanSummary[]) {
  const shelves: Record<'archived' | 'pinned' | 'unfinished' | 'rest', ScanSummary[]> = {
    archived: [],
    pinned: [],
    unfinished: [],
    rest: [],
  };
  for (const scan of scans) {
    // A running scan is never out of sight.
    if (scan.archived && scan.status !== 'running') shelves.archived.push(scan);
    else if (scan.pinned) shelves.pinned.push(scan);
    else shelves[isUnfinished(scan) ? 'unfinished' : 'rest'].push(scan);
  }
  return shelves;
}

/** Scans by target range, keeping their order within each range and that of each range's first scan. */
export function groupByTarget(scans: readonly ScanSummary[]): [targetInput: string, scans: ScanSummary[]][] {
  const groups = new Map<string, ScanSummary[]>();
  for (const scan of scans) {
    const group = groups.get(scan.targetInput) ?? [];
    group.push(scan);
    groups.set(scan.targetInput, group);
  }
  return [...groups];
}

/** The scans that this one can be compared with. */
export const comparableScans = (scan: ScanSummary, all: readonly ScanSummary[]) =>
  scan.status === 'completed'
    ? all.filter(
        (other) =>
          other.id !== scan.id && other.status === 'completed' && other.targetInput === scan.targetInput,
      )
    : [];

/**
 * The previous scan of the range in the same project or, for the first one, the next. Another project's
 * scan is never picked unasked, since many machines use the same addresses. Takes scans newest first.
 */
export function usualPartner(scan: ScanSummary, all: readonly ScanSummary[]): ScanSummary | undefined {
  const siblings = comparableScans(scan, all).filter((other) => other.projectId === scan.projectId);
  return siblings.find((other) => other.startedAt <= scan.startedAt) ?? siblings[siblings.length - 1];
}
