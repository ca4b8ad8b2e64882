import { expect, openApp, shown, test } from './app';

test('focus enters a sheet or dialog, and comes back to what opened it', async ({ page }) => {
  await openApp(page);
  const press = (key: string) => page.keyboard.press(key);

  await shown(page, 'plan-add').press('Enter');
  await shown(page, 'plan-title').fill('Essay');
  await shown(page, 'form-cancel').press('Space');
  await expect(shown(page, 'confirm')).toBeFocused();
  await press('Escape');
  await expect(shown(page, 'form-cancel')).toBeFocused();
  await page.keyboard.down('Enter');
  await expect(shown(page, 'confirm')).toBeFocused();
  // The key repeats while it is held.
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  await expect(shown(page, 'confirm')).toBeFocused();
  await press('Enter');
  await expect(shown(page, 'plan-add')).toBeFocused();
  await expect(shown(page, 'plan-add')).toHaveCSS('outline-style', 'solid');

  await shown(page, 'tab-me').press('Space');
  await shown(page, 'me-theme').press('Enter');
  await expect(shown(page, 'sheet-close')).toBeFocused();
  // Taking focus while it rose must not have scrolled the sheet off the window's foot.
  const lastRow = shown(page, 'me-theme-dark');
  const gap = () => lastRow.evaluate((row) => Math.round(innerHeight - row.getBoundingClientRect().bottom));
  await expect.poll(gap).toBe(20);
  await lastRow.press('Enter');
  await expect(shown(page, 'me-theme')).toBeFocused();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');

  await shown(page, 'me-theme').click();
  await expect(lastRow).toBeChecked();
  await page.mouse.click(100, 60);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
