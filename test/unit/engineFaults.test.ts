import { describe, expect, test } from 'vitest';
import { onVirtualClock, rig } from '../support/rig';

onVirtualClock();

const KINDS = [{ open: [502] }, { open: [80], others: 'drop' }, {}];
const LINE = Object.fromEntries(
  Array.from({ length: 21 }, (_, index) => [`10.0.0.${1 + index * 12}`, KINDS[index % 3]]),
);
const EXACT = { status: 'completed', probedHosts: 254, active: Object.keys(LINE) };
const DARK = { outcome: 'unreachable', elapsedMs: 3070 };
const DENIED = { outcome: 'unreachable', elapsedMs: 1, maybeDenied: true };

async function suffer(app, reply, forMs) {
  app.prober.interfere = () => reply;
  await app.wait(forMs);
  app.prober.interfere = () => undefined;
}

async function underWay(devices, forMs) {
  const app = await rig(devices);
  await app.start();
  await app.wait(forMs);
  return app;
}

describe('a lost link', () => {
  test.each([150, 3000, 11_000])('a radio shadow from %i ms on loses no host', async (fromMs) => {
    const app = await underWay(LINE, fromMs);
    await suffer(app, DARK, 6000);
    expect(await app.ended()).toMatchObject(EXACT);
  });

  test('a witness is never an open port', async () => {
    const app = await rig({ '10.0.0.1': { open: [102, 502] } });
    await app.scan();
    const outcomes = app.prober.sent.map(({ outcome }) => outcome);
    expect(outcomes.filter((outcome) => outcome === 'open')).toHaveLength(2);
    expect(outcomes.filter((outcome) => outcome === 'closed').length).toBeGreaterThan(10);
  });

  test('15 s of shadow interrupt the scan, as does resuming in it', async () => {
    const app = await underWay(LINE, 3000);
    app.prober.interfere = () => DARK;
    expect(await app.ended()).toMatchObject({ status: 'interrupted', interruptReason: 'linkSilent' });
    expect(await app.resume()).toMatchObject({ status: 'interrupted', interruptReason: 'linkSilent' });
    app.prober.interfere = () => undefined;
    expect(await app.resume()).toMatchObject(EXACT);
  });

  test("the phone's answers to itself don't vouch for the link", async () => {
    const app = await rig(LINE);
    app.link.address = '10.0.0.1';
    await app.start();
    await app.wait(3000);
    app.prober.interfere = ({ ip }) => ip !== '10.0.0.1' && DARK;
    expect((await app.ended()).interruptReason).toBe('linkSilent');
  });

  test('a link that goes down interrupts the scan, and is never stored as a result', async () => {
    const app = await underWay(LINE, 5010);
    app.link.connected = false;
    await suffer(app, { outcome: 'noNetwork', elapsedMs: 0 }, 1000);
    expect((await app.stored()).interruptReason).toBe('noNetwork');
    app.link.connected = true;
    const resumed = await app.resume();
    expect(resumed).toMatchObject(EXACT);
    expect(resumed.hosts.filter(({ caveat }) => caveat)).toEqual([]);
  });

  test('with no witness, a change of network discards the silence before it', async () => {
    const app = await underWay({ '10.0.0.90': { open: [502], others: 'drop' } }, 4000);
    await suffer(app, DARK, 5000);
    app.link.address = '10.0.0.201';
    expect((await app.ended()).interruptReason).toBe('networkChanged');
    expect((await app.resume()).active).toEqual(['10.0.0.90']);
  });
});

describe('the local network permission', () => {
  test('its prompt loses no host, and nothing is sent while it shows', async () => {
    const app = await underWay(LINE, 0);
    await suffer(app, DENIED, 600);
    app.scanner.setAppState('inactive');
    const sent = app.prober.sent.length;
    await app.wait(30_000);
    expect(app.prober.sent).toHaveLength(sent);
    app.scanner.setAppState('active');
    expect(await app.ended()).toMatchObject(EXACT);
  });

  test('connects that fail just before it is granted are made again', async () => {
    const app = await underWay(LINE, 0);
    await suffer(app, DENIED, 400);
    expect((await app.ended()).hosts[0]).toMatchObject({ openPorts: [502], closedPorts: [102, 80] });
  });

  test.each(['10.0.0.0/24', '10.0.0.1'])(
    'denial halts a scan of %s with nothing stored',
    async (targetInput) => {
      const app = await rig(LINE);
      app.prober.interfere = () => DENIED;
      expect(await app.scan({ targetInput })).toMatchObject({
        status: 'interrupted',
        interruptReason: 'permissionDenied',
        hosts: [],
      });
    },
  );

  test('a host that rejects all but one port is no denial', async () => {
    const app = await rig({ '10.0.0.1': { open: [80] } });
    app.prober.interfere = ({ port }) => port !== 80 && DENIED;
    expect(await app.scan({ targetInput: '10.0.0.1' })).toMatchObject({
      status: 'completed',
      active: ['10.0.0.1'],
    });
  });
});

describe("the phone's own faults", () => {
  test('running out of sockets backs off and loses nothing', async () => {
    const app = await underWay(LINE, 1000);
    await suffer(app, { outcome: 'outOfSockets', elapsedMs: 0 }, 3000);
    expect(await app.ended()).toMatchObject(EXACT);
    expect(app.prober.sent.filter(({ outcome }) => outcome === 'outOfSockets').length).toBeLessThan(100);
  });

  test.each([
    ['never answers', () => new Promise(() => undefined)],
    ['throws', () => Promise.reject(new Error('Broken'))],
    ['never has a socket', async () => ({ outcome: 'outOfSockets', elapsedMs: 0 })],
  ])('a prober that %s interrupts the scan', async (_, probe) => {
    const app = await rig(LINE);
    app.prober.probe = probe;
    expect(await app.scan()).toMatchObject({ interruptReason: 'proberFailed', hosts: [] });
  });

  test('a full database interrupts the scan and keeps all that was saved', async () => {
    const app = await underWay(LINE, 4000);
    const before = await app.stored();
    await app.database.read((sql) => sql.all('PRAGMA max_page_count = 1'));
    const full = await app.ended();
    expect(app.events.at(-1)).toMatchObject({ status: 'interrupted', interruptReason: 'storageFailed' });
    expect(full.hosts).toEqual(expect.arrayContaining(before.hosts));
    expect(full.hosts).toHaveLength(full.probedHosts);

    await app.database.read((sql) => sql.all('PRAGMA max_page_count = 100000'));
    expect(await app.resume()).toMatchObject(EXACT);
  });
});
