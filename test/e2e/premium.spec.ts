import { readPdf } from '../support/readPdf';
import { expect, test } from './support/fixtures';

const DAY = 86_400_000;

test('every setback on the Paywall gets its message, and a purchase opens what was asked for', async ({
  app,
}) => {
  await app.open({ demo: { billing: 'fails' } });
  await app.newScan('192.168.1.10');
  await app.row('Project');
  await expect(app.text("The packages couldn't be loaded.")).toBeVisible();
  await app.demo('Purchases get cancelled');
  await app.tap('Try again');
  await app.tap('Buy');
  await expect(app.text('The purchase was cancelled.')).toBeVisible();
  await app.tap('Restore');
  await expect(app.text('No purchase was found')).toBeVisible();
  await app.demo('Break billing');
  await app.tap('Buy');
  await expect(app.text("The purchase didn't go through.")).toBeVisible();
  await app.tap('Close');
  await expect(app.dialog()).toBeHidden();

  await app.demo('Billing works');
  await app.row('Project');
  await app.tap('Buy');
  await app.answer('New project');
  await app.field('Name').fill('East works');
  await app.save();
  await expect(app.button('Project East works')).toBeVisible();
  await expect(app.field('Target')).toHaveValue('192.168.1.10');
});

test('premium warns, lapses without hiding anything, and returns with the store', async ({ app, page }) => {
  await app.open({ premium: true });
  await app.createProject('Boiler house', '192.168.1.10-11');
  await app.tap('New scan');
  await app.finish();
  await app.describe('192.168.1.10', { note: 'Spare lead on port 7' });
  await app.markNeverProbe('192.168.1.10');
  await app.demo('Break billing');

  await app.moveClock(6 * DAY);
  await page.reload();
  await expect(app.text('Premium needs to be confirmed')).toBeVisible();
  await app.moveClock(2 * DAY);
  await page.reload();
  await app.row('Boiler house');
  await app.tap(/2 active/);
  await app.finish('Scan again');
  await expect(app.part('host-ip')).toHaveText(['192.168.1.11']);
  await app.back();
  await app.host('192.168.1.10').click();
  await expect(app.text('Spare lead on port 7')).toBeVisible();
  await app.row('Note');
  await expect(app.heading('Portcall Premium')).toBeVisible();

  await app.demo('Billing works');
  await app.setVisibility('hidden');
  await app.setVisibility('visible');
  await expect(app.field('Note')).toHaveValue('Spare lead on port 7');
});

test('a port set is built, used by a project, and deleted without changing its scan', async ({
  app,
  page,
}) => {
  await app.open({ premium: true });
  await app.tab('Port sets');
  await app.tap('Duplicate');
  await expect(app.part('port-entry')).toHaveCount(10);
  await app.tap('Cancel');
  await app.tap('New port set');
  await app.field('Name').fill('Switches');
  await app.save();
  await expect(app.text('A port set holds 1 to 64 ports.')).toBeVisible();
  await app.tap('Catalogue');
  await page.getByRole('searchbox').fill('linux');
  await app.checkbox('22 SSH').check();
  await app.answer('Close');
  await app.tap('Add port');
  await app.field('Port, row 2').fill('22');
  await app.save();
  await expect(app.part('port-entry').nth(1)).toContainText('already in the set');
  await app.field('Port, row 2').fill('23');
  await expect(app.field('Label, row 2')).toHaveValue('Telnet');
  await app.save();

  await app.createProject('Ring', '192.168.1.2');
  await app.tap('Project actions');
  await app.answer('Edit project');
  await app.row('Default port set');
  await app.radio(/^Switches/).click();
  await app.save();
  await app.tap('New scan');
  await app.finish();
  await page.reload();
  await app.tab('Port sets');
  await app.tap('Edit');
  await app.tap('Remove row 1');
  await expect(app.field('Port, row 1')).toHaveValue('23');
  await app.tap('Delete port set');
  await app.answer('Delete');
  await app.tab('Projects');
  await app.row('Ring');
  await expect(app.text(/^Default$/)).toBeVisible();
  await app.tap(/1 active/);
  await app.host('192.168.1.2').click();
  await expect(app.part('port-row')).toHaveText([/22SSH.*Open/, /23Telnet.*Closed/]);
});

test('a scan moves with a copy of its details, and a deleted project leaves its scans or takes them', async ({
  app,
  page,
}) => {
  await app.open({ premium: true });
  await app.scan('192.168.1.10');
  await app.describe('192.168.1.10', { note: 'First note' });

  async function moveToNewProject(name) {
    await app.menu('Move to project');
    await app.answer('New project');
    await app.field('Name').fill(name);
    await app.save();
    await expect(app.dialog()).toContainText('192.168.1.10: First note');
    await app.answer('Move and copy details');
    await expect(app.part('scan-summary')).toContainText(name);
  }
  async function deleteProject(name, answer) {
    await page.reload();
    await app.row(name);
    await app.tap('Project actions');
    await app.answer('Delete project');
    await app.answer(answer);
    await expect(app.heading('Unfiled')).toBeVisible();
  }

  await moveToNewProject('North');
  await app.describe('192.168.1.10', { note: 'Second note' });
  await deleteProject('North', 'Move scans to Unfiled');
  await app.tap(/1 active/);
  await app.host('192.168.1.10').click();
  await expect(app.text(/First note\s+Second note/)).toBeVisible();
  await app.back();
  await moveToNewProject('South');
  await deleteProject('South', 'Delete scans too');
  await expect(app.text('No scans yet.')).toBeVisible();
});

test('a later visit is compared, filtered and exported', async ({ app }) => {
  await app.open({ premium: true });
  await app.newScan('192.168.1.10-88');
  await app.row('Leave out addresses');
  await app.field('Addresses to leave out').fill('192.168.1.12-40, 192.168.1.45-87');
  await app.finish();
  await app.tap('Compare');
  await expect(app.text('needs two completed scans')).toBeVisible();
  await app.demo('Later visit');
  await app.finish('Scan again');
  await app.tap('Compare');
  for (const [filter, change] of [
    ['New 1', /1\.88.*1883 MQTT/],
    ['Missing 1', /1\.41.*Was open: 502/],
    ['Closed 1', /1\.11.*4840 OPC UA \(refused\)/],
  ]) {
    await app.radio(filter).click();
    await expect(app.part('change-card')).toHaveText([change]);
  }
  await app.tap('Export comparison');
  const { name, bytes } = await app.download('Generate PDF');
  expect(name).toContain('comparison');
  expect((await readPdf(bytes))[1].text).toMatch(
    /New host.*1\.88.*Missing.*1\.41.*Opened ports: 80 HTTP.*Closed ports: 4840/,
  );
});
