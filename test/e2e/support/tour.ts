import { expect } from '@playwright/test';
import { SCAN_TIME, type Driver } from './driver';
import { drawLogo } from './pictures';

type Look = (name: string) => Promise<void>;

async function firstLaunch(app: Driver, look: Look) {
  const { t } = app;
  await expect(app.button(t('onboarding.continue'))).toBeVisible();
  await look('onboarding');
  await app.checkbox(t('onboarding.pledge')).click();
  await app.tap(t('onboarding.continue'));
  await expect(app.text(t('home.empty'))).toBeVisible();
  await look('home-empty');
  await app.tab(t('tabs.projects'));
  await look('projects-empty');
  await app.tab(t('tabs.portSets'));
  await look('port-sets-free');
  await app.tab(t('tabs.settings'));
  await look('settings');
  await app.row(t('settings.scanDefaults'));
  await app.field(t('probe.field.timeoutMs.label')).fill('50');
  await look('scan-defaults');
  await app.tap(t('common.cancel'));
  await look('discard-dialog');
  await app.answer(t('discard.confirm'));
  await app.row(t('company.title'));
  await app.field(t('company.name')).fill('Nord Automation Ltd');
  await app.field(t('company.address')).fill('12 Canal Road\nLeeds LS12 2AB');
  await app.chooseLogo('logo.png', await drawLogo(app.page, 900, 300));
  await expect(app.button(t('company.removeLogo'))).toBeVisible();
  await look('company');
  await app.save();
  await app.tab(t('tabs.home'));
}

async function freeScan(app: Driver, look: Look) {
  const { t } = app;
  await app.newScan('8.8.8.0/24');
  await expect(app.text(t('targets.public'))).toBeVisible();
  await look('new-scan-refused');
  await app.tap(t('savedTargets.pick'));
  await look('saved-targets-empty');
  await app.answer(t('common.close'));
  await app.field(t('scope.target')).fill('192.168.1.0/26');
  await app.row(t('newScan.leaveOut'));
  await app.field(t('newScan.leaveOutList')).fill('192.168.1.50-53');
  await app.row(t('newScan.advanced'));
  await app.field(t('probe.field.concurrency.label')).fill('16');
  await look('new-scan-options');
  await app.tap(t('savedTargets.save'));
  await app.field(t('common.name')).fill('Filler cell');
  await look('name-dialog');
  await app.save();
  await app.tap(t('savedTargets.pick'));
  await look('saved-targets');
  await app.answer(t('common.close'));
  await app.tap(t('newScan.portSet', { name: t('portSet.default') }));
  await look('port-set-picker');
  await app.answer(t('common.close'));
  await app.tap(t('newScan.start'));
  await app.tap(t('progress.pause'));
  await expect(app.button(t('resume.action'))).toBeVisible();
  await look('progress-paused');
  await app.back();
  await look('home-unfinished');
  await app.part('scan-card').getByRole('button').first().click();
  await look('results-partial');
  await app.demo('Give the phone another address');
  await app.tap(t('resume.action'));
  await expect(app.dialog()).toBeVisible();
  await look('resume-dialog');
  await app.answer(t('resume.confirm'));
  await expect(app.button(t('results.scanAgain'))).toBeVisible(SCAN_TIME);
  await look('results-free');
  await app.checkbox(t('map.title')).click();
  await look('results-map');
  await app.checkbox(t('map.title')).click();
  await app.page.getByRole('searchbox').fill('nothing like it');
  await expect(app.text(t('results.noMatch'))).toBeVisible();
  await look('results-no-match');
  await app.tap(t('common.clearSearch'));
  await app.part('scan-summary').click();
  await look('scan-details');
  await app.answer(t('common.close'));
  await app.tap(t('meanings.title'));
  await look('meanings');
  await app.answer(t('common.close'));
  await app.tap(t('results.actions'));
  await look('scan-menu');
  await app.answer(t('results.pin'));
  await app.rename('Line 2 commissioning');
}

