import { CELL_PADDING, LINE } from './style';

/** A piece of a page that is never split. */
export interface Block {
  html: string;
  height: number;
}

/** Cells side by side, each as its lines of HTML. The last cell spans any columns that are left. */
export type Strip = string[][];

export interface Table {
  widths: number[];
  /** Repeated on every page. A table with a head is ruled. */
  head?: Strip;
  /** A row is one or more strips that stay together. */
  rows: Strip[][];
}

export type Flow = (Block | Table)[];

/** Print engines round each row to their own grid. */
const STRIP_EXTRA = 2 * CELL_PADDING.y + 0.25;
const TABLE_GAP = 6;

const linesOf = (strip: Strip) => Math.max(...strip.map((cell) => cell.length));
const heightOf = (row: Strip[]) => row.reduce((sum, strip) => sum + linesOf(strip) * LINE + STRIP_EXTRA, 0);

function splitRow(row: Strip[], room: number): [fits: Strip[], rest: Strip[]] {
  const fits: Strip[] = [];
  for (const [index, strip] of row.entries()) {
    const lines = Math.max(0, Math.floor((room - heightOf(fits) - STRIP_EXTRA) / LINE));
    if (lines > 0) fits.push(strip.map((cell) => cell.slice(0, lines)));
    if (lines < linesOf(strip))
      return [fits, [strip.map((cell) => cell.slice(lines)), ...row.slice(index + 1)]];
  }
  return [fits, []];
}

function tableHtml({ widths, head }: Table, rows: Strip[][]): string {
  const cells = (strip: Strip, tag: string) =>
    strip
      .map((lines, index) => {
        const span = index === strip.length - 1 ? widths.length - index : 1;
        return `<${tag}${span > 1 ? ` colspan="${span}"` : ''}>${lines.join('\n')}</${tag}>`;
      })
      .join('');
  const columns = widths.map((width) => `<col style="width:${width}pt">`).join('');
  const body = rows.flatMap((row) =>
    row.map(
      (strip, index) => `<tr${index === row.length - 1 ? ' class="last"' : ''}>${cells(strip, 'td')}</tr>`,
    ),
  );
  return head
    ? `<table class="ruled">${columns}<tr>${cells(head, 'th')}</tr>${body.join('')}</table>`
    : `<table>${columns}${body.join('')}</table>`;
}

/**
 * Lays a flow out on pages, and returns each page's HTML. WebKit repeats no table head and splits rows, so
 * this is never left to the print engine. Only a row taller than a page is split.
 */
export function paginate(flow: Flow, pageHeight: number): string[] {
  const pages: string[] = [];
  let page = '';
  let room = pageHeight;

  function turnPage() {
    if (page) pages.push(page);
    page = '';
    room = pageHeight;
  }

  function place({ html, height }: Block) {
    if (height > room) turnPage();
    page += `<div style="height:${height}pt">${html}</div>`;
    room -= height;
  }

  function placeTable(table: Table) {
    const frame = (table.head ? heightOf([table.head]) : 0) + TABLE_GAP;
    let rows: Strip[][] = [];
    let height = frame;
    const add = (row: Strip[]) => {
      // A run of empty lines in a note must not make a page of its own.
      if (!row.some((strip) => strip.some((cell) => cell.some(Boolean)))) return;
      rows.push(row);
      height += heightOf(row);
    };
    const close = () => {
      if (rows.length > 0) place({ html: tableHtml(table, rows), height });
      rows = [];
      height = frame;
    };

    for (let row of table.rows) {
      while (height + heightOf(row) > room) {
        if (frame + heightOf(row) > pageHeight) {
          const [fits, rest] = splitRow(row, room - height);
          add(fits);
          row = rest;
        }
        close();
        turnPage();
      }
      add(row);
    }
    close();
  }

  for (const item of flow) {
    if ('rows' in item) placeTable(item);
    else place(item);
  }
  turnPage();
  return pages;
}
