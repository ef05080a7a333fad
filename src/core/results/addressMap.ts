import { listAddresses } from '../targets/addresses';
import { requireTarget } from '../targets/parseTarget';
import type { HostResult } from './host';

export const CELL_STATES = ['open', 'closed', 'silent', 'tooSlow', 'leftOut', 'unchecked'] as const;
export type CellState = (typeof CELL_STATES)[number];

export interface Cell {
  ip: string;
  state: CellState;
}

function stateOf({ active, openPorts, caveat }: HostResult): CellState {
  if (active) return openPorts.length > 0 ? 'open' : 'closed';
  return caveat === 'noRoute' ? 'unchecked' : (caveat ?? 'silent');
}

/** One cell for each address of the target, in order. */
export function mapCells(
  targetInput: string,
  leftOut: readonly string[],
  hosts: readonly HostResult[],
): Cell[] {
  const states = new Map<string, CellState>(leftOut.map((ip) => [ip, 'leftOut']));
  for (const host of hosts) states.set(host.ip, stateOf(host));
  return listAddresses(requireTarget(targetInput)).map((ip) => ({
    ip,
    state: states.get(ip) ?? 'unchecked',
  }));
}
