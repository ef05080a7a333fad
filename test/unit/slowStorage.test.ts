import { expect, test, vi } from 'vitest';
import { MAX_BATCH_SIZE } from '../../src/core/scanning/recorder';
import { onVirtualClock, rig } from '../support/rig';

onVirtualClock();

const TARGET = '10.0.0.0/25';
const HOST_COUNT = 126;

/** Scans `TARGET`, where every address responds, with each `addHosts` call delayed by `writeDelayMs`. */
async function scanWithSlowStorage({ writeDelayMs, ports = [102, 502, 80] }) {
  const addresses = Array.from({ length: HOST_COUNT }, (_, index) => `10.0.0.${index + 1}`);
  const app = await rig(Object.fromEntries(addresses.map((ip) => [ip, { open: [502] }])));
  const { addHosts } = app.store;
  const addHostsSpy = vi.spyOn(app.store, 'addHosts').mockImplementation(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, writeDelayMs));
    await addHosts(...args);
  });
  const storedScan = await app.scan({ targetInput: TARGET, ports });
  const batchSizes = addHostsSpy.mock.calls.map(([, batch]) => batch.length);
  return { storedScan, batchSizes, events: app.events };
}

test('slow storage saves every host once', async () => {
  const { storedScan } = await scanWithSlowStorage({ writeDelayMs: 1000 });
  expect(storedScan).toMatchObject({
    status: 'completed',
    probedHosts: HOST_COUNT,
    activeHosts: HOST_COUNT,
    nextIndex: HOST_COUNT,
  });
  expect(storedScan.hosts).toHaveLength(HOST_COUNT);
});

test('hosts that finish during a write share the next transaction', async () => {
  const { batchSizes } = await scanWithSlowStorage({ writeDelayMs: 1000 });
  expect(batchSizes.length).toBeLessThan(HOST_COUNT / 10);
});

test('SQLite accepts a full batch of hosts with 64 ports each', async () => {
  const ports = Array.from({ length: 64 }, (_, index) => index + 1);
  const { storedScan, batchSizes } = await scanWithSlowStorage({ writeDelayMs: 30_000, ports });
  expect(Math.max(...batchSizes)).toBe(MAX_BATCH_SIZE);
  expect(storedScan.status).toBe('completed');
});

test('progress events continue while writes are pending after the last probe', async () => {
  const { events } = await scanWithSlowStorage({ writeDelayMs: 30_000 });
  const reportedCounts = events
    .filter(({ type }) => type === 'progress')
    .map((event) => event.figures.probedHosts);
  expect([...new Set(reportedCounts)]).toEqual([0, 1, 1 + MAX_BATCH_SIZE, HOST_COUNT]);
});
