import AxeBuilder from '@axe-core/playwright';

import { expect, NOW, openApp, reopen, shown, test } from './app';
import { planRow, typePlan } from './steps/planList';

async function drag(page, row, distance: number) {
  const { x, y, width } = await row.boundingBox();
  const from = x + (distance > 0 ? 30 : width / 2);
  await page.mouse.move(from, y + 20);
  await page.mouse.down();
  await page.mouse.move(from + distance, y + 20, { steps: 8 });
  await page.mouse.up();
}

test('a swipe completes or deletes a row without opening it, and undo brings it back', async ({ page }) => {
  await openApp(page);
  await typePlan(page, 'Essay draft today');
  await shown(page, 'view-timeline').click();
  const row = planRow(page, 'Essay draft');
  await drag(page, row, 140);
  await expect(row.getByTestId('check-in-completed')).toBeChecked();
  await expect(page).toHaveURL(/\/plans$/);
  await row.hover();
  await drag(page, row, -140);
  await expect(row).toHaveCount(0);
  await shown(page, 'toast-action').click();
  await expect(row).toBeVisible();
});

test('at 320 wide the quadrants can be touched, read aloud and worked by keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, { now: '2027-01-12T09:40:00-05:00' });
  await typePlan(page, `${'实验报告 🧪 '.repeat(25)}every day at 10am p1`);
  await page.clock.setSystemTime(new Date(NOW));
  await reopen(page, '/plans');
  const cell = shown(page, 'quadrant-1');
  await expect(shown(cell, 'plan-row')).toHaveCount(2);
  const frame = await cell.boundingBox();
  for (const control of await cell.locator('[role="button"], [role="checkbox"]').all()) {
    const { x, width, height } = await control.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect(x + width).toBeLessThanOrEqual(frame.x + frame.width);
  }
  const { violations } = await new AxeBuilder({ page }).include('[data-testid^="quadrant-"]').analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);

  const check = shown(cell, 'check-in-completed').first();
  await check.press('Enter');
  await expect(check).toBeChecked();
  await check.press('Enter');
  await expect(check).not.toBeChecked();
});

test('on a short phone "+" sits above the quadrants, clear of their buttons', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await typePlan(page, 'Tidy the desk today p4');
  const add = await shown(page, 'plan-add').boundingBox();
  const grid = await shown(page, 'quadrant-2').boundingBox();
  expect(add.y + add.height).toBeLessThan(grid.y);
});
