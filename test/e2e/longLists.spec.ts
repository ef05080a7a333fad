import { expect, test } from './support/fixtures';

test('Results keeps its list virtualized while Host detail covers it', async ({ app, page }) => {
  await app.open({ settings: { concurrency: 64 } });
  await app.scan('10.99.0.0/25');
  await app.host('10.99.0.1').click();
  await expect(app.part('port-row')).toHaveCount(10);

  const renderedRowCount = await page.getByTestId('host-card').count();
  expect(renderedRowCount).toBeLessThan(30);
});

test('the search text survives scrolling to the end of Results and back', async ({ app, page }) => {
  await app.open({ settings: { concurrency: 64 } });
  await app.scan('10.99.0.0/26');
  await page.getByRole('searchbox').fill('10.99');
  await page.getByRole('searchbox').hover();

  await page.mouse.wheel(0, 100_000);
  await expect(app.host('10.99.0.60')).toBeInViewport();
  await page.mouse.wheel(0, -100_000);

  await expect(page.getByRole('searchbox')).toBeInViewport();
  await expect(page.getByRole('searchbox')).toHaveValue('10.99');
});
