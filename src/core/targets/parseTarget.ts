import { TEXT_LIMITS } from '../limits';
import { isPrivateAddress } from './addresses';
import { readSpan, tidy } from './span';
import { MAX_HOSTS, Unreadable, type Target, type TargetReading } from './target';

/** Reads a target as a person typed it. */
export function parseTarget(typed: string): TargetReading {
  if (typed.trim().length > TEXT_LIMITS.target) return { ok: false, problem: 'tooLong' };
  const span = readSpan(tidy(typed));
  if (typeof span === 'string') return { ok: false, problem: span };
  const { kind, input, totalHosts, first, last } = span;
  // Private blocks lie further apart than the largest scan, so the two ends speak for all between.
  if (!isPrivateAddress(first) || !isPrivateAddress(last)) return { ok: false, problem: 'public' };
  if (totalHosts > MAX_HOSTS) return { ok: false, problem: 'tooMany' };
  return { ok: true, target: { kind, input, totalHosts, first, last } };
}

/** Reads a target that was checked before, such as a stored one. */
export function requireTarget(input: string): Target {
  const reading = parseTarget(input);
  if (!reading.ok) throw new Unreadable(reading.problem);
  return reading.target;
}

/** The /24 around an address, or null when that may not be checked. */
export function networkAround(address: string): string | null {
  const reading = parseTarget(`${address}/24`);
  return reading.ok ? reading.target.input : null;
}
