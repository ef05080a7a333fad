import ipaddr from 'ipaddr.js';
import type { Target } from './target';

const PRIVATE_IPV4 = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '169.254.0.0/16'].map((block) =>
  ipaddr.IPv4.parseCIDR(block),
);

export const isIpv6 = (ip: string) => ip.includes(':');

export const toNumber = (ip: string) => ip.split('.').reduce((sum, part) => sum * 256 + Number(part), 0);

export const fromNumber = (value: number) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255).join('.');

/**
 * Whether a socket may be opened to this text. Only canonical IPv4 passes, because a system reads
 * `010.0.0.1` as 8.0.0.1.
 */
export function isPrivateAddress(ip: string): boolean {
  if (ipaddr.IPv4.isValidFourPartDecimal(ip)) {
    const address = ipaddr.IPv4.parse(ip);
    return PRIVATE_IPV4.some((block) => address.match(block));
  }
  if (!ipaddr.IPv6.isValid(ip)) return false;
  const address = ipaddr.IPv6.parse(ip);
  return address.range() === 'uniqueLocal' || (address.range() === 'linkLocal' && Boolean(address.zoneId));
}

/** Every address of a target, in ascending order. */
export function listAddresses({ first, totalHosts }: Target): string[] {
  if (isIpv6(first)) return [first];
  const start = toNumber(first);
  return Array.from({ length: totalHosts }, (_, index) => fromNumber(start + index));
}

/** Numeric order, IPv4 before IPv6. */
export function compareAddresses(a: string, b: string): number {
  if (!isIpv6(a) && !isIpv6(b)) return toNumber(a) - toNumber(b);
  return Number(isIpv6(a)) - Number(isIpv6(b)) || a.localeCompare(b);
}

/** Sorts the items of one scan, which has either IPv4 addresses or one IPv6 address. Parses each `ip` once. */
export function sortByAddress<Item extends { ip: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: toNumber(item.ip) }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ item }) => item);
}

/** Addresses in order, with neighbours joined into ranges such as `10.0.0.5–10.0.0.9`. */
export function condenseAddresses(addresses: readonly string[]): string[] {
  const runs: { first: string; last: string }[] = [];
  for (const ip of [...addresses].sort(compareAddresses)) {
    const run = runs[runs.length - 1];
    if (run && toNumber(ip) === toNumber(run.last) + 1) run.last = ip;
    else runs.push({ first: ip, last: ip });
  }
  return runs.map(({ first, last }) => (first === last ? first : `${first}–${last}`));
}
