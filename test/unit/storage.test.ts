import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openNodeSql } from '../../dev/node/sqlite';
import { DEFAULT_PORT_SET_ID, portText } from '../../src/core/ports/portSet';
import { readSettings } from '../../src/core/settings';
import { NewerDatabaseError, openDatabase } from '../../src/storage/database';
import { copyDevices, listDevices, listMarks, saveDevice } from '../../src/storage/devices';
import { insertHosts, listPortResults } from '../../src/storage/hosts';
import { deletePortSet, listPortSets, savePortSet } from '../../src/storage/portSets';
import { deleteProject, listProjects, saveProject } from '../../src/storage/projects';
import { insertScan, listScans, readScanRecord } from '../../src/storage/scans';
import { listTargets } from '../../src/storage/targets';
import { host, memoryDatabase, record } from '../support/records';

/** A database as the first release wrote it: one project with a port set, a target, a scan and a device. */
async function firstFormat() {
  const connection = openNodeSql(':memory:');
  await connection.exec(readFileSync('test/data/format-1.sql', 'utf8'));
  return openDatabase(connection, randomUUID);
}

function scratchFile() {
  const folder = mkdtempSync(join(tmpdir(), 'portcall-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return join(folder, 'test.db');
}

describe('opening', () => {
  test('a new database has the Default set', async () => {
    const [set] = await (await memoryDatabase()).read(listPortSets);
    expect(set.entries.map(portText).join()).toBe(
      '102 S7comm,502 Modbus/TCP,2404 IEC 60870-5-104,4840 OPC UA,20000 DNP3,44818 EtherNet/IP,1883 MQTT,80 HTTP,443 HTTPS,9600 OMRON FINS',
    );
  });

  test('format 1 opens whole, and ends with the schema of a new database', async () => {
    const { read } = await firstFormat();
    expect(await read((sql) => readScanRecord(sql, 'scan'))).toMatchObject({
      scan: { name: 'Commissioning', projectId: 'project', leftOut: ['10.0.0.2'], pinned: true },
      hosts: [{ ip: '10.0.0.1', openPorts: [502], name: 'plc' }],
      devices: [{ note: "Kessel'); DROP TABLE scans;--", tags: ['steam'], neverProbe: true }],
    });
    expect(await read((sql) => listPortResults(sql, 'scan', '10.0.0.1'))).toEqual([
      { port: 502, state: 'open', latencyMs: 4 },
    ]);
    const schema = (sql) => sql.all('SELECT name, sql FROM sqlite_master ORDER BY name');
    expect(await read(schema)).toEqual(await (await memoryDatabase()).read(schema));
  });

  test.each([
    [
      'from a newer version',
      NewerDatabaseError,
      (file) => openNodeSql(file).exec('CREATE TABLE later (x); PRAGMA user_version = 99'),
    ],
    ['that is damaged', /not a database/, (file) => writeFileSync(file, 'damaged '.repeat(999))],
  ])('a database %s is refused and left as it is', async (_, error, make) => {
    const file = scratchFile();
    await make(file);
    const before = readFileSync(file);
    await expect(openDatabase(openNodeSql(file), randomUUID)).rejects.toThrow(error);
    expect(readFileSync(file)).toEqual(before);
  });

  test('a failed write undoes itself and no other', async () => {
    const { write, read } = await memoryDatabase();
    const mark = (ip) => (sql) => saveDevice(sql, { projectId: null, ip }, { neverProbe: true });
    await Promise.allSettled([
      write((sql) => mark('10.0.0.1')(sql).then(() => sql.exec('nonsense'))),
      write(mark('10.0.0.2')),
    ]);
    expect(await read(listMarks)).toEqual([{ ip: '10.0.0.2', projectId: null }]);
  });

  test('one unusable setting costs no other', () => {
    expect(readSettings('{"timeoutMs": 5, "theme": "dark", "companyName": "Nord"}')).toMatchObject({
      timeoutMs: 800,
      theme: 'dark',
      companyName: 'Nord',
    });
    expect(readSettings('{"cut')).toMatchObject({ safetyAccepted: false, concurrency: 16 });
  });
});

describe('projects and port sets', () => {
  test('moving to Unfiled loses no text, and "Never probe" wins', async () => {
    const { read, write } = await firstFormat();
    await write((sql) =>
      saveDevice(
        sql,
        { projectId: null, ip: '10.0.0.1' },
        { name: 'Pump', note: 'Old note', tags: ['steam', 'east'] },
      ),
    );
    // A copy made earlier must not be repeated.
    await write(async (sql) => copyDevices(sql, await listDevices(sql, 'project'), null));
    await write((sql) => deleteProject(sql, 'project', 'move'));

    expect(await read((sql) => readScanRecord(sql, 'scan'))).toMatchObject({
      scan: { projectId: null },
      devices: [
        {
          name: 'Pump / Boiler',
          manufacturer: 'WAGO',
          note: "Old note\n\nKessel'); DROP TABLE scans;--",
          tags: ['steam', 'east'],
          neverProbe: true,
        },
      ],
    });
    expect(await read(listTargets)).toMatchObject([
      { projectId: null, portSetId: 'set', excludeInput: '10.0.0.2' },
    ]);
  });

  test('deleting a project with its scans leaves nothing of it', async () => {
    const { read, write } = await firstFormat();
    await write((sql) => deleteProject(sql, 'project', 'delete'));
    for (const table of ['projects', 'scans', 'hostResults', 'portResults', 'targets', 'devices']) {
      expect(await read((sql) => sql.all(`SELECT * FROM ${table}`))).toEqual([]);
    }
  });

  test('editing a project keeps what its targets leave out', async () => {
    const { read, write } = await firstFormat();
    const targets = [{ id: 'target', label: 'Renamed', input: '10.0.0.9/28' }];
    await write((sql) =>
      saveProject(sql, {
        id: 'project',
        name: 'New',
        site: null,
        customer: null,
        defaultPortSetId: null,
        targets,
      }),
    );
    expect(await read(listTargets)).toMatchObject([
      {
        label: 'Renamed',
        input: '10.0.0.0/28',
        hostCount: 14,
        excludeInput: '10.0.0.2',
        untickedPorts: [102],
      },
    ]);
    expect(await read((sql) => listScans(sql, { projectId: 'project' }))).toHaveLength(1);
  });

  test('deleting a set changes no scan, and its projects fall back to Default', async () => {
    const { read, write } = await firstFormat();
    const before = await read((sql) => readScanRecord(sql, 'scan'));
    await write((sql) => deletePortSet(sql, 'set'));
    expect(await read((sql) => readScanRecord(sql, 'scan'))).toEqual(before);
    expect(await read(listProjects)).toMatchObject([{ defaultPortSetId: null }]);
  });

  test('Default can be neither changed nor deleted', async () => {
    const { read, write } = await memoryDatabase();
    await expect(
      write((sql) => savePortSet(sql, { id: DEFAULT_PORT_SET_ID, name: 'Mine', entries: [] })),
    ).rejects.toThrow('read-only');
    await write((sql) => deletePortSet(sql, DEFAULT_PORT_SET_ID));
    expect((await read(listPortSets))[0].entries).toHaveLength(10);
  });
});

test('inserts more rows than one statement can bind', async () => {
  const { read, write } = await memoryDatabase();
  const { scan } = record([]);
  const ports = Array.from({ length: 64 }, (_, index) => ({ port: index + 1, state: 'open', latencyMs: 3 }));
  const batch = Array.from({ length: 254 }, (_, index) => ({
    host: host(`10.0.0.${index + 1}`, [1]),
    ports,
  }));
  await write((sql) => insertScan(sql, scan));

  await write((sql) => insertHosts(sql, scan.id, batch));

  const [{ rowCount }] = await read((sql) => sql.all('SELECT count(*) AS rowCount FROM portResults'));
  expect(rowCount).toBe(254 * 64);
});

test.each(['["not", "an array"]', 'true', '007', 'a\\b "c"\n\t\u0001', 'Kühlung 冷却 🔧'])(
  'reads the text %j back unchanged',
  async (text) => {
    const { read, write } = await memoryDatabase();
    await write((sql) => saveDevice(sql, { projectId: null, ip: '10.0.0.1' }, { note: text, tags: [text] }));
    expect(await read((sql) => listDevices(sql, null))).toMatchObject([{ note: text, tags: [text] }]);
  },
);
