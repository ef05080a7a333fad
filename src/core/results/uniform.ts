import type { ScanRecord } from './hostRows';

const FEWEST_ADDRESSES = 8;
const NEARLY_ALL = 0.9;

/**
 * The addresses that a firewall or proxy is probably answering for: none, unless nearly every checked
 * address of a range gave the same answers.
 */
export function uniformAddresses({ scan, hosts }: Pick<ScanRecord, 'scan' | 'hosts'>): Set<string> {
  const checked = hosts.filter((host) => host.caveat !== 'noRoute' && host.ip !== scan.phoneAddress);
  // Active hosts are stored sooner than silent ones, so the start of a scan proves nothing.
  if (checked.length < Math.max(FEWEST_ADDRESSES, Math.min(scan.totalHosts / 2, 64))) return new Set();

  const byAnswers = new Map<string, string[]>();
  for (const host of checked) {
    if (!host.active) continue;
    const answers = `${host.openPorts.join()}/${host.closedPorts.join()}`;
    const group = byAnswers.get(answers) ?? [];
    group.push(host.ip);
    byAnswers.set(answers, group);
  }
  const needed = Math.floor(checked.length * NEARLY_ALL);
  return new Set([...byAnswers.values()].find((group) => group.length >= needed));
}
