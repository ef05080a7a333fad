import type { Prober } from '../../services/prober';
import { AddressCheck } from './addressCheck';
import { Alarm } from './alarm';
import { EmptyReports } from './emptyReports';
import type { ProbeTimes } from './estimates';
import type { Finding } from './finding';
import { LinkWitness } from './linkWitness';
import { addressGapMs, DEVICE_GAP_MS, LINGER_MS, type Limits } from './pacing';
import { PermissionWatch } from './permissionWatch';
import { ProbePool } from './probePool';
import type { InterruptReason } from './scan';
import { Worklist } from './worklist';

/** A link that drops out this often with no silence confirmed in between will never let the scan finish. */
const MOST_FRUITLESS_OUTAGES = 5;

interface SweepJob {
  addresses: string[];
  ports: readonly number[];
  limits: Limits;
  /** The phone answers itself without the link, so its answers prove nothing about it. */
  phoneAddress: string | null;
  /** Closed ports that an earlier run of the scan found. */
  witnesses: (readonly [ip: string, port: number])[];
  times: ProbeTimes;
  probe: Prober['probe'];
  onFinding(finding: Finding): void;
  onFault(reason: InterruptReason): void;
  /** Every address is checked. `unwitnessed` is the last silence, which holds only if the link is still up. */
  onDone(unwitnessed: Finding[]): void;
}

/** Decides which probe goes out when, from the start or resumption of a scan until it ends or is halted. */
export class Sweep {
  currentIp: string | null = null;

  private readonly alarm = new Alarm(() => this.advance());
  private readonly reports = new EmptyReports();
  private readonly permission = new PermissionWatch();
  private readonly work: Worklist;
  private readonly pool: ProbePool;
  private readonly witness: LinkWitness;
  /** One gap from now, since another run may just have probed the same device. */
  private readonly startsAt = performance.now() + DEVICE_GAP_MS;
  private newest: { check: AddressCheck; at: number } | null = null;
  private state: 'held' | 'running' | 'ended' = 'held';
  private fruitlessOutages = 0;

  constructor(private readonly job: SweepJob) {
    this.work = new Worklist(job.addresses);
    this.pool = new ProbePool(job.probe, job.limits, this.alarm, () => job.onFault('proberFailed'));
    this.witness = new LinkWitness(job.witnesses, this.pool, this.alarm, job.limits.timeoutMs);
  }

  get etaMs() {
    return this.job.times.etaMs(this.work.remaining(this.job.ports.length), this.job.limits);
  }

  run() {
    if (this.state === 'held') this.state = 'running';
    this.advance();
  }

  /** Sends nothing until `run`, which checks the addresses that were under way again. */
  hold() {
    if (this.state === 'running') this.state = 'held';
    this.work.requeue(this.work.begun);
    this.pool.abort();
    this.witness.rest();
  }

  end() {
    this.state = 'ended';
    this.pool.abort();
    this.alarm.cancel();
  }

  /** Sends nothing more to these addresses. Returns those that will now have no finding. */
  leaveOut(addresses: ReadonlySet<string>): string[] {
    for (const ip of addresses) {
      this.pool.abort(ip);
      this.witness.dismiss(ip);
    }
    this.alarm.wakeIn(DEVICE_GAP_MS);
    return this.work.remove(addresses);
  }

  private advance() {
    if (this.state !== 'running' || !this.alarm.reached(this.startsAt)) return;
    this.collectFindings();
    const fault = this.checkLink();
    if (fault) return this.job.onFault(fault);

    const { work, witness } = this;
    if (!work.needsProbes && (work.unconfirmed.size === 0 || witness.heardAt === Infinity)) {
      this.end();
      return this.job.onDone([...work.unconfirmed.values()].map(({ finding }) => finding));
    }
    if (!this.alarm.reached(this.permission.retryAt)) return;
    // Without the permission no witness can answer, and that is no fault of the link.
    if (this.permission.inDoubt) witness.rest();
    else
      witness.ask(
        !work.needsProbes,
        (ip) => work.underWay.get(ip)?.overlapMs ?? null,
        () => this.advance(),
      );
    if (!witness.inDoubt) this.sendProbes();
  }

