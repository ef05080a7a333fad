import { launchChromium } from '../../../dev/node/chromium';

/** Waits out the bundler's first build, so that no test has to. */
export default async function warmUp({ projects }) {
  const browser = await launchChromium();
  const page = await browser.newPage({ locale: 'en-GB' });
  page.setDefaultTimeout(300_000);
  await page.goto(projects[0].use.baseURL);
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await browser.close();
}
