import { expect, type Locator, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { i18n } from '../../../src/i18n';

export const SCAN_TIME = { timeout: 60_000 };

/** Uses the app as a person would. */
export class Driver {
  t = i18n.getFixedT('en');

  /** Every probe that the page has asked the relay for. */
  readonly probes: { ip: string; port: number }[] = [];

  constructor(readonly page: Page) {
    page.on('websocket', (socket) =>
      socket.on('framesent', ({ payload }) => {
        if (payload.includes('"method":"probe"')) this.probes.push(JSON.parse(String(payload)).argument);
      }),
    );
  }

  probed = () => [...new Set(this.probes.map(({ ip }) => ip))].sort();

  /** Launches the app, by default past its onboarding. */
  async open({ premium = false, settings = {}, demo = {} } = {}) {
    const stored = {
      settings: JSON.stringify({ safetyAccepted: true, ...settings }),
      'dev.demo': JSON.stringify(demo),
      ...(premium && { 'dev.entitlement': 'yearly' }),
    };
    await this.page.addInitScript((items) => {
      if (location.protocol === 'http:' && localStorage.length === 0) Object.assign(localStorage, items);
    }, stored);
    await this.page.goto('/');
  }

  button = (name: string | RegExp, within: Page | Locator = this.page) =>
    within.getByRole('button', { name, exact: true });
  checkbox = (name: string | RegExp) => this.page.getByRole('checkbox', { name });
  radio = (name: string | RegExp) => this.page.getByRole('radio', { name, exact: true });
  field = (name: string) => this.page.getByRole('textbox', { name, exact: true });
  heading = (name: string) => this.page.getByRole('heading', { name, exact: true });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  part = (testId: string) => this.page.getByTestId(testId).filter({ visible: true });
  figure = (label: string) => this.page.getByRole('group', { name: `${label}:` });
  dialog = () => this.page.getByRole('dialog').last();
  host = (ip: string) => this.part('host-card').filter({ has: this.page.getByText(ip, { exact: true }) });

  /** Texts from top to bottom. A recycling list keeps its elements in another order. */
  inOrder = (testId: string) =>
    this.part(testId).evaluateAll((parts) =>
      parts
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((part) => part.textContent),
    );

  tap = (name: string | RegExp) => this.button(name).click();
  /** Taps a row, whose name goes on with its value. */
  row = (title: string) => this.tap(new RegExp(`^${title}(\\s|$)`));
  answer = (name: string | RegExp) => this.button(name, this.dialog()).click();
  tab = (name: string) => this.page.getByRole('tab', { name }).click();
  back = () => this.tap(this.t('common.back'));
  save = () => this.tap(this.t('common.save'));

  async home() {
    const back = this.button(this.t('common.back'));
    const tabs = this.page.getByRole('tablist');
    for (;;) {
      await expect(back.or(tabs)).toBeVisible();
      if (await tabs.isVisible()) return this.tab(this.t('tabs.home'));
      await back.click();
    }
  }

  async newScan(target: string) {
    await this.tap(this.t('newScan.title'));
    await this.field(this.t('scope.target')).fill(target);
  }

  async finish(startButton: string = this.t('newScan.start')) {
    await this.tap(startButton);
    await expect(this.heading(this.t('progress.title'))).toBeVisible();
    await this.results();
  }

  results = () => expect(this.part('scan-summary')).toBeVisible(SCAN_TIME);

  async scan(target: string) {
    await this.newScan(target);
    await this.finish();
  }

  async menu(action: string) {
    await this.tap(this.t('results.actions'));
    await this.answer(new RegExp(`^${action}`));
  }

  async rename(name: string) {
    await this.menu(this.t('results.rename'));
    await this.field(this.t('common.name')).fill(name);
    await this.save();
    await expect(this.heading(name)).toBeVisible();
  }

  /** Scrolls a virtualized list down from its top until `row` is mounted. */
  async scrollToRow(row: Locator) {
    const { width, height } = this.page.viewportSize();
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, -100_000);
    await expect(async () => {
      if ((await row.count()) === 0) await this.page.mouse.wheel(0, height / 2);
      await expect(row).toBeAttached({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 20_000 });
  }

  async openHost(ip: string) {
    await this.scrollToRow(this.host(ip));
    await this.host(ip).click();
  }

  /** From Results and back. */
  async describe(ip: string, details: Partial<Record<'name' | 'manufacturer' | 'tags' | 'note', string>>) {
    await this.openHost(ip);
    await this.row(this.t('device.manufacturer'));
    for (const key of ['name', 'manufacturer', 'tags', 'note'] as const) {
      if (details[key]) await this.field(this.t(`device.${key}`)).fill(details[key]);
    }
    await this.save();
    await this.back();
  }

  /** From Results and back. */
  async markNeverProbe(ip: string) {
    await this.openHost(ip);
    await this.checkbox(this.t('device.neverProbe')).click();
    await expect(this.button(this.t('host.checkAgain'))).toBeDisabled();
    await this.back();
  }

  /** From a tab to the new project's own screen. */
  async createProject(name: string, target: string) {
    const { t } = this;
    await this.tab(t('tabs.projects'));
    await this.tap(t('project.new'));
    await this.field(t('common.name')).fill(name);
    await this.field(t('project.site')).fill('Northfield');
    await this.field(t('project.customer')).fill('Müller Getränke GmbH');
    await this.tap(t('project.addTarget'));
    await this.field(t('project.targetNumber', { row: 1 })).fill(target);
    await this.save();
    await expect(this.heading(name)).toBeVisible();
  }

  /** Flips a switch of the demo panel. */
  async demo(label: string) {
    await this.tap('Demo network');
    await this.page.getByLabel(label).click();
    await this.tap('Close panel');
  }

  /** From the next launch on, the phone's clock is this much further ahead. */
  moveClock = (ms: number) =>
    this.page.addInitScript((ahead) => {
      const { now } = Date;
      Date.now = () => now() + ahead;
    }, ms);

  setVisibility = (value: 'hidden' | 'visible') =>
    this.page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  async chooseLogo(name: string, buffer: Buffer) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(this.t('company.chooseLogo'));
    await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  async download(button: string) {
    const started = this.page.waitForEvent('download', SCAN_TIME);
    await this.tap(button);
    const file = await started;
    return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
  }
}
