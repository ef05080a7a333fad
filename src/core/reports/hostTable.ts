import { portText } from '../ports/portSet';
import { noOpenPortText } from '../results/describe';
import { listOpenPorts, type HostRow } from '../results/hostRows';
import type { Scan } from '../scanning/scan';
import type { Words } from '../words';
import { badge, bold, cell, headedTable, insideCell, quiet } from './blocks';
import type { Strip, Table } from './pages';
import { fillLines } from './text';

const WIDTHS = { ip: 71, name: 80, manufacturer: 78, ports: 150, tags: 58 };
const FIXED_WIDTH = Object.values(WIDTHS).reduce((sum, width) => sum + width);
/** A longer note or list of ports runs under its host, across the page. */
const MOST_LINES_IN_COLUMN = 3;

export function hostTable(scan: Scan, rows: readonly HostRow[], width: number, words: Words): Table {
  const { t } = words;
  const [portsTitle, noteTitle] = [t('figures.openPorts'), t('device.note')];
  const noteWidth = width - FIXED_WIDTH;
  const seeBelow = quiet(cell(t('report.seeBelow'), noteWidth));
  const badges = new Map(
    scan.portsSnapshot.map((entry) => [entry.port, badge(portText(entry), 'good', WIDTHS.ports)]),
  );

  function strips(row: HostRow): Strip[] {
    const { manufacturer, tags, note } = row.details;
    const below: Strip[] = [];
    function inColumnOrBelow(title: string, columnWidth: number, lines: (within: number) => string[]) {
      const inColumn = lines(columnWidth);
      if (inColumn.length <= MOST_LINES_IN_COLUMN) return inColumn;
      below.push([quiet(cell(title, WIDTHS.ip)), lines(width - WIDTHS.ip)]);
      return seeBelow;
    }

    const ports = listOpenPorts(row).flatMap(({ port }) => badges.get(port) ?? []);
    const cells = [
      // Digits are no wider in bold.
      bold(cell(row.ip, WIDTHS.ip)),
      [
        ...cell(row.name, WIDTHS.name).filter(Boolean),
        ...(row.isPhone ? quiet(cell(t('report.phone'), WIDTHS.name)) : []),
      ],
      cell(manufacturer, WIDTHS.manufacturer),
      ports.length > 0
        ? inColumnOrBelow(portsTitle, WIDTHS.ports, (within) => fillLines(ports, insideCell(within)))
        : quiet(cell(noOpenPortText(row, words), WIDTHS.ports)),
      cell(tags.join(', '), WIDTHS.tags),
      inColumnOrBelow(noteTitle, noteWidth, (within) => cell(note, within)),
    ];
    return [cells, ...below];
  }

  return headedTable(
    [
      [t('report.ip'), WIDTHS.ip],
      [t('device.name'), WIDTHS.name],
      [t('device.manufacturer'), WIDTHS.manufacturer],
      [portsTitle, WIDTHS.ports],
      [t('device.tags'), WIDTHS.tags],
      [noteTitle, noteWidth],
    ],
    rows.map(strips),
  );
}
