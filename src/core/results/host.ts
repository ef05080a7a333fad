import type { ResolvedName } from '../../services/nameResolver';

export type PortState = 'open' | 'closed' | 'timeout';

export interface PortResult {
  port: number;
  state: PortState;
  latencyMs: number | null;
}

/** What a scan found at one address, active or not. A checked port in neither list timed out. */
export interface HostResult {
  ip: string;
  active: boolean;
  name: string | null;
  nameSource: ResolvedName['source'] | 'none';
  /** Why silence here proves nothing: the device answered after the timeout, or the address had no route. */
  caveat: 'tooSlow' | 'noRoute' | null;
  openPorts: number[];
  closedPorts: number[];
}

/** The rows that storage writes for one address. */
export interface HostWithPorts {
  host: HostResult;
  ports: PortResult[];
}

export function portState({ openPorts, closedPorts }: HostResult, port: number): PortState {
  if (openPorts.includes(port)) return 'open';
  return closedPorts.includes(port) ? 'closed' : 'timeout';
}

export const addressesWith = (caveat: HostResult['caveat'], hosts: readonly HostResult[]) =>
  hosts.filter((host) => host.caveat === caveat).map(({ ip }) => ip);

export const countChecked = (hosts: readonly HostResult[]) =>
  hosts.length - addressesWith('noRoute', hosts).length;
