import { partialText, scopeFacts, type Fact } from '../results/describe';
import { countChecked } from '../results/host';
import { countOpenPorts, hostRows, sortRows, type ScanRecord } from '../results/hostRows';
import { uniformAddresses } from '../results/uniform';
import { scanTitle } from '../scanning/summary';
import { factTable, figures, heading, notice, paragraph } from './blocks';
import { renderDocument } from './document';
import { projectFacts } from './front';
import { hostTable } from './hostTable';
import type { Flow } from './pages';
import type { ReportOptions } from './report';
import { BODY, contentBox } from './style';
import { sharedProject } from './subject';

function scanSection(
  record: ScanRecord,
  projectOnCover: boolean,
  { words, paper, order, projects }: ReportOptions,
): Flow {
  const { t, number } = words;
  const { scan } = record;
  const { width } = contentBox(paper);
  const rows = sortRows(hostRows(record), order);
  const alike = uniformAddresses(record).size;
  const completed = scan.status === 'completed';
  const project = projectOnCover ? undefined : sharedProject([record], projects);
  return [
    heading(scanTitle(scan), width),
    ...(completed ? [] : [notice(t('results.partial'), partialText(scan, words), width)]),
    ...(alike > 0 ? [notice(t('results.uniform'), t('results.uniformBody', { alike }), width)] : []),
    figures([
      [t('report.activeHosts'), number(rows.length)],
      [t('figures.openPorts'), number(countOpenPorts(rows))],
      [t('report.addressesChecked'), number(countChecked(record.hosts))],
      [t('report.portsPerAddress'), number(scan.portsSnapshot.length)],
    ]),
    factTable([...scopeFacts(record, words), ...projectFacts(project, words)], width),
    paragraph(t('report.method'), width, BODY, 'quiet'),
    rows.length > 0
      ? hostTable(scan, rows, width, words)
      : paragraph(t(completed ? 'results.empty' : 'results.emptySoFar'), width, { size: 10, bold: true }),
  ];
}

export function scanReport(records: readonly ScanRecord[], options: ReportOptions): string {
  const { words } = options;
  const project = sharedProject(records, options.projects);
  const only = records.length === 1 ? records[0] : undefined;
  const contents: Fact = only
    ? [words.t('report.scan'), scanTitle(only.scan)]
    : [words.t('export.scans'), words.number(records.length)];
  const sections = records.map((record) =>
    scanSection(record, options.cover && project !== undefined, options),
  );
  return renderDocument(
    words.t('report.title'),
    [...projectFacts(project, words), contents],
    sections,
    options,
  );
}
