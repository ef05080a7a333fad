import type { Fact } from '../results/describe';
import { cover, letterhead } from './front';
import { paginate, type Flow } from './pages';
import type { ReportOptions } from './report';
import { contentBox, styleSheet } from './style';
import { escapeHtml } from './text';

/** The print view runs scripts and could fetch, so the page forbids both. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** A whole report as HTML. Each section starts on a new page. */
export function renderDocument(
  title: string,
  coverFacts: Fact[],
  sections: Flow[],
  options: ReportOptions,
): string {
  const { words, paper, colors, createdAt } = options;
  const box = contentBox(paper);
  const company = options.company && Object.values(options.company).some(Boolean) ? options.company : null;
  const date = words.date(createdAt);

  const [first = [], ...rest] = sections;
  const flows = options.cover
    ? [cover(title, [...coverFacts, [words.t('report.date'), date]], company, box), ...sections]
    : [company ? [letterhead(company, box.width), ...first] : first, ...rest];
  const pages = flows.flatMap((flow) => paginate(flow, box.height));
  const footer = (index: number) =>
    [`Portcall · ${title} · ${date}`, words.t('report.page', { page: index + 1, pages: pages.length })]
      .map((text) => `<span>${escapeHtml(text)}</span>`)
      .join('');

  return `<!doctype html>
<html lang="${words.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${escapeHtml(title)}</title>
<style>${styleSheet(paper, colors)}</style>
</head>
<body>${pages.map((page, index) => `<section>${page}<footer>${footer(index)}</footer></section>`).join('')}</body>
</html>`;
}
