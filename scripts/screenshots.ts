import type { Page } from '@playwright/test';
import { tmpdir } from 'node:os';
import { SCAN_TIME } from '../test/e2e/support/driver';
import { expect, test } from '../test/e2e/support/fixtures';
import { drawLogo } from '../test/e2e/support/pictures';
import { tour } from '../test/e2e/support/tour';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every state, ${colorScheme}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    let count = 0;
    await tour(app, async (name) => {
      await page.screenshot({
        path: `${tmpdir()}/portcall-screens/${colorScheme}/${String(++count).padStart(2, '0')}-${name}.png`,
      });
    });
  });
}

async function saveStrip(page: Page, screenshots: Buffer[]) {
  await page.setViewportSize({ width: 1000, height: 440 });
  const images = screenshots.map(
    (screenshot) => `<img src="data:image/png;base64,${screenshot.toString('base64')}">`,
  );
  await page.setContent(`<style>body { display: flex; gap: 8px; margin: 0; padding: 8px; background: #8c8c8c }
    img { flex: 1; min-width: 0; border-radius: 12px }</style>${images.join('')}`);
  await page.screenshot({ path: 'docs/images/screens.png', clip: { x: 0, y: 0, width: 1000, height: 440 } });
}

test.describe(() => {
  test.use({ deviceScaleFactor: 2, viewport: { width: 390, height: 868 } });

  test('pictures for the docs', async ({ app, page, context }) => {
    let report = '';
    page.on('websocket', (socket) =>
      socket.on('framesent', ({ payload }) => {
        if (payload.includes('"print"')) report = JSON.parse(String(payload)).argument.html;
      }),
    );
    const screenshots: Buffer[] = [];
    const captureScreenshot = async () => {
      await expect(app.text('Scan completed')).toBeHidden();
      await page.mouse.move(0, 0);
      // Longer than Expo's refresh indicator, which shows when a test writes a file in the project.
      await page.waitForTimeout(1500);
      screenshots.push(await page.screenshot());
    };

    await app.open({
      premium: true,
      settings: {
        companyName: 'Nord Automation Ltd',
        companyAddressBlock: '12 Canal Road\nLeeds LS12 2AB',
        exportCover: false,
      },
    });
    await app.createProject('Bottling line 2', '192.168.1.0/24');
    await app.tap('New scan');
    await app.checkbox('20000 DNP3').click();
    await captureScreenshot();
    await page.emulateMedia({ colorScheme: 'dark' });
    await app.tap('Start');
    await expect(app.text(/^[45]\d%$/)).toBeVisible(SCAN_TIME);
    await captureScreenshot();
    await page.emulateMedia({ colorScheme: 'light' });
    await app.results();
    await app.rename('Line 2 commissioning');
    await app.describe('192.168.1.2', { manufacturer: 'Hirschmann', tags: 'cabinet 4' });
    await app.describe('192.168.1.10', {
      manufacturer: 'Schneider Electric',
      tags: 'cabinet 4, steam',
      note: 'Boiler PLC. Spare patch lead on port 7.',
    });
    await captureScreenshot();
    await app.host('192.168.1.10').click();
    await captureScreenshot();
    await app.back();
    await app.describe('192.168.1.11', { manufacturer: 'Siemens', tags: 'filler' });

    await app.tap('Export');
    await app.row('Company details');
    await app.chooseLogo('logo.png', await drawLogo(page, 900, 300));
    await expect(app.button('Remove logo')).toBeVisible();
    await app.save();
    await app.download('Generate PDF');
    await app.back();

    await app.demo('Later visit');
    await app.finish('Scan again');
    await app.rename('Service visit');
    await app.tap('Compare');
    await captureScreenshot();

    const canvas = await context.newPage();
    await saveStrip(canvas, screenshots);
    await canvas.setContent(report);
    await canvas.locator('section').first().screenshot({ path: 'docs/images/report.png' });
  });
});
