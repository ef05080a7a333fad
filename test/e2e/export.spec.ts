import Papa from 'papaparse';
import { readPdf } from '../support/readPdf';
import { expect, inLine, test } from './support/fixtures';
import { drawLogo } from './support/pictures';

test.use({ locale: 'en-US' });

test('a phone photo becomes the logo, and stays when another file is refused', async ({ app, page }) => {
  await app.open({ premium: true });
  await app.scan('192.168.1.10');
  await app.tap('Export');
  await app.row('Company details');
  const photo = await drawLogo(page, 3000, 4000, 'image/jpeg');
  await app.chooseLogo('IMG_0001', photo);
  await expect(app.button('Remove logo')).toBeVisible();
  await app.chooseLogo('logo.png', Buffer.from('%PDF-1.4'));
  await expect(app.text("That file isn't a PNG or JPEG picture.")).toBeVisible();
  await app.chooseLogo('cut.jpg', photo.subarray(0, 40));
  await expect(app.text("That picture couldn't be read")).toBeVisible();
  await app.save();
  const [cover] = await readPdf((await app.download('Generate PDF')).bytes);
  expect(cover).toMatchObject({ width: 612, images: [[360, 480]] });
});

test('several scans export with remembered choices, once per double tap, and a failure is shown', async ({
  app,
  page,
}) => {
  await app.open({ premium: true, settings: { companyName: 'Nord Automation' } });
  await app.scan('192.168.1.21');
  await app.home();
  await app.scan('192.168.1.10-11');
  await app.tap('Export');
  await app.radio('Open ports').click();
  await app.checkbox('Cover page').click();
  await app.checkbox('Company block').click();
  await expect(app.checkbox('Company block')).not.toBeChecked();

  await page.reload();
  await app.tap(/2 active/);
  await app.tap('Export');
  await app.tap('Choose scans');
  await app.checkbox(/^192.168.1.21/).check();
  await app.answer('Close');
  const pages = await readPdf((await app.download('Generate PDF')).bytes);
  expect(pages.map(({ text }) => text)).toEqual([
    expect.stringContaining('All ports closed'),
    expect.stringMatching(/plc-filler.*plc-steam/),
  ]);
  expect(pages[0].text).not.toContain('Nord');
  const csv = Papa.parse((await app.download('Export CSV')).bytes.toString(), { header: true }).data;
  expect(csv.map((line) => line['IP address'])).toEqual(inLine(21, 11, 10));

  const shares = await page.evaluateHandle(() => {
    const tries = [];
    HTMLAnchorElement.prototype.click = () => {
      tries.push('share');
      throw new Error('No share sheet');
    };
    return tries;
  });
  await app.button('Generate PDF').dblclick();
  await expect(app.text("the share sheet didn't open")).toBeVisible();
  await page.waitForTimeout(1000);
  expect(await shares.jsonValue()).toHaveLength(1);
});
