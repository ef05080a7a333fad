import type { ScanStore } from '../core/scanning/scanStore';
import type { Database } from './database';
import { listMarks } from './devices';
import { insertHosts, listHosts } from './hosts';
import { findScan, insertScan, updateScan } from './scans';

export const createScanStore = ({ read, write }: Database): ScanStore => ({
  create: (fields) =>
    write(async (sql) => {
      const scan = { ...fields, id: sql.newId() };
      await insertScan(sql, scan);
      return scan;
    }),
  find: (scanId) => read((sql) => findScan(sql, scanId)),
  update: (scanId, changes) => write((sql) => updateScan(sql, scanId, changes)),
  hosts: (scanId) => read((sql) => listHosts(sql, scanId)),
  addHosts: (scanId, batch, changes) =>
    write(async (sql) => {
      await insertHosts(sql, scanId, batch);
      await updateScan(sql, scanId, changes);
    }),
  marks: () => read(listMarks),
});
