import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import de from '../../src/i18n/de.json';
import en from '../../src/i18n/en.json';
import { wordsFor } from '../../src/i18n/words';

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

const keys = flatten(en).map(([key]) => key.replace(/_(one|other)$/, ''));
const source = readdirSync('src', { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => readFileSync(join('src', file), 'utf8'))
  .join('\n');

// Keys as the source names them: whole, or with parts filled in.
const uses = [
  ...source.matchAll(
    new RegExp(
      `(?<!name=\\{)['\`]((?:${Object.keys(en).join('|')})(?:\\.(?:\\w+|\\$\\{[^}]+\\}))+)['\`]`,
      'g',
    ),
  ),
].map(([, key]) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '(\\w+)').replaceAll('.', '\\.')}$`));

test('German has every key, with the same values in it', () => {
  const shape = (messages) =>
    flatten(messages).map(([key, text]) => [key, text.match(/\{\{.*?\}\}/g)?.sort()]);
  expect(shape(de)).toEqual(shape(en));
});

test('no key that the source names is missing', () => {
  expect(uses.filter((use) => !keys.some((key) => use.test(key)))).toEqual([]);
  expect(
    [...source.matchAll(/\bt\('([^']+)'/g)].map(([, key]) => key).filter((key) => !keys.includes(key)),
  ).toEqual([]);
});

test('no key is unused', () => {
  const named = (part) => new RegExp(`['"]${part}['"]|\\b${part}:`).test(source);
  expect(keys.filter((key) => !uses.some((use) => use.exec(key)?.slice(1).every(named)))).toEqual([]);
});

test('dates and numbers follow the language', () => {
  const sample = ({ date, number, t, clock }) => [
    date(new Date(2027, 2, 5).getTime()),
    number(1022),
    t('scans.hosts', { count: 1022 }),
    clock(3_725_000),
  ];
  expect(sample(wordsFor('en'))).toEqual(['5 March 2027', '1,022', '1,022 hosts', '1:02:05']);
  expect(sample(wordsFor('de'))).toEqual(['5. März 2027', '1.022', '1.022 Hosts', '1:02:05']);
});

test('interpolating a number reuses the number format', () => {
  const constructorSpy = vi.spyOn(Intl, 'NumberFormat');
  onTestFinished(() => constructorSpy.mockRestore());
  expect(wordsFor('en').t('scans.hosts', { count: 4321 })).toBe('4,321 hosts');
  expect(constructorSpy).not.toHaveBeenCalled();
});
