import { expect, openApp, shown, shownText, test } from './app';
import { savePlan, startPlan } from './steps/editor';
import { reopenLater } from './steps/focus';

test('acceptance 1: a fresh install shows the guide and the trial', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'guide')).toContainText('Step 1 of 4');
  await shown(page, 'tab-me').click();
  await expect(shownText(page, 'Trial: 71h+ left')).toBeVisible();
});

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

test('acceptance 7: after the trial, a premium ambient sound opens the Paywall', async ({ page }) => {
  await openApp(page);
  await reopenLater(page, 73 * 60, '/focus');
  await shown(page, 'sound-row').click();
  await shown(page, 'sound-rain').click();
  await expect(shown(page, 'sound-rain')).toBeChecked();
  await shown(page, 'sound-ocean').click();
  await expect(page).toHaveURL(/paywall/);
});
