import type { Project } from '../projects/project';
import type { Fact } from '../results/describe';
import type { Words } from '../words';
import { paragraph, space } from './blocks';
import type { Block } from './pages';
import type { Company } from './report';
import { BODY } from './style';
import { escapeHtml } from './text';

const LETTERHEAD_LOGO = { width: 150, height: 34 };
const MOST_ADDRESS_LINES = 8;

const logoImage = (uri: string, width: number, height: number, side: 'left' | 'right') =>
  `<img alt="" src="${escapeHtml(uri)}" style="width:${width}pt;height:${height}pt;object-position:${side} top">`;

const addressLines = (address: string) => address.split(/\s*[\r\n]\s*/);

export function projectFacts(project: Project | undefined, { t }: Words): Fact[] {
  const facts: Fact[] = [
    [t('project.title'), project?.name ?? ''],
    [t('project.site'), project?.site ?? ''],
    [t('project.customer'), project?.customer ?? ''],
  ];
  return facts.filter(([, value]) => value);
}

/** The company at the top of the first page, for a report without a cover. */
export function letterhead({ name, address, logo }: Company, width: number): Block {
  const textWidth = width - LETTERHEAD_LOGO.width - 12;
  const texts = [
    ...(name ? [paragraph(name, textWidth, { size: 11, bold: true })] : []),
    ...(address ? [paragraph(addressLines(address).join(' · '), textWidth, BODY, 'quiet')] : []),
  ];
  const height = Math.max(
    texts.reduce((sum, text) => sum + text.height - 6, 0),
    logo ? LETTERHEAD_LOGO.height : 0,
  );
  const image = logo ? logoImage(logo, LETTERHEAD_LOGO.width, LETTERHEAD_LOGO.height, 'right') : '';
  return {
    html: `<div class="letterhead"><div>${texts.map(({ html }) => html).join('')}</div>${image}</div>`,
    height: height + 16,
  };
}

export function cover(
  title: string,
  facts: readonly Fact[],
  company: Company | null,
  box: { width: number; height: number },
): Block[] {
  const { width } = box;
  const top: Block[] = [];
  if (company?.logo) top.push({ html: logoImage(company.logo, 240, 100, 'left'), height: 112 });
  if (company?.name) top.push(paragraph(company.name, width, { size: 14, bold: true }));
  if (company?.address) {
    const lines = addressLines(company.address);
    top.push(
      paragraph(lines.join(lines.length > MOST_ADDRESS_LINES ? ' · ' : '\n'), width, { size: 10 }, 'quiet'),
    );
  }
  const main = [
    { html: '<div class="rule"></div>', height: 18 },
    paragraph(title, width, { size: 30, bold: true }, 'blue'),
    space(12),
    ...facts.map(([label, value]) => {
      const parts = [
        paragraph(label, width, { size: 9 }, 'quiet'),
        paragraph(value, width, { size: 14, bold: true }),
      ];
      return {
        html: parts.map(({ html }) => html).join(''),
        height: parts.reduce((sum, part) => sum + part.height, 0),
      };
    }),
  ];
  const free = [...top, ...main].reduce((room, block) => room - block.height, box.height);
  return [...top, space(Math.max(0, free * 0.4)), ...main];
}
