import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../providers/ServicesProvider';
import type { Database, Sql } from '../storage/database';
import { findDevice, listDevices, listManufacturers, listMarks } from '../storage/devices';
import { listHosts, listPortResults } from '../storage/hosts';
import { listPortSets } from '../storage/portSets';
import { listProjects } from '../storage/projects';
import { countScans, findLatestScan, findScan, listScans, type ScanFilter } from '../storage/scans';
import { listTargets } from '../storage/targets';

/** Any write may change a record. A scan's hosts, which are many, change only while it runs. */
type Key = [kind: 'records' | 'hosts', ...rest: unknown[]];

function useStored<Data>(queryKey: Key, read: (sql: Sql) => Promise<Data>, enabled = true) {
  const { database } = useServices();
  return useQuery({ queryKey, queryFn: () => database.read(read), enabled });
}

export const useProjects = () => useStored(['records', 'projects'], listProjects);
export const usePortSets = () => useStored(['records', 'portSets'], listPortSets);
export const useTargets = () => useStored(['records', 'targets'], listTargets);
export const useMarks = () => useStored(['records', 'marks'], listMarks);
export const useManufacturers = () => useStored(['records', 'manufacturers'], listManufacturers);
export const useLatestScan = () => useStored(['records', 'latestScan'], findLatestScan);
export const useScanCounts = () => useStored(['records', 'scanCounts'], countScans);
export const useScans = (filter?: ScanFilter) =>
  useStored(['records', 'scans', filter], (sql) => listScans(sql, filter));
export const useScan = (id: string) => useStored(['records', 'scan', id], (sql) => findScan(sql, id));

export const useDevice = (projectId: string | null, ip: string) =>
  useStored(['records', 'device', projectId, ip], (sql) => findDevice(sql, { projectId, ip }));

export const useDevices = (projectId: string | null | undefined) =>
  useStored(
    ['records', 'devices', String(projectId)],
    (sql) => listDevices(sql, projectId ?? null),
    projectId !== undefined,
  );

export const useHosts = (scanId: string, enabled: boolean) =>
  useStored(['hosts', scanId], (sql) => listHosts(sql, scanId), enabled);

export const usePortResults = (scanId: string, ip: string) =>
  useStored(['hosts', scanId, ip], (sql) => listPortResults(sql, scanId, ip));

/** Returns a function that reads the records again, and the hosts of a scan if it is given one. */
export function useRefresh() {
  const client = useQueryClient();
  return useCallback(
    async (scanId?: string) => {
      for (const queryKey of scanId ? [['records'], ['hosts', scanId]] : [['records']]) {
        // An editor takes its starting values from the first data that it sees, so none may be stale.
        client.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
        await client.invalidateQueries({ queryKey });
      }
    },
    [client],
  );
}

/** Returns a function that writes in one transaction, and resolves once every screen shows the change. */
export function useWrite(): Database['write'] {
  const { database, scanner } = useServices();
  const refresh = useRefresh();
  return async (work) => {
    const result = await database.write(work);
    await scanner.refreshMarks();
    await refresh();
    return result;
  };
}
