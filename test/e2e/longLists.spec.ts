import { expect, test } from './support/fixtures';

test('Results keeps its list virtualized while Host detail covers it', async ({ app, page }) => {
  await app.open({ settings: { concurrency: 64 } });
  await app.scan('10.99.0.0/25');
  await app.host('10.99.0.1').click();
  await expect(app.part('port-row')).toHaveCount(10);

  const renderedRowCount = await page.getByTestId('host-card').count();
  expect(renderedRowCount).toBeLessThan(30);
});
