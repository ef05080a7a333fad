import type { Page } from '@playwright/test';

/** Draws a company's logo of any size. */
export async function drawLogo(page: Page, width: number, height: number, type = 'image/png') {
  const uri = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: size.width,
        height: size.height,
      });
      const pen = canvas.getContext('2d')!;
      const unit = Math.min(size.width / 4.2, size.height / 1.8);
      pen.fillStyle = '#08979c';
      pen.roundRect(0, 0, size.width, size.height, unit / 3);
      pen.fill();
      Object.assign(pen, {
        fillStyle: '#fff',
        font: `bold ${unit}px sans-serif`,
        textAlign: 'center',
        textBaseline: 'middle',
      });
      pen.fillText('NORD', size.width / 2, size.height / 2);
      return canvas.toDataURL(size.type);
    },
    { width, height, type },
  );
  return Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
}
