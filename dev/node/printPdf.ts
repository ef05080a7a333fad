import type { PrintJob } from '../../src/services/documents';
import { launchChromium } from './chromium';

export async function printPdf({ html, width, height }: Omit<PrintJob, 'fileName'>): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    return await page.pdf({ width: `${width / 72}in`, height: `${height / 72}in`, printBackground: true });
  } finally {
    await browser.close();
  }
}
