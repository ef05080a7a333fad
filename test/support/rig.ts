import { afterEach, beforeEach, vi } from 'vitest';
import { createScanner } from '../../src/core/scanning/scanner';
import { compareAddresses } from '../../src/core/targets/addresses';
import { interruptKilledScans, readScanRecord } from '../../src/storage/scans';
import { createScanStore } from '../../src/storage/scanStore';
import { memoryDatabase, request } from './records';
import { scriptedProber } from './scriptedProber';

export function onVirtualClock() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
}

/** The real engine and storage, on a scripted plant. */
export async function rig(devices, { nameResolver, ...script } = {}) {
  const database = await memoryDatabase();
  const prober = scriptedProber(devices, script);
  const link = { connected: true, kind: 'wifi', address: '10.0.0.200' };
  const store = createScanStore(database);
  const events = [];

  function launch() {
    const scanner = createScanner({
      store,
      prober,
      nameResolver,
      network: { status: async () => ({ ...link }) },
    });
    scanner.subscribe((event) => events.push(event));
    return scanner;
  }

  const app = {
    database,
    prober,
    link,
    store,
    events,
    scanner: launch(),
    id: '',
    wait: (ms) => vi.advanceTimersByTimeAsync(ms),
    async start(fields) {
      app.id = (await app.scanner.start(request(fields))).id;
    },
    async stored() {
      const { scan, hosts } = await database.read((sql) => readScanRecord(sql, app.id));
      hosts.sort((a, b) => compareAddresses(a.ip, b.ip));
      return { ...scan, hosts, active: hosts.filter(({ active }) => active).map(({ ip }) => ip) };
    },
    async ended() {
      const deadline = performance.now() + 3_600_000;
      while (events.at(-1).type !== 'ended') {
        if (performance.now() > deadline) throw new Error('The scan hangs');
        await app.wait(250);
      }
      return app.stored();
    },
    async scan(fields) {
      await app.start(fields);
      return app.ended();
    },
    async resume() {
      await app.scanner.resume(app.id);
      return app.ended();
    },
    /** Nothing of the old process runs again, and the app is launched anew. */
    async kill() {
      // Clearing the timers also winds the clock back.
      const now = performance.now();
      vi.clearAllTimers();
      vi.advanceTimersByTime(now - performance.now());
      prober.pending.clear();
      await database.write(interruptKilledScans);
      app.scanner = launch();
    },
  };
  return app;
}
