import type { Fact } from '../results/describe';
import type { Block, Strip, Table } from './pages';
import type { ReportTone } from './report';
import { BADGE_GAP, BADGE_PADDING, BODY, BOLD, CELL_PADDING, LINE } from './style';
import { escapeHtml, textWidth, wrap, type Font } from './text';

const GAP = 6;
const LABEL_WIDTH = 88;

export const bold = (lines: string[]) => lines.map((line) => `<b>${line}</b>`);

export const space = (height: number): Block => ({ html: '', height });

export function paragraph(text: string, width: number, font: Font = BODY, look = ''): Block {
  const lines = wrap(text, width, font);
  const leading = Math.max(LINE, font.size * 1.25);
  const style = `font-size:${font.size}pt;line-height:${leading}pt;font-weight:${font.bold ? 700 : 400}`;
  return {
    html: `<p class="${look}" style="${style}">${lines.join('\n')}</p>`,
    height: lines.length * leading + GAP,
  };
}

export const heading = (text: string, width: number) =>
  paragraph(text, width, { size: 14, bold: true }, 'blue');

export function notice(title: string, body: string, width: number): Block {
  const lines = [...bold(wrap(title, width - 20, BOLD)), ...wrap(body, width - 20, BODY)];
  return { html: `<p class="notice warning">${lines.join('\n')}</p>`, height: lines.length * LINE + 8 + GAP };
}

export const figures = (facts: readonly Fact[]): Block => ({
  html: `<div class="figures">${facts.map(([label, value]) => `<div><b>${escapeHtml(value)}</b>${escapeHtml(label)}</div>`).join('')}</div>`,
  height: 26 + LINE + GAP,
});

export const insideCell = (columnWidth: number) => columnWidth - 2 * CELL_PADDING.x;

export const cell = (text: string | null, columnWidth: number, font: Font = BODY) =>
  text ? wrap(text, insideCell(columnWidth), font) : [''];

export const quiet = (lines: string[]) => lines.map((line) => `<span class="quiet">${line}</span>`);

/** A tinted badge, as pieces for `fillLines`: one, or more if its text is wider than the column. */
export function badge(text: string, tone: ReportTone, columnWidth: number) {
  const frame = 2 * BADGE_PADDING + BADGE_GAP;
  const width = textWidth(text, BODY) + frame;
  return cell(text, columnWidth - frame).map((line) => ({
    text: `<span class="badge ${tone}">${line}</span>`,
    width,
  }));
}

/** Labels and their values: two to a row where both are short. */
export function factTable(facts: readonly Fact[], width: number): Table {
  const half = width / 2 - LABEL_WIDTH;
  const strips: Strip[] = [];
  let halfFull: Strip | null = null;
  for (const [label, value] of facts) {
    const short = cell(value, half).length === 1;
    const pair = [quiet(cell(label, LABEL_WIDTH)), cell(value, width - LABEL_WIDTH)];
    if (short && halfFull) {
      halfFull.push(...pair);
      halfFull = null;
    } else {
      strips.push(pair);
      halfFull = short ? pair : null;
    }
  }
  return { widths: [LABEL_WIDTH, half, LABEL_WIDTH, half], rows: strips.map((strip) => [strip]) };
}

export const headedTable = (
  columns: readonly (readonly [title: string, width: number])[],
  rows: Strip[][],
): Table => ({
  widths: columns.map(([, width]) => width),
  head: columns.map(([title, width]) => cell(title, width, BOLD)),
  rows,
});
