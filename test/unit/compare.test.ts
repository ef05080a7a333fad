import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareScans } from '../../src/core/results/compare';
import { changeText } from '../../src/core/results/describe';
import { usualPartner } from '../../src/core/scanning/summary';
import { wordsFor } from '../../src/i18n/words';
import { host, record } from '../support/records';

const summarizeChanges = ({ changes }) =>
  changes.map(({ kind, row, ports = [], reason = '' }) =>
    `${kind} ${row.ip} ${reason}${[...ports].sort((a, b) => a - b)}`.trim(),
  );

test('lists new and missing hosts and opened and closed ports, from the earlier scan to the later', () => {
  const earlier = record(
    [host('10.0.0.1', [502], [80]), host('10.0.0.2', [102, 80]), host('10.0.0.3', [], [80])],
    { startedAt: 1 },
  );
  const later = record([host('10.0.0.1', [502, 80]), host('10.0.0.2', [], [80]), host('10.0.0.4', [80])], {
    startedAt: 2,
  });
  const expected = ['new 10.0.0.4', 'missing 10.0.0.3', 'opened 10.0.0.1 80', 'closed 10.0.0.2 80,102'];
  expect(summarizeChanges(compareScans(earlier, later))).toEqual(expected);
  expect(summarizeChanges(compareScans(later, earlier))).toEqual(expected);
});

test('describes each closed port with its later state, in ascending order', () => {
  const earlier = record([host('10.0.0.2', [102, 80])], { startedAt: 1 });
  const later = record([host('10.0.0.2', [], [80])], { startedAt: 2 });
  const [change] = compareScans(earlier, later).changes;
  expect(changeText(change, wordsFor('en'))).toMatch(/80 HTTP \(refused\), 102 S7comm \(no answer\)/);
});

test("reports no change that the scans can't show", () => {
  const seen = [1, 2, 3, 4].map((last) => host(`10.0.0.${last}`, [502]));
  const earlier = record([...seen, host('10.0.0.5', [80]), host('10.0.0.6', [502, 80])], { startedAt: 1 });
  const later = record(
    [
      host('10.0.0.2', [], [], { caveat: 'noRoute' }),
      host('10.0.0.3', [], [], { caveat: 'tooSlow' }),
      host('10.0.0.6', [502, 22]),
    ],
    {
      startedAt: 2,
      ports: [102, 502, 22],
      excludeInput: '10.0.0.1',
      phoneAddress: '10.0.0.4',
    },
  );
  expect(summarizeChanges(compareScans(earlier, later))).toEqual(
    ['leftOut', 'noRoute', 'tooSlow', 'phone', 'otherPorts'].map(
      (reason, index) => `notCompared 10.0.0.${index + 1} ${reason}`,
    ),
  );
});

const anyRecord = fc
  .record({
    ports: fc.subarray([22, 80, 102, 502], { minLength: 1 }),
    phone: fc.nat(20),
    answers: fc.array(
      fc.record({
        states: fc.array(fc.nat(3), { minLength: 4, maxLength: 4 }),
        gap: fc.constantFrom(null, null, null, 'tooSlow', 'noRoute', 'leftOut'),
      }),
      { minLength: 8, maxLength: 8 },
    ),
  })
  .map(({ ports, phone, answers }) => {
    const hosts = answers.map(({ states, gap }, index) => {
      const inState = (state) => ports.filter((_, place) => states[place] === state);
      return host(`10.0.0.${index + 1}`, inState(0), inState(1), { caveat: gap });
    });
    const leftOut = hosts.filter(({ caveat }) => caveat === 'leftOut').map(({ ip }) => ip);
    return (startedAt) =>
      record(
        hosts.filter(({ ip }) => !leftOut.includes(ip)),
        { ports, leftOut, startedAt, phoneAddress: `10.0.0.${phone}` },
      );
  });

test('a scan against itself shows nothing, and against its copy no change', () =>
  fc.assert(
    fc.property(anyRecord, (at) => {
      const scan = at(1);
      expect(compareScans(scan, scan).changes).toEqual([]);
      expect(compareScans(scan, at(2)).changes.filter(({ kind }) => kind !== 'notCompared')).toEqual([]);
    }),
  ));

test("swapping two scans' contents mirrors the result", () => {
  const MIRROR = {
    new: 'missing',
    missing: 'new',
    opened: 'closed',
    closed: 'opened',
    notCompared: 'notCompared',
  };
  fc.assert(
    fc.property(anyRecord, anyRecord, (a, b) => {
      const mirrored = summarizeChanges(compareScans(b(1), a(2))).map((line) =>
        line.replace(/^\w+/, (kind) => MIRROR[kind]),
      );
      expect(mirrored.sort()).toEqual(summarizeChanges(compareScans(a(1), b(2))).sort());
    }),
  );
});

test('the previous completed scan of the range in the same project is preselected', () => {
  const scans = [
    {},
    {},
    { status: 'stopped' },
    { projectId: 'other' },
    { targetInput: '10.0.0.0/25' },
    {},
  ].map((fields, index) => record([], { startedAt: 10 - index, ...fields }).scan);
  expect(usualPartner(scans[1], scans)).toBe(scans[5]);
  expect(usualPartner(scans[5], scans)).toBe(scans[1]);
  expect(usualPartner(scans[3], scans)).toBeUndefined();
  expect(usualPartner(scans[2], scans)).toBeUndefined();
});
