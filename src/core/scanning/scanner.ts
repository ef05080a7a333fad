import { createQueue } from '../async';
import { markedAddresses } from '../devices/marks';
import type { ScanEnd, ScanEvent } from './events';
import { isUnfinished, newScan, ScanRefusal } from './lifecycle';
import type { Scan, ScanRequest } from './scan';
import { ScanRun, type ScanServices } from './scanRun';

type AppState = 'active' | 'inactive' | 'background';

/** The scan's state machine. One scan runs at a time, and only `start` and `resume` set one running. */
export function createScanner(services: ScanServices) {
  const { store, network } = services;
  const listeners = new Set<(event: ScanEvent) => void>();
  const inTurn = createQueue();
  let run: ScanRun | null = null;
  let appState: AppState = 'active';

  function emit(event: ScanEvent) {
    if (event.type === 'ended' && event.scanId === run?.scanId) run = null;
    for (const listener of listeners) listener(event);
  }

  function followAppState() {
    if (appState === 'background') run?.interrupt('background');
    else if (appState === 'inactive') run?.sweep.hold();
    else run?.sweep.run();
  }

  /** The phone's address, if a scan may begin now. */
  async function clearance() {
    if (run) throw new ScanRefusal('busy');
    const { connected, address } = await network.status();
    if (!connected) throw new ScanRefusal('noNetwork');
    return address;
  }

  async function launch(scan: Scan, phoneAddress: string | null) {
    const hosts = await store.hosts(scan.id);
    const marked = markedAddresses(await store.marks(), scan);
    const changes = { status: 'running', interruptReason: null, lastRunAt: Date.now() } as const;
    await store.update(scan.id, changes);
    run = new ScanRun(scan, hosts, phoneAddress, services, emit);
    run.leaveOut(marked);
    emit({ type: 'running', scan: { ...scan, ...changes }, hosts });
    followAppState();
  }

  /** Ends the run at once, and again in turn, in case it was still being launched. */
  function halt(scanId: string, end: ScanEnd, otherwise?: () => Promise<void>) {
    const endRun = () => (run?.scanId === scanId ? run.end(end) : undefined);
    void endRun();
    return inTurn(async () => {
      await endRun();
      await otherwise?.();
    });
  }

  return {
    /** Resolves once the scan is under way. */
    start: (request: ScanRequest) =>
      inTurn(async () => {
        const phoneAddress = await clearance();
        const scan = await store.create(newScan(request, await store.marks(), phoneAddress));
        await launch(scan, phoneAddress);
        return scan;
      }),

    resume: (scanId: string) =>
      inTurn(async () => {
        const phoneAddress = await clearance();
        const scan = await store.find(scanId);
        if (!scan || !isUnfinished(scan)) throw new ScanRefusal('notResumable');
        await launch(scan, phoneAddress);
      }),

    pause: (scanId: string) => halt(scanId, { status: 'paused', interruptReason: null }),

    /** Ends a running, paused or interrupted scan for good. */
    stop(scanId: string) {
      const end: ScanEnd = { status: 'stopped', interruptReason: null };
      return halt(scanId, end, async () => {
        const scan = await store.find(scanId);
        if (!scan || !isUnfinished(scan)) return;
        await store.update(scanId, { ...end, finishedAt: scan.lastRunAt });
        emit({ type: 'ended', scanId, ...end });
      });
    },

    /** Holds while `inactive`, as under the iOS permission prompt, and interrupts on `background`. */
    setAppState(state: AppState) {
      appState = state;
      followAppState();
    },

    /** Applies "Never probe" marks that were set since the running scan began. */
    refreshMarks: () =>
      inTurn(async () => {
        const scan = run && (await store.find(run.scanId));
        if (!scan) return;
        const marked = markedAddresses(await store.marks(), scan);
        run?.leaveOut(marked);
      }),

    subscribe(listener: (event: ScanEvent) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
