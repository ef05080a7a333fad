import dayjs from 'dayjs';
import Papa from 'papaparse';
import { partialText, portList } from '../results/describe';
import { hostRows, listOpenPorts, sortRows, type ScanRecord } from '../results/hostRows';
import { scanTitle } from '../scanning/summary';
import type { ReportOptions } from './report';
import { sharedProject } from './subject';

/** Without it, Excel reads UTF-8 as the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

/** The active hosts, one to a line. Where the decimal mark is a comma, Excel expects semicolons between cells. */
export function hostsCsv(
  records: readonly ScanRecord[],
  { words, order, projects }: Pick<ReportOptions, 'words' | 'order' | 'projects'>,
  decimalMark: string | null,
): string {
  const { t } = words;
  const head = [
    'report.ip',
    'device.name',
    'device.manufacturer',
    'figures.openPorts',
    'device.tags',
    'device.note',
    'project.title',
    'report.scan',
    'scope.target',
    'scope.started',
    'report.status',
  ].map((key) => t(key));
  const lines = records.flatMap((record) => {
    const { scan } = record;
    const origin = [
      sharedProject([record], projects)?.name,
      scanTitle(scan),
      scan.targetInput,
      dayjs(scan.startedAt).format('YYYY-MM-DD HH:mm Z'),
      scan.status === 'completed' ? t('status.completed') : partialText(scan, words),
    ];
    return sortRows(hostRows(record), order).map((row) => [
      row.ip,
      row.name,
      row.details.manufacturer,
      portList(listOpenPorts(row)),
      row.details.tags.join(', '),
      row.details.note,
      ...origin,
    ]);
  });
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([head, ...lines], {
      delimiter: decimalMark === ',' ? ';' : ',',
      escapeFormulae: FORMULA_START,
    })
  );
}
