// A report breaks its own lines, so that it knows every height on any print engine. These widths, in ems,
// are at or above those of Helvetica, Arial and Roboto.
const WIDTHS: [RegExp, number][] = [
  [/[\p{Mn}\u200b-\u200f]/u, 0],
  [/[ .,:;!'|ijlI]/, 0.28],
  [/[ftr()[\]-]/, 0.35],
  [/[cksvxyz/"*]/, 0.52],
  [/[mw]/, 0.88],
  [/[MW@%ÆŒæœ—…]/, 1.02],
  [/[CDGHNOQUÖÜ]/, 0.78],
  [/[A-ZÀ-Þ&]/, 0.7],
  [/[ -ſ–·]/, 0.57],
  [/[жмфшщыюω]/, 0.85],
  [/[α-ωа-џ]/, 0.62],
  [/[\p{Extended_Pictographic}\u{10000}-\u{10ffff}]/u, 1.4],
];
const OTHER_WIDTH = 1.05;
const BOLD_FACTOR = 1.12;

export interface Font {
  size: number;
  bold?: boolean;
}

const known = new Map<string, number>();

export function textWidth(text: string, { size, bold }: Font): number {
  let ems = 0;
  for (const letter of text) {
    let width = known.get(letter);
    if (width === undefined)
      known.set(letter, (width = WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? OTHER_WIDTH));
    ems += width;
  }
  return ems * size * (bold ? BOLD_FACTOR : 1);
}

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (mark) => ENTITIES[mark] ?? mark);

/** Puts pieces side by side in lines of at most this width. */
export function fillLines(pieces: readonly { text: string; width: number }[], width: number): string[] {
  const lines: string[] = [];
  let line = '';
  let used = 0;
  for (const piece of pieces) {
    if (used > 0 && used + piece.width > width) {
      lines.push(line);
      line = '';
      used = 0;
    }
    line += piece.text;
    used += piece.width;
  }
  return [...lines, line];
}

const WORDS = /[^ ]+ ?| /g;
const PARTS = /[^-–/.]+[-–/.]?|./g;
const LETTERS = /.(?:\p{M}|\u200d.|[\u{1f3fb}-\u{1f3ff}])*/gu;

/** Plain text as escaped lines that fit the width. Its own line breaks are kept. */
export function wrap(text: string, width: number, font: Font): string[] {
  function pieces(whole: string, [splitter, ...finer]: RegExp[]): { text: string; width: number }[] {
    const needed = textWidth(whole, font);
    if (needed <= width || !splitter) return [{ text: whole, width: needed }];
    return (whole.match(splitter) ?? []).flatMap((part) => pieces(part, finer));
  }
  return text
    .replace(/\t/g, '  ')
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .flatMap((line) => fillLines(pieces(line, [WORDS, PARTS, LETTERS]), width))
    .map((line) => escapeHtml(line.trimEnd()));
}
