import fc from 'fast-check';
import { expect, test } from 'vitest';
import { longestScanMs } from '../../src/core/scanning/estimates';
import { onVirtualClock, rig } from '../support/rig';

onVirtualClock();

const PORTS = [102, 502, 80, 443, 4840];
const ADDRESSES = Array.from({ length: 30 }, (_, index) => `10.0.0.${index + 1}`);

const anyDevice = fc.record({
  open: fc.subarray(PORTS),
  others: fc.constantFrom('closed', 'drop', 'reject'),
  delayMs: fc.integer({ min: 1, max: 190 }),
  arpMs: fc.constantFrom(0, 0, 1000),
});
const anyScan = fc.record({
  devices: fc.dictionary(fc.constantFrom(...ADDRESSES, '10.0.0.0', '10.0.0.31'), anyDevice, { maxKeys: 12 }),
  ports: fc.shuffledSubarray(PORTS, { minLength: 1 }),
  leftOut: fc.subarray(ADDRESSES, { maxLength: 20 }),
  timeoutMs: fc.integer({ min: 200, max: 3000 }),
  concurrency: fc.integer({ min: 4, max: 64 }),
  maxPendingSockets: fc.constantFrom(8, 32, 64),
  emptyAfterMs: fc.constantFrom(2300, 3070, Infinity),
});
const anyBreak = (...kinds) => fc.record({ afterMs: fc.nat(5000), kind: fc.constantFrom(...kinds) });

async function expectConsistent(app, earlier) {
  const now = await app.stored();
  const done = [...now.hosts.map(({ ip }) => ip), ...now.leftOut];
  const lowest = ADDRESSES.findIndex((ip) => !done.includes(ip));
  expect(now.nextIndex).toBe(now.hosts.length === 0 ? 0 : lowest < 0 ? ADDRESSES.length : lowest);
  expect(now.hosts).toHaveLength(now.probedHosts);
  expect(now.hosts).toEqual(expect.arrayContaining(earlier));
  return now;
}

function expectGentle({ sent }, { ports, leftOut, timeoutMs, concurrency, maxPendingSockets }) {
  const faults = sent.flatMap(({ ip, port, at, alongside }, index) => {
    const before = sent.slice(0, index).filter((probe) => probe.ip === ip);
    const unanswered = before.some(
      (probe) => probe.endedAt <= at && (probe.outcome === 'timeout' || probe.endedAt - probe.at > 2000),
    );
    return Object.entries({
      outsideScope: !ADDRESSES.includes(ip) || leftOut.includes(ip) || !ports.includes(port),
      sockets: alongside.length >= maxPendingSockets,
      concurrency: alongside.filter((probe) => at - probe.at < timeoutMs).length >= concurrency,
      gap: before.some((probe) => at - probe.at < 100),
      overlap: !unanswered && alongside.some((probe) => probe.ip === ip),
    }).flatMap(([rule, broken]) => (broken ? `${rule} at ${ip}:${port}` : []));
  });
  expect(faults).toEqual([]);
}

async function expectExact(plan, breaks) {
  const { devices, ports, leftOut, timeoutMs, concurrency } = plan;
  const app = await rig(devices, plan);
  await app.start({
    targetInput: '10.0.0.0/27',
    ports,
    excludeInput: leftOut.join(),
    timeoutMs,
    concurrency,
  });
  let stored = { hosts: [] };
  for (const { afterMs, kind } of breaks) {
    await app.wait(afterMs);
    await (kind === 'kill' ? app.kill() : app.scanner.pause(app.id));
    stored = await expectConsistent(app, stored.hosts);
    if (stored.status !== 'completed') await app.scanner.resume(app.id);
  }
  await app.ended();

  const { status, hosts } = await expectConsistent(app, stored.hosts);
  expect(status).toBe('completed');
  expect(hosts).toMatchObject(
    ADDRESSES.filter((ip) => !leftOut.includes(ip)).map((ip) => {
      const { open = [], others } = devices[ip] ?? {};
      const closedPorts = ports.filter((port) => others === 'closed' && !open.includes(port));
      return { ip, caveat: null, openPorts: ports.filter((port) => open.includes(port)), closedPorts };
    }),
  );
  expectGentle(app.prober, plan);
}

test('any plant, settings and points of pause or kill give the exact result, within every limit', () =>
  fc.assert(fc.asyncProperty(anyScan, fc.array(anyBreak('pause', 'kill'), { maxLength: 3 }), expectExact), {
    numRuns: 100,
  }));

test('200 kills at random moments lose no saved host and store none twice', () =>
  fc.assert(
    fc.asyncProperty(
      anyScan.map((plan) => ({
        ...plan,
        leftOut: [],
        ports: PORTS,
        timeoutMs: 1000,
        concurrency: 4,
        emptyAfterMs: Infinity,
      })),
      fc.array(anyBreak('kill'), { minLength: 4, maxLength: 4 }),
      expectExact,
    ),
    { numRuns: 50 },
  ));

test('on the virtual clock, no scan outlasts what New scan promises', () =>
  fc.assert(
    fc.asyncProperty(anyScan, async (plan) => {
      const began = performance.now();
      await expectExact(plan, []);
      expect(performance.now() - began).toBeLessThan(
        longestScanMs(30 - plan.leftOut.length, plan.ports.length, plan),
      );
    }),
    { numRuns: 30 },
  ));
