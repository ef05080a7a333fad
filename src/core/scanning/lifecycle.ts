import type { Mark } from '../devices/marks';
import { leftOutAddresses } from '../targets/leftOut';
import { requireTarget } from '../targets/parseTarget';
import type { Scan, ScanRequest } from './scan';

const ASK_AFTER_MS = 15 * 60_000;

/** Why a scan didn't start or resume. */
export class ScanRefusal extends Error {
  constructor(readonly code: 'busy' | 'noNetwork' | 'noAddresses' | 'noPorts' | 'notResumable') {
    super(code);
  }
}

export const isUnfinished = ({ status }: Pick<Scan, 'status'>) =>
  status !== 'completed' && status !== 'stopped';

export const percentDone = ({ probedHosts, totalHosts }: Pick<Scan, 'probedHosts' | 'totalHosts'>) =>
  totalHosts === 0 ? 100 : Math.floor((100 * probedHosts) / totalHosts);

/** Many machines use the same addresses. This is why Resume might join two of them, if it might. */
export function resumeDoubt(
  scan: Pick<Scan, 'phoneAddress' | 'lastRunAt'>,
  phoneAddress: string | null,
  now: number,
) {
  if (phoneAddress !== scan.phoneAddress) return 'addressChanged';
  return Math.abs(now - scan.lastRunAt) >= ASK_AFTER_MS ? 'timePassed' : null;
}

export function newScan(
  request: ScanRequest,
  marks: readonly Mark[],
  phoneAddress: string | null,
): Omit<Scan, 'id'> {
  const target = requireTarget(request.targetInput);
  const leftOut = leftOutAddresses(target, request, marks);
  if (leftOut.length === target.totalHosts) throw new ScanRefusal('noAddresses');
  if (request.portsSnapshot.length === 0) throw new ScanRefusal('noPorts');
  const now = Date.now();
  return {
    ...request,
    targetInput: target.input,
    targetKind: target.kind,
    status: 'running',
    interruptReason: null,
    pinned: false,
    archived: false,
    leftOut,
    phoneAddress,
    totalHosts: target.totalHosts - leftOut.length,
    probedHosts: 0,
    activeHosts: 0,
    nextIndex: 0,
    avgProbeMs: 0,
    startedAt: now,
    lastRunAt: now,
    finishedAt: null,
  };
}
