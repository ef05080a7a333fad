import { expect, test } from '@playwright/test';
import { CATALOGUE } from '../../src/core/ports/catalogue';
import { comparisonReport } from '../../src/core/reports/comparisonReport';
import { paperFor } from '../../src/core/reports/report';
import { scanReport } from '../../src/core/reports/scanReport';
import { compareScans } from '../../src/core/results/compare';
import { wordsFor } from '../../src/i18n/words';
import { lightPalette } from '../../src/theme/colors';
import { readPdf } from '../support/readPdf';
import { device, host, record } from '../support/records';
import { drawLogo } from './support/pictures';

const PORTS = [102, 502, 2404, 4840, 20000, 44818, 1883, 80, 443, 9600];
const KINDS = [
  [[502], { manufacturer: 'Schneider Electric', tags: ['cabinet 4'], note: 'Spare patch lead on port 7.' }],
  [[102, 80, 443, 4840], { manufacturer: 'Siemens' }],
  [[44818, 80], { manufacturer: 'Rockwell', tags: ['palletiser'] }],
  [[], {}],
];
const MARKUP = `<script>document.body.remove()</script> & "Süd" <img src=x> $& {{x}}`;

function plant(length, fields) {
  const ips = Array.from({ length }, (_, index) => `10.0.${(index + 1) >> 8}.${(index + 1) & 255}`);
  const hosts = ips.map((ip, index) => {
    const [open] = KINDS[index % 4];
    return host(
      ip,
      open,
      PORTS.filter((port) => !open.includes(port)),
      { name: `plc-line2-${index}` },
    );
  });
  const devices = ips.map((ip, index) => device(ip, KINDS[index % 4][1]));
  return record(hosts, {
    ports: PORTS,
    devices,
    name: 'Commissioning',
    projectId: 'p',
    targetInput: '10.0.0.0/22',
    ...fields,
  });
}
const withDetails = (...details) => ({
  ...plant(details.length),
  devices: details.map((own, index) => device(`10.0.0.${index + 1}`, own)),
});

/** Text outside its cell or block, and blocks that reach the footer. */
const overflows = () => {
  const range = document.createRange();
  const boxes = [...document.querySelectorAll('td, th, p, section > div')].filter((box) => {
    range.selectNodeContents(box);
    const [inner, outer] = [range.getBoundingClientRect(), box.getBoundingClientRect()];
    const footer = box.closest('section').querySelector('footer').getBoundingClientRect();
    return inner.right > outer.right + 1 || inner.bottom > Math.min(outer.bottom + 2, footer.top);
  });
  return boxes.map((box) => box.textContent.slice(0, 60));
};

/** Prints a report and checks what must hold for every one. */
async function print(
  page,
  subject,
  { make = scanReport, language = 'en', region = 'GB', logo, ...choices } = {},
) {
  const words = wordsFor(language);
  const picture = logo && `data:image/png;base64,${(await drawLogo(page, ...logo)).toString('base64')}`;
  const html = make(subject, {
    words,
    colors: lightPalette,
    paper: paperFor(region),
    order: 'ip',
    cover: false,
    company: { name: 'Nord Automation Ltd', address: '12 Canal Road\nLeeds LS12 2AB', logo: picture },
    projects: [{ id: 'p', name: 'Bottling line 2', site: 'Northfield', customer: 'Müller Getränke GmbH' }],
    createdAt: Date.now(),
    ...choices,
  });
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.setContent(html);
  const pages = await readPdf(
    await page.pdf({
      path: test.info().outputPath('report.pdf'),
      preferCSSPageSize: true,
      printBackground: true,
    }),
  );
  expect(await page.evaluate(overflows)).toEqual([]);
  expect(requests).toEqual([]);
  pages.forEach(({ text }, index) =>
    expect(text).toContain(words.t('report.page', { page: index + 1, pages: pages.length })),
  );
  return pages;
}

