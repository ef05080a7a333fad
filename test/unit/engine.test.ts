import { describe, expect, test, vi } from 'vitest';
import { resumeDoubt } from '../../src/core/scanning/lifecycle';
import { saveDevice } from '../../src/storage/devices';
import { listPortResults } from '../../src/storage/hosts';
import { onVirtualClock, rig } from '../support/rig';

onVirtualClock();

const SMALL = { targetInput: '10.0.0.0/28' };
const probesTo = (app, ip) => app.prober.sent.filter((probe) => probe.ip === ip);

describe('results', () => {
  test('an empty address gets one probe, and only active hosts get port rows', async () => {
    const app = await rig({ '10.0.0.5': { open: [502], delayMs: 7 } });
    expect(await app.scan(SMALL)).toMatchObject({
      status: 'completed',
      probedHosts: 14,
      nextIndex: 14,
      active: ['10.0.0.5'],
      phoneAddress: '10.0.0.200',
    });
    expect(probesTo(app, '10.0.0.1')).toHaveLength(1);
    const ports = (ip) => app.database.read((sql) => listPortResults(sql, app.id, ip));
    expect(await ports('10.0.0.1')).toEqual([]);
    expect(await ports('10.0.0.5')).toContainEqual({ port: 502, state: 'open', latencyMs: 7 });
  });

  test('with no report of empty addresses, every port is probed once', async () => {
    const app = await rig({ '10.0.0.5': { open: [80], others: 'drop' } }, { emptyAfterMs: Infinity });
    expect((await app.scan(SMALL)).active).toEqual(['10.0.0.5']);
    expect(probesTo(app, '10.0.0.1').map(({ port }) => port)).toEqual([102, 502, 80]);
  });

  test('hosts that miss two ARP requests and then reject are not taken for empty', async () => {
    const sleepy = { open: [80], others: 'reject', arpMs: 2050 };
    const app = await rig({ '10.0.0.1': sleepy, '10.0.0.2': sleepy, '10.0.0.3': sleepy });
    expect((await app.scan(SMALL)).active).toHaveLength(3);
  });

  test('a device that is late three times is left alone and named', async () => {
    const app = await rig({
      '10.0.0.1': { open: [102], delayMs: 1200 },
      '10.0.0.2': { delayMs: 2000, arpMs: 2000 },
    });
    const { hosts } = await app.scan(SMALL);
    expect(hosts.slice(0, 2)).toMatchObject(Array(2).fill({ active: false, caveat: 'tooSlow' }));
    expect(probesTo(app, '10.0.0.1')).toHaveLength(3);
  });

  test('a silent port gets two more tries where the host refuses others', async () => {
    const app = await rig({ '10.0.0.1': {} });
    app.prober.interfere = ({ port }) => port === 80 && { elapsedMs: Infinity };
    await app.scan({ targetInput: '10.0.0.1' });
    expect(app.prober.sent.filter(({ port }) => port === 80)).toHaveLength(3);
  });

  test.each(['noNetwork', 'unknown', 'blocked'])(
    'an address that fails as %s with the link up is not checked',
    async (outcome) => {
      const app = await rig({ '10.0.0.5': {} });
      app.prober.interfere = ({ ip }) =>
        ip === '10.0.0.1' && { outcome, elapsedMs: 1, maybeDenied: outcome === 'blocked' };
      const { status, hosts } = await app.scan(SMALL);
      expect(status).toBe('completed');
      expect(hosts[0]).toMatchObject({ active: false, caveat: 'noRoute' });
    },
  );

  test('names are looked up for active hosts only, and a resolver that never answers holds nothing up', async () => {
    const lookup = vi.fn((ip) =>
      ip === '10.0.0.1' ? Promise.resolve({ name: 'plc', source: 'mdns' }) : new Promise(() => undefined),
    );
    const app = await rig({ '10.0.0.1': {}, '10.0.0.2': {} }, { nameResolver: { lookup } });
    const { hosts } = await app.scan(SMALL);
    expect(hosts.slice(0, 2)).toMatchObject([
      { name: 'plc', nameSource: 'mdns' },
      { active: true, name: null, nameSource: 'none' },
    ]);
    expect(lookup).toHaveBeenCalledTimes(2);
  });

  test('the ETA is blank for 20 probes, and then near the truth', async () => {
    const app = await rig({});
    await app.start({ ports: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] });
    await app.wait(2000);
    expect(app.events.at(-1).etaMs).toBeNull();
    await app.wait(4000);
    const [{ etaMs }, then] = [app.events.at(-1), performance.now()];
    await app.ended();
    expect(etaMs / (performance.now() - then)).toBeCloseTo(1, 0.5);
  });
});

