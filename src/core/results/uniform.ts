import type { ScanRecord } from './hostRows';

const FEWEST_ADDRESSES = 8;
const MIN_UNIFORM_RATIO = 0.9;

/**
 * The addresses that a firewall or proxy is probably answering for: none, unless nearly every checked
 * address of a range gave the same answers.
 */
export function uniformAddresses({ scan, hosts }: Pick<ScanRecord, 'scan' | 'hosts'>): Set<string> {
  const checked = hosts.filter((host) => host.caveat !== 'noRoute' && host.ip !== scan.phoneAddress);
  // Active hosts are stored sooner than silent ones, so the start of a scan proves nothing.
  if (checked.length < Math.max(FEWEST_ADDRESSES, Math.min(scan.totalHosts / 2, 64))) return new Set();

  const minGroupSize = Math.floor(checked.length * MIN_UNIFORM_RATIO);
  const groupsBySignature = new Map<string, string[]>();
  for (const host of checked) {
    if (!host.active) continue;
    const signature = `${host.openPorts.join()}/${host.closedPorts.join()}`;
    const group = groupsBySignature.get(signature) ?? [];
    group.push(host.ip);
    groupsBySignature.set(signature, group);
  }
  return new Set([...groupsBySignature.values()].find((group) => group.length >= minGroupSize));
}
