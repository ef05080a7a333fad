import { TEXT_LIMITS } from '../limits';
import { isPrivateAddress } from './addresses';
import { readSpan, tidy, type Span } from './span';
import type { TargetProblem } from './target';

type AddressListReading = { ok: true; spans: Span[] } | { ok: false; problem: TargetProblem; item: string };

/** Commas part the items, except in an item without dots, where they stand for the dots. */
const splitItems = (text: string) =>
  text
    .replace(/(\d) (?=255[.,])/g, '$1/')
    .split(/[\s;、]+/)
    .flatMap((word) =>
      word.includes('.') || word.includes(':') ? word.split(',') : word.replace(/^,+|,+$/g, ''),
    )
    .filter(Boolean);

/**
 * Reads a list of addresses, ranges and blocks to leave out. A public item is refused: it can only be a
 * slip, and the device that was meant would be probed.
 */
export function parseAddressList(typed: string): AddressListReading {
  if (typed.length > TEXT_LIMITS.addressList)
    return { ok: false, problem: 'tooLong', item: `${typed.slice(0, 15)}…` };
  const spans: Span[] = [];
  for (const item of splitItems(tidy(typed))) {
    const span = readSpan(item);
    if (typeof span === 'string') return { ok: false, problem: span, item };
    if (!isPrivateAddress(span.first)) return { ok: false, problem: 'public', item };
    spans.push(span);
  }
  return { ok: true, spans };
}
