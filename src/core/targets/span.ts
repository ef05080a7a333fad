import ipaddr from 'ipaddr.js';
import { fromNumber, toNumber } from './addresses';
import { Unreadable, type Target, type TargetProblem } from './target';

/** An address, range or block of any size, private or not. */
export interface Span extends Target {
  /** Also true for a block's network and broadcast address. */
  covers(ip: string): boolean;
}

/** Undoes what keyboards, word processors and copying do to an address. */
export const tidy = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .replace(/["'“”„‘’]/g, '')
    .replace(/。/g, '.')
    .replace(/[\u2010-\u2015\u2212~]|\s(?:to|bis)\s/gi, '-')
    .replace(/[^\S\r\n]+/g, ' ')
    .replace(/((?:\d+\.){3}\d+)\.(?=\s)/g, '$1')
    .replace(/ ?([-/.%]) ?/g, '$1')
    .trim();

/** Zero-padded numbers are decimal, as control panels show them. Address libraries read them as octal. */
function readIpv4(text: string): number {
  const parts = text.split('.');
  if (parts.some((part) => /^0x/i.test(part))) throw new Unreadable('notDecimal');
  if (parts.length > 4 || parts.some((part) => /\D/.test(part))) throw new Unreadable('malformed');
  if (parts.length < 4 || parts.includes('')) throw new Unreadable('incomplete');
  if (parts.some((part) => Number(part) > 255)) throw new Unreadable('over255');
  return toNumber(text);
}

function readPrefix(text: string): number {
  if (text.includes('.')) {
    const prefix = ipaddr.IPv4.parse(fromNumber(readIpv4(text))).prefixLengthFromSubnetMask();
    if (prefix === null) throw new Unreadable('maskGaps');
    return prefix;
  }
  if (!/^\d+$/.test(text) || Number(text) > 32) throw new Unreadable('badPrefix');
  return Number(text);
}

function ipv4Span(kind: Target['kind'], input: string, low: number, high: number, skipEnds = 0): Span {
  return {
    kind,
    input,
    totalHosts: high - low + 1 - 2 * skipEnds,
    first: fromNumber(low + skipEnds),
    last: fromNumber(high - skipEnds),
    covers(ip) {
      const value = toNumber(ip);
      return value >= low && value <= high;
    },
  };
}

function block(address: number, prefix: number): Span {
  const size = 2 ** (32 - prefix);
  const low = address - (address % size);
  return ipv4Span('ipv4Cidr', `${fromNumber(low)}/${prefix}`, low, low + size - 1, prefix < 31 ? 1 : 0);
}

/** The end may give only the numbers that differ, as in `192.168.1.10-20`. */
function range(from: string, to: string): Span {
  const low = readIpv4(from);
  const tail = to.split('.');
  // 192.168.1.10-192.168.1 is an end not yet typed out, not 192.192.168.1.
  if (tail.length === 3) throw new Unreadable('incomplete');
  const high = readIpv4([...from.split('.').slice(0, -tail.length), ...tail].join('.'));
  if (high < low) throw new Unreadable('backwards');
  return ipv4Span('ipv4Range', `${fromNumber(low)}-${fromNumber(high)}`, low, high);
}

function readIpv4Span(typed: string): Span {
  const text = typed.replace(/[.,;]$/, '').replace(/ (?=255[.,])/, '/');
  if (/^(\d+\.){3}[^ ,;]+[\s,;]+\d/.test(text) || /^(\d+,){3}\d+[\s;]+\d/.test(text)) {
    throw new Unreadable('several');
  }
  if (/^[\d.]+:\d*$/.test(text)) throw new Unreadable('hasPort');
  if (/^\p{L}/u.test(text)) throw new Unreadable('name');

  // A comma is the decimal key of many keypads.
  const dotted = text.replace(/ ?, ?/g, '.').replace(/\.x+(?=\.|$)/gi, '.*');
  if (dotted.includes('*')) {
    if (!/^[\d.]+(\.\*)+(\/.*)?$/.test(dotted)) throw new Unreadable('wildcard');
    const prefix = dotted.includes('/') ? '' : `/${40 - 8 * dotted.split('*').length}`;
    return readIpv4Span(dotted.replace(/\*/g, '0') + prefix);
  }
  const [, start = '', mark, rest = ''] = /^([^/-]*)([/-])?([^]*)$/.exec(dotted) ?? [];
  if (mark === '/') return block(readIpv4(start), readPrefix(rest));
  if (mark === '-') return range(start, rest);
  const address = readIpv4(start);
  return ipv4Span('ipv4Single', fromNumber(address), address, address);
}

function readIpv6Span(typed: string): Span {
  const text = typed.replace(/^\[(.*)\]$/, '$1');
  if (/\]:\d*$/.test(text)) throw new Unreadable('hasPort');
  if (/[\s,;]/.test(text)) throw new Unreadable('several');
  const [, literal = '', zone] = /^([^%]*)(?:%(.*))?$/.exec(text) ?? [];
  if (text.includes('/') || /-.*:/.test(text) || literal.includes('-')) throw new Unreadable('ipv6Range');
  if (!ipaddr.IPv6.isValid(zone ? text : literal)) throw new Unreadable('ipv6Malformed');
  const address = ipaddr.IPv6.parse(literal);
  const linkLocal = address.range() === 'linkLocal';
  if (linkLocal && !zone) throw new Unreadable('zoneMissing');
  const input = address.toRFC5952String() + (linkLocal ? `%${zone}` : '');
  return {
    kind: 'ipv6Single',
    input,
    totalHosts: 1,
    first: input,
    last: input,
    covers: (ip) => ip === input,
  };
}

/** Reads one tidied address, range or block. A device's web address, as copied from a browser, is its host. */
export function readSpan(tidied: string): Span | TargetProblem {
  const text = /^https?:\/\/([^/]*)\/?$/i.exec(tidied)?.[1] ?? tidied;
  if (text === '') return 'empty';
  try {
    return /:.*:/.test(text) ? readIpv6Span(text) : readIpv4Span(text);
  } catch (error) {
    if (error instanceof Unreadable) return error.problem;
    throw error;
  }
}