test('no hosts, behind a cover with a tall logo', async ({ page }) => {
  const [cover, completed, stopped] = await print(
    page,
    [plant(0), plant(0, { status: 'stopped', probedHosts: 409 })],
    { cover: true, logo: [120, 480] },
  );
  expect(cover.images).toEqual([[120, 480]]);
  expect(completed.text).toContain('No active hosts found in this range.');
  expect(stopped.text).toContain('Stopped at 40%: 409 of 1,022 addresses were checked.');
  expect(stopped.text).not.toContain('No active hosts found');
});

for (const [language, region] of [
  ['en', 'US'],
  ['de', 'DE'],
]) {
  test(`24 hosts fit on one page in ${region}, under a wide logo`, async ({ page }) => {
    const pages = await print(page, [plant(24, { excludeInput: '10.0.0.50-53' })], {
      language,
      region,
      logo: [960, 120],
    });
    expect(pages).toHaveLength(1);
    expect(pages[0].text).toMatch(
      /10\.0\.0\.200.*UTC[+-]\d\d:\d\d.*800 ms.*10\.0\.0\.50–10\.0\.0\.53.*PROFINET/,
    );
  });
}

test('1,022 hosts repeat the column heads on every page', async ({ page }) => {
  const pages = await print(page, [plant(1022)]);
  for (const { text } of pages) expect(text).toMatch(/IP address\s+Name\s+Manufacturer/);
  expect(pages.flatMap(({ text }) => text.match(/plc-line2-/g))).toHaveLength(1022);
});

test('64 open ports on one host', async ({ page }) => {
  const ports = CATALOGUE.map(({ port }) => port);
  const pages = await print(page, [
    record([host('fd12:3456:789a:bcde:f012:3456:789a:bcde', ports)], { ports }),
  ]);
  const table = pages.at(-1).text.split('IP address')[1];
  expect(ports.filter((port) => table.includes(`${port} `))).toHaveLength(64);
});

test('the longest notes lose no line', async ({ page }) => {
  const notes = [
    'Replace the fan in May. '.repeat(84).slice(0, 2000),
    'W'.repeat(2000),
    'line\n'.repeat(400),
  ];
  const pages = await print(page, [
    withDetails(
      ...notes.map((note) => ({
        note,
        name: 'M'.repeat(80),
        manufacturer: '日本語'.repeat(26),
        tags: ['Щ'.repeat(40), '🔧'.repeat(20)],
      })),
    ),
  ]);
  const text = pages.map((each) => each.text).join(' ');
  expect(text.match(/W/g)).toHaveLength(2000);
  expect(text.match(/line(?! 2)/g)).toHaveLength(400);
});

test("users' text prints as typed", async ({ page }) => {
  const subject = withDetails({ note: `${MARKUP}\nКотёл 锅炉 Λέβητας\nمضخة المياه`, name: '<b>x</b>' });
  Object.assign(subject.scan, { name: MARKUP, portsSnapshot: [{ port: 502, label: '<i>&amp;' }] });
  const [cover, table] = await print(page, [subject], {
    cover: true,
    company: { name: MARKUP, address: MARKUP, logo: null },
  });
  expect(cover.text).toContain(MARKUP);
  for (const typed of [MARKUP, '<b>x</b>', '502 <i>&amp;', 'Котёл']) expect(table.text).toContain(typed);
  await expect(page.locator('script, img, i')).toHaveCount(0);
  await expect(page.locator('body')).toContainText('锅炉');
});

test('a comparison', async ({ page }) => {
  const later = plant(9, { name: 'Service visit' });
  later.hosts.splice(0, 3, host('10.0.0.1', [80], [502]), host('10.0.0.2', [], [], { caveat: 'tooSlow' }));
  const [, changes] = await print(page, compareScans(plant(8, { startedAt: 1e12 }), later), {
    make: comparisonReport,
    cover: true,
    logo: [900, 300],
  });
  expect(changes.text).toMatch(
    /Earlier: Commissioning.*Later: Service visit.*502 Modbus\/TCP \(refused\).*Slower than the timeout/,
  );
});
