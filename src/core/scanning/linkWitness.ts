import type { ProbeReply } from '../../services/prober';
import type { Alarm } from './alarm';
import type { ProbePool } from './probePool';

const ASK_AFTER_MS = 1000;
const DOUBT_AFTER_MS = 2000;
const GIVE_UP_AFTER_MS = 15_000;
const ASK_GAP_MS = 250;
/** Short enough for three questions before the link is doubted. */
const SHORTEST_WAIT_MS = 450;
/** With no witness, silence waits this long for the system to report a lost link. */
const UNWITNESSED_WAIT_MS = 3000;

/** Tells empty addresses from a radio shadow, by asking closed ports whether the link still carries answers. */
export class LinkWitness {
  /** One closed port per host, in the order of their turns. */
  private readonly ports: Map<string, number>;
  private lastAnswerAt = performance.now();
  private firstAskedAt: number | null = null;
  private lastAskedAt = -Infinity;
  private awaitedUntil = 0;
  private waitMs = SHORTEST_WAIT_MS;

  constructor(
    known: Iterable<readonly [ip: string, port: number]>,
    private readonly pool: ProbePool,
    private readonly alarm: Alarm,
    private readonly timeoutMs: number,
  ) {
    this.ports = new Map(known);
  }

  /** When the link last carried an answer. A link that nothing can witness is taken on trust. */
  get heardAt() {
    return this.ports.size > 0 ? this.lastAnswerAt : Infinity;
  }

  get inDoubt() {
    return this.unansweredFor(DOUBT_AFTER_MS, this.waitMs);
  }

  get lost() {
    return this.unansweredFor(GIVE_UP_AFTER_MS, GIVE_UP_AFTER_MS - ASK_AFTER_MS);
  }

  hear(ip: string, port: number, { outcome, elapsedMs }: ProbeReply) {
    if (outcome !== 'open' && outcome !== 'closed') return;
    this.lastAnswerAt = performance.now();
    this.firstAskedAt = null;
    if (outcome === 'open' && this.ports.get(ip) === port) this.dismiss(ip);
    if (outcome === 'closed' && elapsedMs <= this.timeoutMs) {
      this.ports.set(ip, port);
      this.waitMs = Math.max(this.waitMs, 2 * elapsedMs);
    }
  }

  dismiss(ip: string) {
    this.ports.delete(ip);
    if (this.ports.size === 0) this.firstAskedAt = null;
  }

  /** Forgets an open question, when the sweep stops listening for a while. */
  rest() {
    this.firstAskedAt = null;
  }

  /** Whether silence that ended at this moment can be believed. */
  vouchesFor(moment: number): boolean {
    return this.ports.size > 0
      ? this.lastAnswerAt > moment
      : this.alarm.reached(moment + UNWITNESSED_WAIT_MS);
  }

  /** Probes the next witness if it is time to, or at once when nothing else is left to wait for. */
  ask(atOnce: boolean, overlapMs: (ip: string) => number | null, onReply: () => void) {
    if (this.ports.size === 0) return;
    const due = Math.max(
      this.awaitedUntil,
      this.lastAskedAt + ASK_GAP_MS,
      atOnce ? 0 : this.lastAnswerAt + ASK_AFTER_MS,
    );
    if (!this.alarm.reached(due) || !this.pool.hasCapacity()) return;
    const witness = [...this.ports].find(([ip]) => this.pool.isReady(ip, overlapMs(ip)));
    if (!witness) return;

    const [ip, port] = witness;
    const waitMs = Math.ceil(this.inDoubt ? Math.max(this.waitMs, this.timeoutMs) : this.waitMs);
    this.ports.delete(ip);
    this.ports.set(ip, port);
    this.lastAskedAt = performance.now();
    this.firstAskedAt ??= this.lastAskedAt;
    this.awaitedUntil = this.lastAskedAt + waitMs;
    this.pool.send({ ip, port, waitMs }, (reply) => {
      if (reply.outcome !== 'timeout') this.awaitedUntil = 0;
      this.hear(ip, port, reply);
      onReply();
    });
  }

  private unansweredFor(sinceAnswerMs: number, sinceAskedMs: number) {
    if (this.firstAskedAt === null) return false;
    return this.alarm.reached(Math.max(this.lastAnswerAt + sinceAnswerMs, this.firstAskedAt + sinceAskedMs));
  }
}
