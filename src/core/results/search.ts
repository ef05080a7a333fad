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

/** A test of folded text for every word of the query. */
export function matcher(query: string): (folded: string) => boolean {
  const words = fold(query)
    .split(/[,;]?\s+|[,;]$/)
    .filter(Boolean)
    .map(spellings);
  return (folded) => words.every((forms) => forms.some((form) => folded.includes(form)));
}

/** Returns a search over hosts. Only open ports count, since every host has every port checked. */
export function createHostSearch() {
  const folded = new WeakMap<object, string>();
  function once(key: object, text: () => string) {
    const value = folded.get(key) ?? text();
    folded.set(key, value);
    return value;
  }
  const textOf = (row: HostRow) =>
    once(row, () => {
      const { name, manufacturer, note, tags } = row.details;
      const ports = row.open.map((entry) => once(entry, () => fold(`${entry.port} ${entry.label}`)));
      return `${fold([row.ip, name, row.host.name, manufacturer, note, ...tags].join('\n'))}\n${ports.join('\n')}`;
    });

  return (rows: readonly HostRow[], query: string): readonly HostRow[] => {
    if (query.trim() === '') return rows;
    const matches = matcher(query);
    return rows.filter((row) => matches(textOf(row)));
  };
}

const MOST_SUGGESTIONS = 6;

/** Earlier entries that could complete what is being typed. */
export function suggestions(earlier: readonly string[], typed: string): string[] {
  const matches = matcher(typed);
  return earlier.filter((entry) => entry !== typed.trim() && matches(fold(entry))).slice(0, MOST_SUGGESTIONS);
}
