import { readPdf } from '../support/readPdf';
import { SCAN_TIME } from './support/driver';
import { expect, inLine, test } from './support/fixtures';
import { drawLogo } from './support/pictures';

test('1. Onboarding gate', async ({ app, page }) => {
  await page.goto('/');
  await app.button('Continue').click({ force: true });
  await expect(app.button('Continue')).toBeDisabled();
  await app.checkbox('I will scan only networks I own or maintain').check();
  await app.tap('Continue');
  await expect(app.text('No scans yet. Start your first check.')).toBeVisible();
  await page.reload();
  await expect(app.heading('Unfiled')).toBeVisible();
});

test('2. Public range rejected', async ({ app }) => {
  await app.open();
  await app.newScan('8.8.8.0/24');
  await expect(app.text('Only private or local addresses can be checked.')).toBeVisible();
  await expect(app.button('Start')).toBeDisabled();
});

test('3. Range size limit', async ({ app }) => {
  await app.open();
  await app.newScan('10.0.0.0/21');
  await expect(app.text('The maximum is 1,024 hosts')).toBeVisible();
  await expect(app.button('Start')).toBeDisabled();
});

test('4. Active host found', async ({ app }) => {
  await app.open();
  await app.newScan('192.168.1.0/28');
  await expect(app.part('target-preview')).toContainText('192.168.1.1 – 192.168.1.14');
  await app.tap('Start');
  await expect(app.figure('Hosts')).toContainText('/14');
  await app.results();
  await expect(app.host('192.168.1.10')).toContainText('502 Modbus/TCP');
  await expect(app.figure('Active')).toHaveAccessibleName('Active: 6');
});

test('5. Closed port still marks the host active', async ({ app }) => {
  await app.open();
  await app.scan('192.168.1.21');
  await expect(app.host('192.168.1.21')).toContainText('All ports closed');
  await app.host('192.168.1.21').click();
  await expect(app.part('port-row')).toHaveText(Array(10).fill(/\d ms ?Closed$/));
  await expect(app.text(/^Active$/)).toBeVisible();
});

test('6. Resume', async ({ app, page }) => {
  await app.open();
  for (const name of ['New scan', 'This network', 'Start']) await app.tap(name);
  await expect(app.text(/^(3[5-9]|[45]\d)%$/)).toBeVisible(SCAN_TIME);
  await page.reload();
  await expect(app.text(/Interrupted at [3-6]\d%/)).toBeVisible();

  app.probes.length = 0;
  await app.finish('Resume');
  expect(app.probed()).not.toContain('192.168.1.3');
  expect(app.probed()).toContain('192.168.1.254');
  await expect(app.figure('Checked')).toHaveAccessibleName('Checked: 254');
  await expect(app.figure('Active')).toHaveAccessibleName('Active: 20');
  await expect(app.host('192.168.1.10')).toContainText('502 Modbus/TCP');
});

test('7. Search', async ({ app, page }) => {
  await app.open({ premium: true });
  await app.scan('192.168.1.10-13');
  await app.describe('192.168.1.11', { note: 'boiler PLC' });
  await page.getByRole('searchbox').fill('boiler');
  await expect(app.part('host-ip')).toHaveText(inLine(11));
  await expect(page.getByRole('img', { name: 'Has a note' })).toBeVisible();
});

test('8. Compare', async ({ app }) => {
  await app.open({ premium: true });
  await app.scan('192.168.1.10/31');
  await app.home();
  await app.demo('Later visit');
  await app.scan('192.168.001.011 / 31');
  await app.tap('Compare');
  await app.radio('Opened 1').click();
  await expect(app.part('change-card')).toHaveText([/192.168.1.10.*opened ports: 80/i]);
});

test('9. Premium gate', async ({ app }) => {
  await app.open();
  await app.scan('192.168.1.10');
  await app.tap('Export');
  await expect(app.heading('Portcall Premium')).toBeVisible();
  await app.button('Buy').dblclick();
  await expect(app.heading('Export')).toBeVisible();
  const pages = await readPdf((await app.download('Generate PDF')).bytes);
  expect(pages[1].text).toContain('plc-steam');
});

test('10. PDF content', async ({ app, page }) => {
  await app.open({ premium: true, settings: { exportOrder: 'name', exportCover: false } });
  await app.tab('Settings');
  await app.row('Company details');
  await app.field('Company name').fill('Nord Automation');
  await app.chooseLogo('logo.png', await drawLogo(page, 1920, 600));
  await expect(app.button('Remove logo')).toBeVisible();
  await app.save();
  await app.createProject('Bottling line 2', '192.168.1.0/28');
  await app.tap('New scan');
  await app.finish();
  await app.tap('Export');
  await app.radio('IP').click();
  await app.checkbox('Cover page').click();

  const { name, bytes } = await app.download('Generate PDF');
  const [cover, hosts] = await readPdf(bytes);
  expect(name).toMatch(/^Bottling-line-2-\d{4}-\d\d-\d\d\.pdf$/);
  expect(cover.images).toEqual([[960, 300]]);
  expect(cover.text).toMatch(/Nord Automation.*Bottling line 2.*Northfield.*Müller Getränke GmbH/);
  expect(hosts.text.split('IP address')[1].match(/192\.168\.1\.\d+/g)).toEqual(inLine(1, 2, 10, 11, 12, 13));
});

test('11. IPv6 single', async ({ app }) => {
  await app.open();
  await app.newScan('fd00::1/64');
  await expect(app.text("IPv6 ranges can't be checked.")).toBeVisible();
  await expect(app.button('Start')).toBeDisabled();
  await app.field('Target').fill('fd00::1');
  await expect(app.part('target-preview')).toContainText('1 host');
  await app.finish();
  await expect(app.host('fd00::1')).toContainText('443 HTTPS');
});

test('12. Offline premium', async ({ app, page }) => {
  await app.open({ premium: true });
  await app.tab('Settings');
  await expect(app.text(/^Active$/)).toBeVisible();
  await app.demo('Break billing');
  await page.reload();
  await app.tab('Port sets');
  await app.tap('New port set');
  await expect(app.button('Add port')).toBeVisible();
});
