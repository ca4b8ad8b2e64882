import { expect, shown, test } from './app';
import { savePlan, startPlan } from './steps/editor';

test('the guide advances as each step is done', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'guide-ring')).toBeVisible();
  await startPlan(page, 'Essay draft');
  await expect(shown(page, 'guide')).toContainText('Step 2 of 4');
  await savePlan(page);
  await expect(shown(page, 'guide')).toContainText('Step 3 of 4');
  await shown(page, 'check-in-completed').click();
  await expect(shown(page, 'guide')).toContainText('Step 4 of 4');
  await shown(page, 'tab-focus').click();
  await shown(page, 'focus-start').click();
  await shown(page, 'back').click();
  await expect(shown(page, 'sound-row')).toBeVisible();
  await expect(shown(page, 'guide')).toHaveCount(0);
});
