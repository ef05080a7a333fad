import { randomUUID } from 'node:crypto';
import { openNodeSql } from '../../dev/node/sqlite';
import { NO_DETAILS } from '../../src/core/devices/device';
import { knownPort } from '../../src/core/ports/catalogue';
import { newScan } from '../../src/core/scanning/lifecycle';
import { openDatabase } from '../../src/storage/database';

export const memoryDatabase = () => openDatabase(openNodeSql(':memory:'), randomUUID);

const createPortEntries = (ports) =>
  ports.map((port) => ({ port, label: knownPort(port)?.label ?? 'Service' }));

export const request = ({ ports = [102, 502, 80], ...fields } = {}) => ({
  projectId: null,
  name: '',
  targetInput: '10.0.0.0/24',
  portsSnapshot: createPortEntries(ports),
  untickedPorts: [],
  excludeInput: '',
  includedMarks: [],
  timeoutMs: 800,
  concurrency: 16,
  ...fields,
});

export const host = (ip, openPorts = [], closedPorts = [], fields = {}) => ({
  ip,
  active: openPorts.length + closedPorts.length > 0,
  name: null,
  nameSource: 'none',
  caveat: null,
  openPorts,
  closedPorts,
  ...fields,
});

export const device = (ip, details) => ({
  ...NO_DETAILS,
  id: ip,
  projectId: null,
  ip,
  updatedAt: 0,
  ...details,
});

export function record(hosts, { devices = [], ports, ...fields } = {}) {
  const scan = newScan(request({ ports, ...fields }), [], '10.0.0.200');
  return {
    scan: {
      ...scan,
      id: randomUUID(),
      status: 'completed',
      probedHosts: hosts.length,
      finishedAt: scan.startedAt + 23_000,
      ...fields,
    },
    hosts,
    devices,
  };
}
