import type { ResolvedName } from '../../services/nameResolver';
import type { HostResult, PortResult, PortState } from '../results/host';

/** The outcome of checking one address, before it is named and stored. */
export interface Finding {
  ip: string;
  caveat: HostResult['caveat'];
  ports: PortResult[];
}

export const isActive = ({ ports }: Finding) => ports.some(({ state }) => state !== 'timeout');

export function hostResult(finding: Finding, found: ResolvedName | null): HostResult {
  const { ip, caveat, ports } = finding;
  const inState = (wanted: PortState) =>
    ports.filter(({ state }) => state === wanted).map(({ port }) => port);
  return {
    ip,
    active: isActive(finding),
    name: found?.name || null,
    nameSource: found?.name ? found.source : 'none',
    caveat,
    openPorts: inState('open'),
    closedPorts: inState('closed'),
  };
}
