import { markedAddresses, type Mark } from '../devices/marks';
import type { ScanRequest } from '../scanning/scan';
import { listAddresses } from './addresses';
import { parseAddressList } from './addressList';
import { Unreadable, type Target } from './target';

/** The target's addresses that must get no packet, by the user's list or by a "Never probe" mark. */
export function leftOutAddresses(
  target: Target,
  request: Pick<ScanRequest, 'projectId' | 'excludeInput' | 'includedMarks'>,
  marks: readonly Mark[],
): string[] {
  const list = parseAddressList(request.excludeInput);
  if (!list.ok) throw new Unreadable(list.problem);
  const marked = markedAddresses(marks, request);
  return listAddresses(target).filter((ip) => marked.has(ip) || list.spans.some((span) => span.covers(ip)));
}