async function premiumJob(app: Driver, look: Look) {
  const { t } = app;
  await app.tap(t('compare.title'));
  await expect(app.button(t('premium.buy'))).toBeEnabled();
  await look('paywall');
  await app.tap(t('premium.buy'));
  await expect(app.text(t('compare.nothing'))).toBeVisible();
  await look('compare-empty');
  await app.back();
  await app.describe('192.168.1.2', {
    manufacturer: 'Hirschmann',
    tags: 'cabinet 4, ring',
    note: 'Spare patch lead on port 7.',
  });
  await app.markNeverProbe('192.168.1.1');
  await app.openHost('192.168.1.2');
  await look('host-detail');
  await app.row(t('device.tags'));
  await look('device-editor');
  await app.tap(t('common.cancel'));
  await app.home();
  await app.createProject('Bottling line 2', '192.168.1.0/26');
  await look('project-empty');
  await app.tap(t('project.actions'));
  await look('project-menu');
  await app.answer(t('project.edit'));
  await look('project-editor');
  await app.tap(t('project.delete'));
  await look('project-delete');
  await app.answer(t('common.cancel'));
  await app.tap(t('common.cancel'));
  await app.back();
  await look('projects');
  await app.tab(t('tabs.home'));
  await app.tap(/^Line 2 commissioning/);
  await app.menu(t('move.action'));
  await look('project-picker');
  await app.radio(/^Bottling line 2/).click();
  await look('move-dialog');
  await app.answer(t('move.copy'));
  await expect(app.part('scan-summary')).toContainText('Bottling line 2');
  await app.demo('Later visit');
  await app.finish(t('results.scanAgain'));
  await app.tap(t('compare.title'));
  await look('compare');
  await app.tap(/^Line 2 commissioning/);
  await look('compare-picker');
  await app.answer(t('common.close'));
  await app.tap(t('export.comparison'));
  await look('export-comparison');
  await app.back();
  await app.back();
  await app.tap(t('export.title'));
  await look('export');
  await app.tap(t('export.choose'));
  await look('export-picker');
  await app.answer(t('common.close'));
  await app.home();
  await look('home');
}

async function portSetsAndFaults(app: Driver, look: Look) {
  const { t } = app;
  await app.checkbox(t('scans.archived')).click();
  await look('home-archive');
  await app.tab(t('tabs.portSets'));
  await app.tap(t('portSet.new'));
  await app.field(t('common.name')).fill('Packaging');
  await app.tap(t('portSet.catalogue'));
  await app.page.getByRole('searchbox').fill('modbus');
  await app.checkbox('502 Modbus/TCP').click();
  await look('catalogue');
  await app.answer(t('common.close'));
  await app.tap(t('portSet.addPort'));
  await app.field(t('portSet.portOfRow', { row: 2 })).fill('70000');
  await app.save();
  await look('port-set-editor');
  await app.field(t('portSet.portOfRow', { row: 2 })).fill('102');
  await app.save();
  await expect(app.button(t('portSet.new'))).toBeVisible();
  await look('port-sets');
  await app.tab(t('tabs.home'));
  await app.demo('Deny local network permission');
  await app.newScan('192.168.1.0/29');
  await app.button(t('marks.clear')).last().scrollIntoViewIfNeeded();
  await look('new-scan-marks');
  await app.tap(t('newScan.start'));
  await expect(app.dialog()).toBeVisible();
  await look('permission-dialog');
  await app.answer(t('common.cancel'));
  await look('progress-interrupted');
}

/** Goes through every screen, sheet and dialog from a fresh install, stopping at each for a look. */
export async function tour(app: Driver, look: Look) {
  await app.open({ settings: { safetyAccepted: false } });
  for (const leg of [firstLaunch, freeScan, premiumJob, portSetsAndFaults]) {
    await leg(app, async (name) => {
      await expect(app.page.getByRole('progressbar', { name: app.t('common.loading') })).toHaveCount(0);
      // Lists and sheets lay themselves out over a few frames.
      await app.page.waitForTimeout(150);
      await look(name);
    });
  }
}
