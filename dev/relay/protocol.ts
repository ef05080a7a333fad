import type { PrintJob } from '../../src/services/documents';
import type { ResolvedName } from '../../src/services/nameResolver';
import type { NetworkStatus } from '../../src/services/network';
import type { ProbeReply, ProbeRequest } from '../../src/services/prober';
import type { Conditions } from '../plant/conditions';

export type RelayMode = 'demo' | 'lan';

/** What the page can ask of the relay: each call's argument and result. */
export interface RelayCalls {
  hello: [null, { mode: RelayMode; maxPendingSockets: number }];
  setConditions: [Conditions, null];
  probe: [ProbeRequest, ProbeReply];
  network: [null, NetworkStatus];
  lookup: [string, ResolvedName | null];
  /** The PDF as base64. */
  print: [PrintJob, string];
}

export type Method = keyof RelayCalls;
export type Call<Name extends Method = Method> = { id: number; method: Name; argument: RelayCalls[Name][0] };
export type PageMessage = Call | { abort: number };
export type RelayMessage = { id: number } & ({ result: unknown } | { error: string });

export const relayPort = (pagePort: number) => pagePort + 1;
