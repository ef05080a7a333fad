import { CHANGE_KINDS, type Comparison } from '../results/compare';
import { CHANGE_TONES, changeText, portList, scopeFacts } from '../results/describe';
import type { ScanRecord } from '../results/hostRows';
import { uniformAddresses } from '../results/uniform';
import { scanTitle } from '../scanning/summary';
import { badge, bold, cell, factTable, figures, headedTable, heading, notice, paragraph } from './blocks';
import { renderDocument } from './document';
import { projectFacts } from './front';
import type { ReportOptions } from './report';
import { BODY, BOLD, contentBox } from './style';
import { sharedProject } from './subject';

const WIDTHS = { kind: 92, ip: 78, name: 90, manufacturer: 84 };
const SUBHEADING = { size: 10, bold: true };

export function comparisonReport(
  { earlier, later, changes, unsharedPorts }: Comparison,
  options: ReportOptions,
): string {
  const { words, projects } = options;
  const { t } = words;
  const { width } = contentBox(options.paper);
  const detailWidth = Object.values(WIDTHS).reduce((left, column) => left - column, width);
  const project = sharedProject([earlier, later], projects);

  function side(role: string, record: ScanRecord) {
    const alike = uniformAddresses(record).size;
    const own = options.cover && project ? undefined : sharedProject([record], projects);
    return [
      paragraph(`${role}: ${scanTitle(record.scan)}`, width, SUBHEADING),
      ...(alike > 0 ? [notice(t('results.uniform'), t('results.uniformBody', { alike }), width)] : []),
      factTable([...scopeFacts(record, words), ...projectFacts(own, words)], width),
    ];
  }

  const table = headedTable(
    [
      [t('report.change'), WIDTHS.kind],
      [t('report.ip'), WIDTHS.ip],
      [t('device.name'), WIDTHS.name],
      [t('device.manufacturer'), WIDTHS.manufacturer],
      [t('report.detail'), detailWidth],
    ],
    changes.map((change) => [
      [
        badge(t(`compare.badge.${change.kind}`), CHANGE_TONES[change.kind], WIDTHS.kind).map(
          ({ text }) => text,
        ),
        bold(cell(change.row.ip, WIDTHS.ip, BOLD)),
        cell(change.row.name, WIDTHS.name),
        cell(change.row.details.manufacturer, WIDTHS.manufacturer),
        cell(changeText(change, words), detailWidth),
      ],
    ]),
  );

  const flow = [
    heading(t('report.changesIn', { target: later.scan.targetInput }), width),
    figures(
      CHANGE_KINDS.map((kind) => [
        t(`compare.filter.${kind}`),
        words.number(changes.filter((change) => change.kind === kind).length),
      ]),
    ),
    ...side(t('compare.earlier'), earlier),
    ...side(t('compare.later'), later),
    ...(unsharedPorts.length > 0
      ? [paragraph(t('compare.unshared', { ports: portList(unsharedPorts) }), width)]
      : []),
    paragraph(t('report.method'), width, BODY, 'quiet'),
    changes.length > 0 ? table : paragraph(t('compare.same'), width, SUBHEADING),
  ];
  return renderDocument(
    t('report.comparisonTitle'),
    [...projectFacts(project, words), [t('scope.target'), later.scan.targetInput]],
    [flow],
    options,
  );
}
