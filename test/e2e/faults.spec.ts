import { readPdf } from '../support/readPdf';
import { expect, test } from './support/fixtures';

test('a scan goes on behind other screens, is interrupted in the background, and stops for good', async ({
  app,
  page,
}) => {
  await app.open();
  await app.newScan('10.20.0.0/24');
  await app.button('Start').dblclick({ delay: 60 });
  await expect(app.button('Pause')).toBeVisible();
  await app.back();
  await expect(app.part('scan-card')).toHaveText([/Running at/]);
  await app.tap('New scan');
  await expect(app.text('Another scan is running.')).toBeVisible();
  await app.back();
  await app.tap(/Running at/);

  await app.setVisibility('hidden');
  await app.setVisibility('visible');
  await expect(app.text('it never scans in the background')).toBeVisible();
  app.probes.length = 0;
  await page.waitForTimeout(1000);
  expect(app.probes).toEqual([]);

  await app.button('Resume').dblclick({ delay: 60 });
  await expect(app.part('current-ip')).toBeVisible();
  await app.tap('Stop');
  await expect(app.text('Partial result')).toBeVisible();
  await expect(app.text('No active hosts found')).toBeHidden();
  await app.home();
  await app.scan('192.168.1.3-6');
  await expect(app.text('No active hosts found in this range.')).toBeVisible();
});

test('without a network Start is disabled, and losing it interrupts a scan', async ({ app, page }) => {
  await app.open({ demo: { networkDown: true } });
  await app.newScan('192.168.1.0/26');
  await expect(app.text('Connect to the network you want to check.')).toBeVisible();
  await expect(app.button('Start')).toBeDisabled();
  await app.demo('Drop the network');
  await app.tap('Start');
  await expect(app.button('Pause')).toBeVisible();
  await app.demo('Drop the network');
  await expect(app.text('The phone lost the network.')).toBeVisible();
  await app.demo('Drop the network');

  await app.moveClock(16 * 60_000);
  await page.reload();
  await app.tap('Resume');
  await expect(app.dialog()).toContainText(/Scan began: .*\d\d:\d\d\. It last ran over 15 minutes ago/);
  await app.finish('Same network, resume');
  await expect(app.figure('Active')).toHaveAccessibleName('Active: 14');
});

test('a denied permission halts the scan and leads to the system settings', async ({ app }) => {
  await app.open({ demo: { permissionDenied: true } });
  await app.newScan('192.168.1.10-13');
  await app.tap('Start');
  await app.answer('Open settings');
  await expect(app.text('A phone opens its system settings here.')).toBeVisible();
  await app.demo('Deny local network permission');
  await app.finish('Resume');
  await expect(app.figure('Active')).toHaveAccessibleName('Active: 4');
});

test('Results and the PDF say when a proxy answers for a range', async ({ app }) => {
  await app.open({ premium: true });
  await app.scan('10.99.0.0/28');
  await expect(app.text('13 addresses gave the same answers.')).toBeVisible();
  await app.checkbox('Only hosts that differ').check();
  await expect(app.part('host-ip')).toHaveText(['10.99.0.7']);
  await app.tap('Export');
  const pages = await readPdf((await app.download('Generate PDF')).bytes);
  expect(pages[1].text).toContain('A firewall or proxy is probably answering');
});

test("a database that won't open gets a screen, and opens whole later", async ({ app, page, context }) => {
  await app.open();
  await app.scan('192.168.1.10');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText("Your data couldn't be opened")).toBeVisible();
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByText('1 active')).toBeVisible();
});

test.describe(() => {
  test.use({ expectedErrors: /Staged crash/ });

  test('a crash shows a screen, and interrupts the running scan', async ({ app, page }) => {
    await app.open();
    await app.newScan('10.20.0.0/24');
    await app.tap('Start');
    await expect(app.part('current-ip')).toBeVisible();
    const mend = await page.evaluateHandle(() => {
      const { prototype } = Intl.NumberFormat;
      const format = Object.getOwnPropertyDescriptor(prototype, 'format');
      Object.defineProperty(prototype, 'format', {
        get() {
          throw new Error('Staged crash');
        },
      });
      return () => void Object.defineProperty(prototype, 'format', format);
    });
    await expect(app.text('Something went wrong')).toBeVisible();
    await mend.evaluate((run) => run());
    // The bundler's own error overlay lies on top.
    await app.button('Try again').dispatchEvent('click');
    await expect(app.text(/Interrupted at/)).toBeVisible();
  });
});