  private collectFindings() {
    const { underWay, unconfirmed } = this.work;
    const checks = [...underWay.values()];
    const reportsAreIn =
      checks.every((check) => check.replies > 0) ||
      (this.reports.enough && this.alarm.reached(this.startsAt + LINGER_MS));
    for (const check of checks) {
      if (reportsAreIn) this.job.times.add(0, check.judgeReport());
      if (!check.finished) continue;
      underWay.delete(check.ip);
      const finding = check.finding();
      if (finding.ports.every(({ state }) => state !== 'timeout')) this.job.onFinding(finding);
      else unconfirmed.set(check.ip, { finding, endedAt: performance.now() });
    }
    for (const [ip, { finding, endedAt }] of unconfirmed) {
      if (this.permission.inDoubt || !this.witness.vouchesFor(endedAt)) break;
      unconfirmed.delete(ip);
      this.fruitlessOutages = 0;
      this.job.onFinding(finding);
    }
  }

  /** Discards what a lost link or a missing permission may have spoilt. Returns a fault that ends the sweep. */
  private checkLink(): InterruptReason | null {
    if (this.pool.isStuck()) return 'proberFailed';
    const permission = this.permission.verdict(this.work.unconfirmed.size, this.work.needsProbes);
    if (permission === 'denied') return 'permissionDenied';
    if (permission === 'lookAgain') this.redo(this.work.begun);
    if (this.witness.inDoubt && this.work.begun.length > 0) {
      this.redo(this.work.begun);
      this.fruitlessOutages += 1;
    }
    return this.witness.lost || this.fruitlessOutages > MOST_FRUITLESS_OUTAGES ? 'linkSilent' : null;
  }

  private redo(addresses: readonly string[]) {
    for (const ip of addresses) this.pool.abort(ip);
    this.work.requeue(addresses);
  }

  /**
   * Devices that answer go first, since they hold a slot only for a moment. A few that drop probes may wait
   * behind new addresses, to use the slots that are idle while the last addresses linger.
   */
  private sendProbes() {
    const checks = [...this.work.underWay.values()];
    const dropping = checks.filter((check) => check.drops);
    const deferred = dropping.splice(-Math.ceil(this.job.limits.concurrency / 4));
    for (const check of [...checks.filter(({ drops }) => !drops), ...dropping]) this.probeNextPort(check);
    this.beginNextAddress();
    for (const check of deferred) this.probeNextPort(check);
  }

  private beginNextAddress() {
    const { limits, ports } = this.job;
    const { newest } = this;
    if (newest && !this.alarm.reached(newest.at + addressGapMs(limits, newest.check.replies === 0))) return;
    const ip = this.pool.hasCapacity() ? this.work.waiting.shift() : undefined;
    if (ip === undefined) return;
    const check = new AddressCheck(ip, ports, limits.timeoutMs, this.reports);
    this.work.underWay.set(ip, check);
    this.newest = { check, at: performance.now() };
    this.currentIp = ip;
    this.probeNextPort(check);
    this.alarm.wakeIn(addressGapMs(limits, true));
  }

  private probeNextPort(check: AddressCheck) {
    const { ip } = check;
    const port =
      this.pool.isReady(ip, check.overlapMs) &&
      this.pool.hasCapacity() &&
      check.nextPort(this.witness.heardAt);
    if (!port) return;
    if (this.work.waiting.length === 0) this.currentIp = ip;
    const waitMs = check.begin(port);
    this.pool.send({ ip, port: port.port, waitMs }, (reply) => {
      check.record(port, waitMs, reply);
      if (reply.outcome !== 'outOfSockets')
        this.job.times.add(Math.min(reply.elapsedMs, this.job.limits.timeoutMs));
      if (ip !== this.job.phoneAddress) {
        this.witness.hear(ip, port.port, reply);
        this.redo(this.permission.hear(ip, reply));
      }
      this.advance();
    });
  }
}
