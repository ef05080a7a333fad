import type { Prober, ProbeReply, ProbeRequest } from '../../services/prober';
import type { Alarm } from './alarm';
import { DEVICE_GAP_MS, type Limits } from './pacing';

const BACK_OFF_MS = 250;
const GIVE_UP_ON_SOCKETS_MS = 15_000;
/** A prober that is this late with any reply is broken. */
const OVERDUE_MS = 5000;

interface Flight extends ProbeRequest {
  sentAt: number;
  controller: AbortController;
}

/** The probes in flight, and the limits on them: slots, sockets and the gap between probes to one device. */
export class ProbePool {
  private readonly flights = new Set<Flight>();
  private readonly lastContact = new Map<string, number>();
  private backOffUntil = 0;
  private starvedSince: number | null = null;

  constructor(
    private readonly probe: Prober['probe'],
    private readonly limits: Limits,
    private readonly alarm: Alarm,
    private readonly onBroken: () => void,
  ) {}

  /** A probe holds a slot until its timeout, and a socket until its reply. */
  hasCapacity(): boolean {
    const { timeoutMs, concurrency, maxPendingSockets } = this.limits;
    if (this.flights.size >= maxPendingSockets || !this.alarm.reached(this.backOffUntil)) return false;
    if (this.flights.size < concurrency) return true;
    const probesWithinTimeout = [...this.flights].filter(
      ({ sentAt }) => !this.alarm.reached(sentAt + timeoutMs),
    );
    return probesWithinTimeout.length < concurrency;
  }

  /** `overlapMs` is the gap at which this device's probes may overlap, or null if they may not. */
  isReady(ip: string, overlapMs: number | null): boolean {
    const gap = [...this.flights].some((flight) => flight.ip === ip) ? overlapMs : DEVICE_GAP_MS;
    return gap !== null && this.alarm.reached((this.lastContact.get(ip) ?? -Infinity) + gap);
  }

  isStuck = () =>
    [...this.flights].some(({ sentAt, waitMs }) => this.alarm.reached(sentAt + waitMs + OVERDUE_MS));

  send(request: ProbeRequest, onReply: (reply: ProbeReply) => void) {
    const flight = { ...request, sentAt: performance.now(), controller: new AbortController() };
    this.flights.add(flight);
    this.lastContact.set(request.ip, flight.sentAt);
    this.alarm.wakeIn(DEVICE_GAP_MS);
    this.probe(request, flight.controller.signal)
      .then((reply) => {
        if (!this.flights.delete(flight)) return;
        const now = performance.now();
        // The SYN may have waited for ARP, so the gap runs from the device's reply.
        if (reply.outcome !== 'timeout') this.lastContact.set(request.ip, now);
        if (reply.outcome === 'outOfSockets') {
          this.backOffUntil = now + BACK_OFF_MS;
          this.starvedSince ??= now;
          if (now - this.starvedSince > GIVE_UP_ON_SOCKETS_MS) return this.onBroken();
        } else {
          this.starvedSince = null;
        }
        onReply(reply);
      })
      .catch(this.onBroken);
  }

  /** Closes the pending sockets of one address, or all. Their replies are never heard. */
  abort(ip?: string) {
    for (const flight of this.flights) {
      if (ip !== undefined && flight.ip !== ip) continue;
      this.flights.delete(flight);
      flight.controller.abort();
    }
  }
}
