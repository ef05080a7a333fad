import { AxeBuilder } from '@axe-core/playwright';
import { i18n } from '../../src/i18n';
import { expect, test } from './support/fixtures';
import { doubleText, layoutFaults } from './support/layout';
import { tour } from './support/tour';

const VARIANTS = [
  { name: 'light-320', colorScheme: 'light', locale: 'en-GB', width: 320, height: 640, axe: true },
  { name: 'dark-german-tablet', colorScheme: 'dark', locale: 'de-DE', width: 820, height: 1180, axe: true },
  {
    name: 'german-320-double-text',
    colorScheme: 'light',
    locale: 'de-DE',
    width: 320,
    height: 640,
    large: true,
  },
];

for (const { name, colorScheme, locale, width, height, axe, large } of VARIANTS) {
  test.describe(name, () => {
    test.use({ colorScheme, locale, viewport: { width, height } });

    test('every screen, sheet and dialog is accessible and unclipped, and asks nothing beyond localhost', async ({
      app,
      page,
    }) => {
      test.setTimeout(420_000);
      app.t = i18n.getFixedT(locale.slice(0, 2));
      await tour(app, async (state) => {
        if (large) await doubleText(page);
        await expect.soft.poll(() => layoutFaults(page), { message: state, timeout: 3000 }).toEqual([]);
        if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${name}/${state}.png` });
        if (!axe) return;
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({ resultTypes: ['violations'] })
          .analyze();
        const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect
          .soft(
            grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            state,
          )
          .toEqual([]);
      });
    });
  });
}
