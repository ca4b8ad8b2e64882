import { expect, shown, shownText, test } from './app';

test.use({ locale: 'de-DE' });

test('the device language is used, with its dates, and no other is loaded', async ({ page }) => {
  const loaded: string[] = [];
  page.on('request', (request) => loaded.push(new URL(request.url()).pathname));
  await page.goto('/calendar/month/2027-01-06');
  await expect(shown(page, 'tab-calendar')).toHaveAttribute('aria-label', 'Kalender');
  await expect(shownText(page, 'Januar 2027')).toBeVisible();
  expect(loaded.filter((path) => /\/(de|fr|ru|ja)-\w+\.js$/.test(path))).toHaveLength(1);
});
