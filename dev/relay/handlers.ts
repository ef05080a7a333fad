import { createTcpProber } from '../../src/core/scanning/tcpProber';
import { isPrivateAddress } from '../../src/core/targets/addresses';
import { computerNetwork } from '../node/network';
import { printPdf } from '../node/printPdf';
import { reverseDns } from '../node/reverseDns';
import { nodeSockets } from '../node/sockets';
import type { Conditions } from '../plant/conditions';
import { demoNetwork, startDemoPlant } from '../plant/plant';
import { fixedNames } from '../standIns/fixedNames';
import type { Method, RelayCalls, RelayMode } from './protocol';

export type Handlers = {
  [Name in Method]: (argument: RelayCalls[Name][0], signal: AbortSignal) => Promise<RelayCalls[Name][1]>;
};

/** Returns a maker of handlers. Each page gets its own, and so its own conditions in the demo plant. */
export async function prepareHandlers(mode: RelayMode): Promise<() => Handlers> {
  const world =
    mode === 'lan'
      ? { sockets: () => nodeSockets, network: computerNetwork, names: reverseDns }
      : { sockets: await startDemoPlant(), network: demoNetwork, names: fixedNames };

  return () => {
    let conditions: Conditions = {};
    const { probe, maxPendingSockets } = createTcpProber(world.sockets(() => conditions));
    return {
      probe,
      hello: async () => ({ mode, maxPendingSockets }),
      async setConditions(next) {
        conditions = next;
        return null;
      },
      network: async () => world.network(conditions),
      lookup: async (ip) => (isPrivateAddress(ip) ? world.names.lookup(ip) : null),
      print: async (job) => (await printPdf(job)).toString('base64'),
    };
  };
}
