import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { errorText } from '../../src/core/async';
import { addressesWith, portState } from '../../src/core/results/host';
import { hostRows } from '../../src/core/results/hostRows';
import type { ScanEnd } from '../../src/core/scanning/events';
import { newScan, ScanRefusal } from '../../src/core/scanning/lifecycle';
import type { ScanRequest } from '../../src/core/scanning/scan';
import { createScanner } from '../../src/core/scanning/scanner';
import { createTcpProber } from '../../src/core/scanning/tcpProber';
import { compareAddresses, listAddresses } from '../../src/core/targets/addresses';
import { requireTarget } from '../../src/core/targets/parseTarget';
import { i18n } from '../../src/i18n';
import { openDatabase, type Sql } from '../../src/storage/database';
import { listPortSets } from '../../src/storage/portSets';
import { findUnfinishedScan, interruptKilledScans, readScanRecord } from '../../src/storage/scans';
import { createScanStore } from '../../src/storage/scanStore';
import { computerNetwork } from '../node/network';
import { nodeSockets } from '../node/sockets';
import { openNodeSql } from '../node/sqlite';
import { readOptions } from './options';

function preview(request: ScanRequest) {
  const { targetKind, targetInput, totalHosts, leftOut } = newScan(request, [], null);
  const addresses = listAddresses(requireTarget(targetInput)).filter((ip) => !leftOut.includes(ip));
  return { kind: targetKind, totalHosts, first: addresses[0], last: addresses.at(-1) };
}

async function summary(sql: Sql, { scanId, status, interruptReason }: ScanEnd & { scanId: string }) {
  const record = await readScanRecord(sql, scanId);
  const { totalHosts, probedHosts, portsSnapshot } = record.scan;
  return {
    status,
    reason: interruptReason ?? undefined,
    totalHosts,
    probedHosts,
    hosts: hostRows(record).map(({ ip, host }) => ({
      ip,
      ports: Object.fromEntries(portsSnapshot.map(({ port }) => [port, portState(host, port)])),
    })),
    tooSlow: addressesWith('tooSlow', record.hosts).sort(compareAddresses),
    noRoute: addressesWith('noRoute', record.hosts).sort(compareAddresses),
  };
}

async function main() {
  const { file, scan } = readOptions(process.argv.slice(2));
  if (!scan && !existsSync(file)) throw new ScanRefusal('notResumable');
  const database = await openDatabase(openNodeSql(scan?.dryRun ? ':memory:' : file), randomUUID);
  await database.write(interruptKilledScans);
  const scanner = createScanner({
    store: createScanStore(database),
    prober: createTcpProber(nodeSockets),
    network: { status: computerNetwork },
  });
  const ended = new Promise<ScanEnd & { scanId: string }>((resolve) => {
    scanner.subscribe((event) => event.type === 'ended' && resolve(event));
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => scanner.setAppState('background'));

  if (scan) {
    const { dryRun, ports, ...choices } = scan;
    const [defaults] = await database.read(listPortSets);
    const portsSnapshot = ports?.map((port) => ({ port, label: 'TCP' })) ?? defaults?.entries ?? [];
    const request = {
      ...choices,
      portsSnapshot,
      projectId: null,
      name: '',
      untickedPorts: [],
      includedMarks: [],
    };
    if (dryRun) return preview(request);
    await scanner.start(request);
  } else {
    const unfinished = await database.read(findUnfinishedScan);
    if (!unfinished) throw new ScanRefusal('notResumable');
    await scanner.resume(unfinished.id);
  }
  const end = await ended;
  return database.read((sql) => summary(sql, end));
}

main().then(
  (result) => console.log(JSON.stringify(result)),
  (error) => {
    console.error(error instanceof ScanRefusal ? i18n.t(`refusal.${error.code}`) : errorText(error));
    process.exitCode = 2;
  },
);