describe('states', () => {
  test('one scan runs at a time, however quickly Start or Resume is tapped', async () => {
    const app = await rig({});
    const once = [{ status: 'fulfilled' }, { reason: { code: 'busy' } }];
    expect(await Promise.allSettled([app.start(), app.start()])).toMatchObject(once);
    await app.scanner.pause(app.id);
    expect(await Promise.allSettled([app.scanner.resume(app.id), app.scanner.resume(app.id)])).toMatchObject(
      once,
    );
  });

  test('a scan with no network, address or port is refused', async () => {
    const app = await rig({});
    await expect(app.start({ excludeInput: '10.0.0.0/8' })).rejects.toThrow('noAddresses');
    await expect(app.start({ ports: [] })).rejects.toThrow('noPorts');
    app.link.connected = false;
    await expect(app.start()).rejects.toThrow('noNetwork');
  });

  test.each([
    ['paused', (app) => app.scanner.pause(app.id)],
    ['stopped', (app) => app.scanner.stop(app.id)],
    ['interrupted', (app) => ['background', 'active'].forEach(app.scanner.setAppState)],
  ])('no connect starts or stays pending once a scan is %s', async (status, halt) => {
    const app = await rig({ '10.0.0.1': {} });
    await app.start();
    await app.wait(2000);
    halt(app);
    const sent = app.prober.sent.length;
    expect(app.prober.pending.size).toBe(0);
    await app.wait(60_000);
    expect(app.prober.sent).toHaveLength(sent);
    expect(await app.stored()).toMatchObject({ status, active: ['10.0.0.1'] });
    expect(vi.getTimerCount()).toBe(0);
  });

  test('a paused scan can be stopped, and then not resumed', async () => {
    const app = await rig({});
    await app.start();
    await app.scanner.pause(app.id);
    await app.scanner.stop(app.id);
    await expect(app.resume()).rejects.toThrow('notResumable');
  });

  test.each(['running', 'paused'])(
    'marks set while a scan is %s hold from then on, for witnesses too',
    async (state) => {
      const app = await rig({ '10.0.0.1': {}, '10.0.0.150': {} });
      await app.start();
      await app.wait(2000);
      if (state === 'paused') await app.scanner.pause(app.id);
      for (const ip of ['10.0.0.1', '10.0.0.150']) {
        await app.database.write((sql) => saveDevice(sql, { projectId: null, ip }, { neverProbe: true }));
      }
      const before = probesTo(app, '10.0.0.1').length;
      await (state === 'paused' ? app.scanner.resume(app.id) : app.scanner.refreshMarks());
      expect(await app.ended()).toMatchObject({
        status: 'completed',
        totalHosts: 253,
        probedHosts: 253,
        leftOut: ['10.0.0.150'],
        active: ['10.0.0.1'],
      });
      expect(probesTo(app, '10.0.0.150')).toEqual([]);
      expect(probesTo(app, '10.0.0.1')).toHaveLength(before);
    },
  );

  test('Resume asks after a change of address or 15 minutes', () => {
    const scan = { phoneAddress: '10.0.0.200', lastRunAt: 0 };
    expect(resumeDoubt(scan, '10.0.0.200', 899_000)).toBeNull();
    expect(resumeDoubt(scan, '10.0.0.200', 900_000)).toBe('timePassed');
    expect(resumeDoubt(scan, '10.0.0.201', 0)).toBe('addressChanged');
  });
});
