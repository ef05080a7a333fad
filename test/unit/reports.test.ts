import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { hostsCsv } from '../../src/core/reports/csv';
import { logoSize } from '../../src/core/reports/logo';
import { paginate } from '../../src/core/reports/pages';
import { paperFor } from '../../src/core/reports/report';
import { fileStem } from '../../src/core/reports/subject';
import { wordsFor } from '../../src/i18n/words';
import { device, host, record } from '../support/records';

const options = { words: wordsFor('en'), order: 'ip', projects: [] };
const csvWith = (details, decimalMark = '.') =>
  hostsCsv(
    [record([host('10.0.0.1', [502])], { devices: [device('10.0.0.1', details)] })],
    options,
    decimalMark,
  );

test.each([
  ['.', ','],
  [',', ';'],
])('where the decimal mark is %j, the CSV reads back as typed with %j', (mark, delimiter) => {
  const note = 'Kühlung "Süd"; 5,5 bar\n第二行';
  const csv = csvWith({ note }, mark);
  expect(csv.startsWith('\ufeff')).toBe(true);
  expect(Papa.parse(csv, { header: true, delimiter }).data).toMatchObject([
    { 'IP address': '10.0.0.1', 'Open ports': '502 Modbus/TCP', Note: note },
  ]);
});

test.each(['=1+1', '+A1-K2', '-K5', '@SUM(A1)', '=1+1\nsecond line', ' =1', '\t1'])(
  'the cell %j stays text',
  (name) => {
    expect(Papa.parse(csvWith({ name }), { header: true }).data[0].Name).toBe(`'${name}`);
  },
);

test('a file is named after the project and the date', () => {
  const stem = (name) =>
    fileStem([record([], { projectId: 'p' })], [{ id: 'p', name }], new Date(2027, 0, 7).getTime());
  expect(stem('Abfüllung 2')).toBe('Abfüllung-2-2027-01-07');
  expect(stem('../a/b: "c"?')).toBe('a-b-c-2027-01-07');
  expect(stem('///')).toBe('Portcall-2027-01-07');
});

test('paper follows the region', () =>
  expect(['US', 'CA', 'DE', null].map((region) => paperFor(region).width)).toEqual([612, 612, 595, 595]));

test('a logo keeps its shape and is never scaled up', () => {
  expect(logoSize({ width: 3000, height: 4000 })).toEqual({ width: 360, height: 480 });
  expect(logoSize({ width: 9600, height: 4 })).toEqual({ width: 960, height: 1 });
  expect(logoSize({ width: 64, height: 64 })).toEqual({ width: 64, height: 64 });
});

test('pages keep every line in order, repeat the head, and split only a row taller than a page', () =>
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1 }), (heights) => {
      const rows = heights.map((length, row) => Array.from({ length }, (_, line) => `[${row}.${line}]`));
      const pages = paginate(
        [{ widths: [100], head: [['Head']], rows: rows.map((lines) => [[lines]]) }],
        300,
      );
      expect(pages.join('').match(/\[.*?\]/g)).toEqual(rows.flat());
      for (const page of pages) expect(page).toMatch(/Head.*\[/s);
      rows.forEach(
        (lines, row) =>
          lines.length <= 26 && expect(pages.filter((page) => page.includes(`[${row}.`))).toHaveLength(1),
      );
    }),
  ));
