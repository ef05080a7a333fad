import { expect, inLine, test } from './support/fixtures';

test('a scan is renamed, pinned, repeated, archived and deleted', async ({ app, page }) => {
  await app.open();
  await app.scan('192.168.1.10-11');
  await app.rename('Pump <station> & "co"');
  await app.menu('Pin');
  await app.finish('Scan again');
  await page.reload();
  await expect
    .poll(() => app.inOrder('scan-card'))
    .toEqual([expect.stringContaining('Pump <station> & "co"'), expect.stringContaining('2 active')]);
  await expect(app.heading('Pinned')).toBeVisible();
  await expect(app.part('range-title')).toContainText('192.168.1.10-192.168.1.11');

  await app.tap(/^Pump/);
  await app.menu('Archive');
  await expect(app.part('scan-summary')).toContainText('Archived');
  await page.reload();
  await expect(app.part('scan-card')).toHaveCount(1);
  await app.checkbox('Archived').check();
  await app.tap(/^Pump/);
  await app.menu('Delete');
  await app.answer('Delete');
  await expect(app.text('No archived scans.')).toBeVisible();
});

test('device details carry across scans, and are searched and sorted', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await app.scan('192.168.1.10-12');
  await app.radio('Name').click();
  await expect.poll(() => app.inOrder('host-ip')).toEqual(inLine(11, 10, 12));
  await app.describe('192.168.1.12', {
    name: 'Kühler',
    manufacturer: 'Weidmüller',
    tags: 'cabinet 4, steam',
  });
  await expect.poll(() => app.inOrder('host-ip')).toEqual(inLine(12, 11, 10));
  await app.radio('Open ports').click();
  await expect.poll(() => app.inOrder('host-ip')).toEqual(inLine(11, 10, 12));
  await page.getByRole('searchbox').fill('WEIDMULLER cabinet 102');
  await expect(app.part('host-ip')).toHaveText(inLine(12));

  await app.host('192.168.1.12').click();
  await app.tap('Copy address');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('192.168.1.12');
  await app.finish('Check this host again');
  await expect(app.part('host-card')).toHaveText([/Kühler · Weidmüller/]);

  await page.reload();
  await app.tap(/3 active/);
  await app.host('192.168.1.10').click();
  await expect(app.text('Name from reverse DNS')).toBeVisible();
  await app.row('Manufacturer');
  await expect(app.text('shared by every unfiled scan')).toBeVisible();
  await app.field('Manufacturer').fill('weid');
  await app.tap('Weidmüller');
  await app.field('Name').fill('x'.repeat(81));
  await app.save();
  await expect(app.text('The limit is 80 characters.')).toBeVisible();
  await app.tap('Cancel');
  await app.answer('Keep editing');
  await expect(app.field('Manufacturer')).toHaveValue('Weidmüller');
});

test('a saved target keeps what it leaves out, through Resume and Scan again', async ({ app, page }) => {
  await app.open();
  await app.newScan('192.168.1.10-14');
  await app.checkbox('502 Modbus/TCP').uncheck();
  await app.row('Leave out addresses');
  await app.field('Addresses to leave out').fill('192.168.1.0/24');
  await expect(app.text('Every address of this target is left out.')).toBeVisible();
  await expect(app.button('Start')).toBeDisabled();
  await app.field('Addresses to leave out').fill('192.168.1.11-12');
  await app.tap('Save target');
  await app.field('Name').fill('Cell');
  await app.save();
  await expect(app.text('Target saved')).toBeVisible();

  await page.reload();
  await app.tap('New scan');
  await app.tap('Saved');
  await app.tap('Rename Cell');
  await app.field('Name').fill('Filler');
  await app.save();
  await app.row('Filler');
  await app.tap('Start');
  await app.tap('Pause');
  await expect(app.figure('Hosts')).toContainText('/3');
  await page.reload();
  await app.finish('Resume');
  await app.finish('Scan again');
  await app.checkbox('Map').check();
  await expect(
    page.getByRole('img', {
      name: 'Address map. 1 with open ports, 1 active, none open, 1 with no answer, 2 left out',
    }),
  ).toBeVisible();
  expect(app.probed()).toEqual(inLine(10, 13, 14));
  expect(app.probes.filter(({ port }) => port === 502)).toEqual([]);

  await app.home();
  await app.tap('New scan');
  await app.tap(/^Last:/);
  await expect(app.text('2 left out')).toBeVisible();
  for (const box of await page.getByRole('checkbox').all()) await box.uncheck();
  await expect(app.text('Tick at least one port.')).toBeVisible();
  await app.tap('Saved');
  await app.tap('Delete Filler');
  await app.answer('Delete');
  await expect(app.text('No saved targets yet.')).toBeVisible();
});

test('"Never probe" holds in its project and in unfiled scans, until included or cleared', async ({
  app,
  page,
}) => {
  await app.open({ premium: true });
  await app.createProject('Boiler house', '192.168.1.10-11');
  await app.tap('New scan');
  await app.finish();
  await app.markNeverProbe('192.168.1.10');
  app.probes.length = 0;
  await app.finish('Scan again');
  await page.reload();
  await app.scan('192.168.1.10-11');
  expect(app.probed()).toEqual(inLine(11));

  await app.home();
  await app.newScan('192.168.1.10');
  await expect(app.text('Marked in Boiler house')).toBeVisible();
  await expect(app.button('Start')).toBeDisabled();
  await app.checkbox('Include in this scan').check();
  await app.finish();
  await expect(app.part('host-ip')).toHaveText(inLine(10));
  await app.tap('Scan again');
  await expect(app.dialog()).toContainText('Probe marked devices again?');
  await app.answer('Cancel');

  await app.home();
  await app.newScan('192.168.1.10');
  await app.tap('Clear mark');
  await app.answer('Clear mark');
  await expect(app.button('Start')).toBeEnabled();
});

test('settings are kept and used', async ({ app, page }) => {
  await app.open();
  await app.tab('Settings');
  await expect(app.text('1.0.0')).toBeVisible();
  await app.row('Scan defaults');
  await app.field('Timeout (ms)').fill('1,200');
  await app.field('Concurrency').fill('8');
  await app.save();
  await app.row('Replay onboarding');
  await app.checkbox('I will scan only').check();
  await app.tap('Continue');
  await app.radio('Dark').click();
  await app.radio('Deutsch').click();
  await expect(app.heading('Sprache')).toBeVisible();

  await page.reload();
  await app.tap('Neuer Scan');
  await expect(app.text('1200 ms · 8 gleichzeitig')).toBeVisible();
  await expect(app.field('Ziel')).toHaveCSS('background-color', 'rgb(31, 31, 31)');
  await app.field('Ziel').fill('192.168.1.200');
  await app.tap('Starten');
  await expect(app.host('192.168.1.200')).toContainText('Dieses Telefon');
});
