/**
 * A Prober that plays a scripted plant on the test's clock, and audits what is sent to it.
 * A device is `{ open, others: 'closed' | 'drop' | 'reject', delayMs, arpMs, losesFirst }`.
 */
export function scriptedProber(devices, { emptyAfterMs = 3070, maxPendingSockets = 64 } = {}) {
  const sent = [];
  const pending = new Set();
  const firstContact = new Map();

  function fate({ ip, port }, now) {
    const device = devices[ip];
    if (!device) return { outcome: 'unreachable', elapsedMs: emptyAfterMs };
    if (!firstContact.has(ip)) firstContact.set(ip, now);
    const { open = [], others = 'closed', delayMs = 2, arpMs = 0, losesFirst = [] } = device;
    const lost = losesFirst.includes(port) && !sent.some((probe) => probe.ip === ip && probe.port === port);
    const elapsedMs = Math.max(0, firstContact.get(ip) + arpMs - now) + delayMs + (lost ? 1000 : 0);
    if (open.includes(port)) return { outcome: 'open', elapsedMs };
    if (others === 'drop') return { outcome: 'timeout', elapsedMs: Infinity };
    return { outcome: others === 'reject' ? 'unreachable' : 'closed', elapsedMs };
  }

  const prober = {
    maxPendingSockets,
    sent,
    pending,
    /** May return a reply to give in place of the plant's. */
    interfere: () => undefined,
    probe: (request, signal) =>
      new Promise((resolve) => {
        const at = performance.now();
        const wanted = prober.interfere(request) || fate(request, at);
        const reply =
          wanted.elapsedMs <= request.waitMs ? wanted : { outcome: 'timeout', elapsedMs: request.waitMs };
        const probe = { ...request, at, alongside: [...pending], outcome: null, endedAt: Infinity };
        sent.push(probe);
        pending.add(probe);
        const settle = (result) => {
          if (!pending.delete(probe)) return;
          clearTimeout(timer);
          Object.assign(probe, { outcome: result.outcome, endedAt: performance.now() });
          resolve(result);
        };
        const timer = setTimeout(() => settle(reply), reply.elapsedMs);
        signal.addEventListener('abort', () => settle({ outcome: 'timeout', elapsedMs: 0 }));
      }),
  };
  return prober;
}
