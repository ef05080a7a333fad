import { useMemo } from 'react';
import type { ScanSummary } from '../core/scanning/summary';
import { useAppSelector } from '../store';
import { useDevices, useHosts, useScan } from './useStored';

/**
 * Merges `stored` with the scan's state in Redux. A scan stored as `running` without such state is `interrupted`.
 * With `trackCounters: false`, only a change of status re-renders the caller.
 */
export function useLiveScan<Stored extends ScanSummary | null | undefined>(
  stored: Stored,
  { trackCounters = true } = {},
): Stored {
  const live = useAppSelector(
    ({ live }) => (live.scan?.id === stored?.id ? live.scan : null),
    (previous, next) =>
      trackCounters ? previous === next : previous?.id === next?.id && previous?.status === next?.status,
  );
  return useMemo(() => {
    if (stored && live) return { ...stored, ...live };
    return stored?.status === 'running'
      ? { ...stored, status: 'interrupted', interruptReason: 'killed' }
      : stored;
  }, [stored, live]);
}

/** A scan with its hosts and devices, kept current while it runs. `data` is null once the scan is deleted. */
export function useScanRecord(scanId: string) {
  const liveHosts = useAppSelector(({ live }) => (live.scan?.id === scanId ? live.hosts : null));
  const stored = useScan(scanId);
  const storedHosts = useHosts(scanId, liveHosts === null);
  const storedDevices = useDevices(stored.data?.projectId);
  const queries = [stored, storedHosts, storedDevices];

  const scan = useLiveScan(stored.data);
  const hosts = liveHosts ?? storedHosts.data;
  const devices = storedDevices.data;
  return {
    data: useMemo(() => scan && hosts && devices && { scan, hosts, devices }, [scan, hosts, devices]),
    error: queries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
