import { readFileSync } from 'node:fs';
import { launchChromium } from '../dev/node/chromium';
import { lightPalette } from '../src/theme/colors';

// Android crops an adaptive icon to its middle two thirds.
const ICONS = [
  { name: 'icon', size: 1024, scale: 1, ground: lightPalette.accent, radius: 0 },
  { name: 'adaptive-icon', size: 1024, scale: 0.68, ground: 'none', radius: 0 },
  { name: 'splash', size: 1024, scale: 1, ground: 'none', radius: 0 },
  { name: 'favicon', size: 96, scale: 1.15, ground: lightPalette.accent, radius: 22 },
];

async function main() {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await launchChromium();
  for (const { name, size, scale, ground, radius } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0; overflow: hidden } svg { display: block; scale: ${scale} }</style>
      <div style="background: ${ground}; border-radius: ${radius}%">${mark}</div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
