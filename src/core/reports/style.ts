import type { Paper, ReportColors } from './report';

/** All in points. Blocks state their heights from these, and the style sheet holds them to it. */
const MARGIN = 36;
export const LINE = 9.75;
export const CELL_PADDING = { x: 3, y: 1.5 };
export const BADGE_PADDING = 2.5;
export const BADGE_GAP = 2;
export const BODY = { size: 7.5 };
export const BOLD = { size: 7.5, bold: true };

const FOOTER = 4;
/** A page a hair too tall would spill onto a blank one. */
const SLACK = 4;

export const contentBox = ({ width, height }: Paper) => ({
  width: width - 2 * MARGIN,
  height: height - 2 * MARGIN - FOOTER,
});

export const styleSheet = (
  { width, height }: Paper,
  { text, secondary, border, page, tones }: ReportColors,
) => `
  @page { size: ${width}pt ${height}pt; margin: 0 }
  * { box-sizing: border-box; margin: 0; padding: 0 }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { font: ${BODY.size}pt/${LINE}pt Helvetica, Arial, Roboto, sans-serif; color: ${text}; font-variant-ligatures: none }
  section { position: relative; width: ${width}pt; height: ${height - SLACK}pt; padding: ${MARGIN}pt; white-space: pre }
  section + section { page-break-before: always }
  footer { position: absolute; left: ${MARGIN}pt; right: ${MARGIN}pt; bottom: 22pt; display: flex; justify-content: space-between; color: ${secondary} }
  img { display: block; object-fit: contain }
  table { width: 100%; table-layout: fixed; border-spacing: 0 }
  th, td { padding: ${CELL_PADDING.y}pt ${CELL_PADDING.x}pt; text-align: left; vertical-align: top }
  td, p { unicode-bidi: plaintext; text-align: left }
  th { background: ${tones.action.tint}; color: ${tones.action.ink} }
  .ruled .last td { border-bottom: 0.75pt solid ${border}; padding-bottom: ${CELL_PADDING.y - 0.75}pt }
  .badge { display: inline-block; vertical-align: top; line-height: ${LINE - 1}pt; margin: 0.5pt ${BADGE_GAP}pt 0 0; padding: 0 ${BADGE_PADDING}pt; border-radius: 3pt; outline: 0.5pt solid ${border}; outline-offset: -0.5pt }
  .notice { padding: 4pt 8pt; border-left: 3pt solid }
  .figures { display: flex; padding: 4pt 0; border-radius: 6pt; background: ${page}; text-align: center }
  .figures div { flex: 1 }
  .figures div + div { border-left: 0.75pt solid ${border} }
  .figures b { display: block; font-size: 15pt; line-height: 18pt }
  .letterhead { display: flex; justify-content: space-between; padding-bottom: 6pt; border-bottom: 1.5pt solid ${tones.action.ink} }
  .rule { width: 64pt; border-top: 4pt solid ${tones.action.ink} }
  .quiet { color: ${secondary} }
  .blue { color: ${tones.action.ink} }
  ${Object.entries(tones)
    .map(([tone, { ink, tint }]) => `.${tone} { color: ${ink}; background: ${tint} }`)
    .join('\n  ')}
`;
