import { networkInterfaces } from 'node:os';
import { isPrivateAddress } from '../../src/core/targets/addresses';
import type { NetworkStatus } from '../../src/services/network';

/** This computer's link, as a phone would describe its own. Node lists only interfaces that are up. */
export async function computerNetwork(): Promise<NetworkStatus> {
  const links = Object.values(networkInterfaces()).flatMap((addresses = []) =>
    addresses.filter(({ internal }) => !internal),
  );
  const own = links.find(({ family, address }) => family === 'IPv4' && isPrivateAddress(address));
  return { connected: links.length > 0, kind: 'other', address: own?.address ?? null };
}
