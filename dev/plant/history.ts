import { CATALOGUE } from '../../src/core/ports/catalogue';
import type { PortResult } from '../../src/core/results/host';
import { hostResult } from '../../src/core/scanning/finding';
import { newScan } from '../../src/core/scanning/lifecycle';
import { listAddresses } from '../../src/core/targets/addresses';
import { requireTarget } from '../../src/core/targets/parseTarget';
import type { Database, Sql } from '../../src/storage/database';
import { saveDevice } from '../../src/storage/devices';
import { insertHosts } from '../../src/storage/hosts';
import { insertScan } from '../../src/storage/scans';

const HOUR_MS = 3_600_000;
const LARGE_TARGET = '10.50.0.0/22';
const MAKERS = ['Siemens', 'Weidmüller', 'Schneider Electric', 'Rockwell', 'Beckhoff'];

/** The two newest are the largest that the app allows: 1,022 active hosts by 64 ports. */
async function storeScan(sql: Sql, age: number) {
  const large = age < 2;
  const targetInput = large ? LARGE_TARGET : `10.60.${age % 20}.0/24`;
  const portsSnapshot = CATALOGUE.slice(0, large ? 64 : 10).map(({ port, label }) => ({ port, label }));
  const findings = listAddresses(requireTarget(targetInput)).map((ip, index) => {
    const ports = portsSnapshot.map(({ port }, portIndex): PortResult => {
      if (!large && index % 10 > 0) return { port, state: 'timeout', latencyMs: null };
      return {
        port,
        state: (index + portIndex * (age + 1)) % ((index % 7) + 1) === 0 ? 'open' : 'closed',
        latencyMs: 3,
      };
    });
    return { ip, caveat: null, ports };
  });

  const id = sql.newId();
  const name = large ? `Large plant ${2 - age}` : `Visit ${age}`;
  const request = {
    projectId: null,
    name,
    targetInput,
    portsSnapshot,
    untickedPorts: [],
    excludeInput: '',
    includedMarks: [],
    timeoutMs: 800,
    concurrency: 16,
  };
  const startedAt = Date.now() - (age + 1) * HOUR_MS;
  await insertScan(sql, {
    ...newScan(request, [], null),
    id,
    status: 'completed',
    startedAt,
    finishedAt: startedAt + 30_000,
    probedHosts: findings.length,
    nextIndex: findings.length,
    activeHosts: findings.filter((finding) => hostResult(finding, null).active).length,
  });
  const hosts = findings.map((finding, index) => {
    const resolvedName = { name: `node-${(index * 389 + 500) % 1022}`, source: 'reverseDns' as const };
    return { host: hostResult(finding, large ? resolvedName : null), ports: finding.ports };
  });
  await insertHosts(sql, id, hosts);
}

/** Made-up past scans, to try and to time the screens on a full database. */
export async function storeHistory({ write }: Database, count: number) {
  for (let age = 0; age < count; age++) await write((sql) => storeScan(sql, age));
  await write(async (sql) => {
    for (const [index, ip] of listAddresses(requireTarget(LARGE_TARGET)).entries()) {
      const details = {
        manufacturer: MAKERS[index % MAKERS.length],
        tags: [`cabinet ${index % 40}`],
        note: `Patch panel ${index}, checked at handover.`,
      };
      await saveDevice(sql, { projectId: null, ip }, details);
    }
  });
}
