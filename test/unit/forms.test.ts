import { expect, test } from 'vitest';
import { readProblem } from '../../src/core/forms/fields';
import { targetChoices } from '../../src/core/forms/scanChoices';
import { probeSettings } from '../../src/core/forms/scanPlan';
import { deviceSchema, portSetSchema, splitTags } from '../../src/core/forms/schemas';

const problems = (schema, values) =>
  schema.validate(values, { abortEarly: false }).then(
    () => [],
    ({ inner }) => inner.map(({ path, message }) => `${path} ${readProblem(message).key}`).sort(),
  );

test('each error of a port set is on its own row', async () => {
  const entries = [
    ['502', 'Modbus'],
    [' 0502', 'Again'],
    ['65536', 'High'],
    ['1.5', 'Part'],
    ['８０', ' '],
    ['1', 'x'.repeat(33)],
    ['65535', 'x'.repeat(32)],
  ];
  expect(
    await problems(portSetSchema, {
      name: 'Set',
      entries: entries.map(([port, label]) => ({ port, label })),
    }),
  ).toEqual([
    'entries[1].port fields.duplicatePort',
    'entries[2].port fields.range',
    'entries[3].port fields.range',
    'entries[4].label fields.required',
    'entries[5].label fields.tooLong',
  ]);
});

test.each([
  [0, 1],
  [1, 0],
  [64, 0],
  [65, 1],
])('a set of %i ports has %i errors', async (length, errors) => {
  const entries = Array.from({ length }, (_, index) => ({ port: String(index + 1), label: 'Port' }));
  expect(await problems(portSetSchema, { name: 'Set', entries })).toHaveLength(errors);
});

test.each([
  [' 800 ms', 800],
  ['1,500', 1500],
  ['1.500', 1500],
  ['３０００', 3000],
  ['199', undefined],
  ['3001', undefined],
  ['0.8', undefined],
  ['1e3', undefined],
  ['', undefined],
])('the timeout %j is %s', (timeoutMs, expected) =>
  expect(probeSettings({ timeoutMs, concurrency: '16' })?.timeoutMs).toBe(expected),
);

test('tags are trimmed and kept once', () =>
  expect(splitTags(' cabinet  4,Steam;; steam\n')).toEqual(['cabinet 4', 'Steam']));

test('a note that merging took past the limit can stay, but not grow', async () => {
  const stored = { name: '', manufacturer: '', tags: '', note: 'x'.repeat(3000) };
  expect(await problems(deviceSchema(stored), stored)).toEqual([]);
  expect(await problems(deviceSchema(stored), { ...stored, note: `${stored.note}x` })).toEqual([
    'note fields.tooLong',
  ]);
});

test('picking a saved target keeps what the form already leaves out of it', () => {
  const target = { input: '10.0.0.0/24', excludeInput: '10.0.0.1-5', untickedPorts: [102], portSetId: null };
  const form = { exclude: '10.0.0.3, 10.0.0.9, 192.168.1.1', unticked: [502] };
  expect(targetChoices(target, undefined, form)).toMatchObject({
    exclude: '10.0.0.1-5\n10.0.0.9',
    unticked: [102, 502],
  });
});
