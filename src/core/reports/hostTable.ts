import { portText } from '../ports/portSet';
import { noOpenPortText } from '../results/describe';
import type { HostRow } from '../results/hostRows';
import type { Scan } from '../scanning/scan';
import type { Words } from '../words';
import { badge, cell, headedTable, insideCell, quiet } from './blocks';
import type { Strip, Table } from './pages';
import { BOLD } from './style';
import { fillLines } from './text';

const WIDTHS = { ip: 72, name: 80, manufacturer: 78, ports: 150, tags: 58 };
const FIXED_WIDTH = Object.values(WIDTHS).reduce((sum, width) => sum + width);
/** A longer note runs under its host, across the page. */
const NOTE_LINES_IN_COLUMN = 3;

export function hostTable(scan: Scan, rows: readonly HostRow[], width: number, words: Words): Table {
  const { t } = words;
  const noteWidth = width - FIXED_WIDTH;
  const badges = new Map(
    scan.portsSnapshot.map((entry) => [entry.port, badge(portText(entry), 'good', WIDTHS.ports)]),
  );

  function strips(row: HostRow): Strip[] {
    const { manufacturer, tags, note } = row.details;
    const cells = [
      cell(row.ip, WIDTHS.ip, BOLD),
      [
        ...cell(row.name, WIDTHS.name).filter(Boolean),
        ...(row.isPhone ? quiet(cell(t('report.phone'), WIDTHS.name)) : []),
      ],
      cell(manufacturer, WIDTHS.manufacturer),
      row.open.length > 0
        ? fillLines(
            row.open.flatMap(({ port }) => badges.get(port) ?? []),
            insideCell(WIDTHS.ports),
          )
        : quiet(cell(noOpenPortText(row, scan.portsSnapshot.length, words), WIDTHS.ports)),
      cell(tags.join(', '), WIDTHS.tags),
    ];
    const inColumn = cell(note, noteWidth);
    if (inColumn.length <= NOTE_LINES_IN_COLUMN) return [[...cells, inColumn]];
    return [
      [...cells, quiet(cell(t('report.noteBelow'), noteWidth))],
      [quiet(cell(t('device.note'), WIDTHS.ip)), cell(note, width - WIDTHS.ip)],
    ];
  }

  return headedTable(
    [
      [t('report.ip'), WIDTHS.ip],
      [t('device.name'), WIDTHS.name],
      [t('device.manufacturer'), WIDTHS.manufacturer],
      [t('figures.openPorts'), WIDTHS.ports],
      [t('device.tags'), WIDTHS.tags],
      [t('device.note'), noteWidth],
    ],
    rows.map(strips),
  );
}
