import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { condenseAddresses, isPrivateAddress, listAddresses } from '../../src/core/targets/addresses';
import { parseAddressList } from '../../src/core/targets/addressList';
import { leftOutAddresses } from '../../src/core/targets/leftOut';
import { networkAround, parseTarget, requireTarget } from '../../src/core/targets/parseTarget';
import { i18n } from '../../src/i18n';
import cases from '../data/targets.json';

describe('a target', () => {
  test.each(cases.filter(({ refused }) => !refused))('reads $input', ({ input, ...expected }) => {
    expect(parseTarget(input).target).toMatchObject(expected);
  });

  test.each(cases.filter(({ refused }) => refused))(
    'refuses $input: $refused',
    ({ input, messageHolds = ' ' }) => {
      const reading = parseTarget(input);
      expect(reading.ok).toBe(false);
      expect(i18n.t(`targets.${reading.problem}`)).toContain(messageHolds);
    },
  );

  test.each([
    ['010.000.000.008', '10.0.0.8'],
    ['192. 168. 1. 10', '192.168.1.10'],
    ['192.168.1.10.', '192.168.1.10'],
    ['\u200e192.168.1.10\u00a0\r\n', '192.168.1.10'],
    ['192。168。1。10', '192.168.1.10'],
    ['http://192.168.1.10/', '192.168.1.10'],
    ['192.168.1.77 255.255.255.0', '192.168.1.0/24'],
    ['192,168,1,77/255,255,255,0', '192.168.1.0/24'],
    ['192.168.1.xxx', '192.168.1.0/24'],
    ['192.168.1.10 to 20', '192.168.1.10-192.168.1.20'],
    ['192.168.1.010—020', '192.168.1.10-192.168.1.20'],
    ['192.168.1.250-2.5', '192.168.1.250-192.168.2.5'],
    ['FE80:0::1%en0', 'fe80::1%en0'],
  ])('%j is stored as %s', (typed, canonical) => expect(parseTarget(typed).target?.input).toBe(canonical));

  test.each([
    ['192.168.1.10:502', 'hasPort'],
    ['[fd00::1]:502', 'hasPort'],
    ['192.168.1.10, 192.168.1.11', 'several'],
    ['192.168.1.10\n192.168.1.11', 'several'],
    ['192.168.*.1', 'wildcard'],
    ['192.168.*.*', 'tooMany'],
    ['192.168.1.10-', 'incomplete'],
    ['192.168.1.10-192.168.1', 'incomplete'],
    ['192.168.1.0/', 'badPrefix'],
    ['192.168.1.1O', 'malformed'],
    ['0x0a.0.0.1', 'notDecimal'],
    ['192.168.1.256', 'over255'],
    ['192.168.1.20-10', 'backwards'],
    ['192.168.1.0/255.0.255.0', 'maskGaps'],
    ['plc-1.local', 'name'],
    ['012.0.0.1', 'public'],
    ['fd00::1-fd00::5', 'ipv6Range'],
    ['00:1b:1b:aa:bb:cc', 'ipv6Malformed'],
    ['1'.repeat(100_000), 'tooLong'],
  ])('names the cause of refusal %#', (typed, problem) => expect(parseTarget(typed).problem).toBe(problem));

  test('whatever is accepted is private, within the limit, and reads the same from its canonical form', () => {
    const part = fc.constantFrom('0', '1', '15', '16', '31', '32', '168', '254', '255', '010', '*');
    const typed = fc
      .tuple(
        fc.constantFrom('9', '10', '172', '192', '169'),
        part,
        part,
        part,
        fc.constantFrom('', '/22', '/31', '-255', '-255.3', '/0'),
      )
      .map(([a, b, c, d, tail]) => `${a}.${b}.${c}.${d}${tail}`);
    fc.assert(
      fc.property(fc.oneof(typed, fc.string({ unit: 'binary' })), (text) => {
        const { ok, target } = parseTarget(text);
        if (!ok) return;
        expect(target.totalHosts).toBeLessThanOrEqual(1024);
        expect(listAddresses(target).every(isPrivateAddress)).toBe(true);
        expect(requireTarget(target.input)).toEqual(target);
      }),
      { numRuns: 1000 },
    );
  });

  test('"This network" is offered only around a private address', () => {
    expect(networkAround('172.16.4.9')).toBe('172.16.4.0/24');
    expect(networkAround('100.64.0.9')).toBeNull();
  });
});

describe('leaving addresses out', () => {
  const leftOut = (fields, marks = []) =>
    condenseAddresses(
      leftOutAddresses(
        requireTarget('10.0.0.0/24'),
        { projectId: null, excludeInput: '', includedMarks: [], ...fields },
        marks,
      ),
    );

  test.each([
    '10.0.0.5,10.0.0.7-9',
    '10.0.0.5; 10.0.0.7 – 10.0.0.9;',
    '10.0.0.005\r\n\r\n10.0.0.7-9\n',
    '10,0,0,5, 10,0,0,7-9',
    '10.0.0.5\t10.0.0.7 - 9',
    '10.0.0.5. 10.0.0.7-9',
  ])('reads the list %j', (excludeInput) =>
    expect(leftOut({ excludeInput })).toEqual(['10.0.0.5', '10.0.0.7–10.0.0.9']),
  );

  test("leaves out a block's first and last address too", () => {
    expect(leftOut({ excludeInput: '10.0.0.16/28' })).toEqual(['10.0.0.16–10.0.0.31']);
  });

  test('names the item that it cannot read', () => {
    expect(parseAddressList('10.0.0.5, 7')).toEqual({ ok: false, problem: 'incomplete', item: '7' });
    expect(parseAddressList('192.186.1.5')).toMatchObject({ problem: 'public' });
  });

  test("a project's scan obeys its own marks, and an unfiled scan everyone's unless included", () => {
    const marks = [
      { ip: '10.0.0.1', projectId: 'a' },
      { ip: '10.0.0.3', projectId: 'b' },
      { ip: '10.0.0.5', projectId: null },
    ];
    const includedMarks = ['10.0.0.1', '10.0.0.5'];
    expect(leftOut({ projectId: 'a', includedMarks }, marks)).toEqual(['10.0.0.1']);
    expect(leftOut({}, marks)).toEqual(['10.0.0.1', '10.0.0.3', '10.0.0.5']);
    expect(leftOut({ includedMarks }, marks)).toEqual(['10.0.0.3', '10.0.0.5']);
  });
});
