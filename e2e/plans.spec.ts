import AxeBuilder from '@axe-core/playwright';

import { expect, NOW, openApp, reopen, shown, shownText, test } from './app';
import { planRow, typePlan } from './steps/planList';

const YESTERDAY = '2027-01-12T09:40:00-05:00';

async function reopenToday(page) {
  await page.clock.setSystemTime(new Date(NOW));
  await reopen(page, '/plans');
}

async function drag(page, row, distance: number) {
  const { x, y, width } = await row.boundingBox();
  const from = x + (distance > 0 ? 30 : width / 2);
  await page.mouse.move(from, y + 20);
  await page.mouse.down();
  await page.mouse.move(from + distance, y + 20, { steps: 8 });
  await page.mouse.up();
}

test('acceptance 2: "Essay draft", made as P1 for today, appears in the top-left quadrant', async ({
  page,
}) => {
  await openApp(page);
  await expect(shownText(page, 'No plans yet')).toBeVisible();
  await typePlan(page, 'Essay draft today p1');
  await expect(planRow(shown(page, 'quadrant-1'), 'Essay draft')).toContainText('Today');
  await expect(shown(page, 'plan-row')).toHaveCount(1);
  const [first, second, third] = await Promise.all(
    [1, 2, 3].map((n) => shown(page, `quadrant-${n}`).boundingBox()),
  );
  expect(first.x).toBeLessThan(second.x);
  expect(first.y).toBeLessThan(third.y);
});

test('acceptance 3: yesterday’s plan, rescheduled to tomorrow, is no longer overdue', async ({ page }) => {
  await openApp(page, { now: YESTERDAY });
  await typePlan(page, 'Library books today');
  await reopenToday(page);
  const row = planRow(page, 'Library books');
  await expect(row).toContainText('Overdue');
  await row.getByRole('button', { name: 'Reschedule' }).click();
  await shown(page, 'day-tomorrow').click();
  await expect(row).not.toContainText('Overdue');
  await shown(page, 'view-timeline').click();
  await expect(shown(page, 'timeline')).toContainText(/Nothing planned.*Tomorrow.*Library books/);
});

test('acceptance 4: ✗ on a daily plan fails today’s occurrence only', async ({ page }) => {
  await openApp(page, { now: YESTERDAY });
  await typePlan(page, 'Flashcards every day');
  await reopenToday(page);
  await planRow(page, 'Today').getByTestId('check-in-failed').tap();
  await shown(page, 'view-timeline').click();
  const failed = () => shown(page, 'check-in-failed');
  await expect(failed().nth(1)).toBeChecked();
  await expect(failed().and(page.locator('[aria-checked="true"]'))).toHaveCount(1);
  for (const step of ['timeline-next', 'timeline-previous']) {
    await shown(page, step).click();
    await expect(failed()).not.toBeChecked();
    await shown(page, 'timeline-today').click();
  }
});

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
  await openApp(page, { now: YESTERDAY });
  await typePlan(page, `${'实验报告 🧪 '.repeat(25)}every day at 10am p1`);
  await reopenToday(page);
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
