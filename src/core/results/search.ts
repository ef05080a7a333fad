import { portText } from '../ports/portSet';
import type { HostRow } from './hostRows';

const PLAIN: Record<string, string> = { ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', ł: 'l', đ: 'd', ı: 'i', '’': "'" };

/** Text without case or accents. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøæœłđı’]/g, (letter) => PLAIN[letter] ?? letter);

/** A word as typed and, if it could be part of an address, also without padding and with dots for commas. */
const spellings = (word: string) =>
  /^[\d.,]*[.,][\d.,]*$/.test(word) ? [word, word.replace(/,/g, '.').replace(/\b0+(?=\d)/g, '')] : [word];

/** Returns one predicate per word of `query`. Each takes text that `fold` has normalized. */
function createWordPredicates(query: string): ((foldedText: string) => boolean)[] {
  return fold(query)
    .split(/[,;]?\s+|[,;]$/)
    .filter(Boolean)
    .map(spellings)
    .map((variants) => (foldedText) => variants.some((variant) => foldedText.includes(variant)));
}

/** Returns a predicate that is true if `foldedText` contains every word of `query`. */
export function createMatcher(query: string): (foldedText: string) => boolean {
  const wordPredicates = createWordPredicates(query);
  return (foldedText) => wordPredicates.every((containsWord) => containsWord(foldedText));
}

const searchTextCache = new WeakMap<HostRow, string>();

/** Returns the normalized text that a query is matched against. Cached per `row`. */
export function getSearchText(row: HostRow): string {
  let searchText = searchTextCache.get(row);
  if (searchText === undefined) {
    const { name, manufacturer, note, tags } = row.details;
    searchText = fold([row.ip, name, row.host.name, manufacturer, note, ...tags].join('\n'));
    searchTextCache.set(row, searchText);
  }
  return searchText;
}

/** Returns the `rows` of one scan that match every word of `query`. Only a row's open ports match. */
export function searchHosts(rows: readonly HostRow[], query: string): readonly HostRow[] {
  const scannedPorts = rows[0]?.scannedPorts ?? [];
  let matchingRows = rows;
  for (const containsWord of createWordPredicates(query)) {
    const matchingPorts = scannedPorts.filter((entry) => containsWord(fold(portText(entry))));
    matchingRows = matchingRows.filter(
      (row) =>
        containsWord(getSearchText(row)) ||
        matchingPorts.some(({ port }) => row.host.openPorts.includes(port)),
    );
  }
  return matchingRows;
}

const MOST_SUGGESTIONS = 6;

/** Earlier entries that could complete what is being typed. */
export function suggestions(earlier: readonly string[], typed: string): string[] {
  const matches = createMatcher(typed);
  return earlier.filter((entry) => entry !== typed.trim() && matches(fold(entry))).slice(0, MOST_SUGGESTIONS);
}
