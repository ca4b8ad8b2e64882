import { expect, openApp, reopen, shown, shownText, test } from './app';
import { savePlan, startPlan } from './steps/editor';

test.use({ serviceWorkers: 'allow' });

test('a new user plans, checks in, focuses and writes, and finds it all again offline', async ({
  page,
  context,
}) => {
  await openApp(page);
  await startPlan(page, 'Essay draft');
  await shown(page, 'priority-1').click();
  await savePlan(page);
  const checkIn = shown(shown(page, 'quadrant-1'), 'check-in-completed');
  await checkIn.press('Space');
  await expect(checkIn).toHaveAttribute('aria-checked', 'true');

  await shownText(shown(page, 'quadrant-1'), 'Essay draft').click();
  await shown(page, 'editor-focus').click();
  await expect(shown(page, 'timer-time')).toBeVisible();
  await page.clock.fastForward('10:00');
  await shown(page, 'timer-end').click();
  await shown(page, 'summary-save').click();

  await reopen(page, '/memos');
  await shown(page, 'memo-add').click();
  await shown(page, 'memo-editor').click();
  await page.keyboard.type('Thesis first');
  await shown(page, 'back').click();

  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await context.setOffline(true);
  await reopen(page, '/');
  await expect(checkIn).toHaveAttribute('aria-checked', 'true');
  await shown(page, 'tab-calendar').click();
  await expect(shown(page, 'calendar-plan')).toContainText('Essay draft');
  await expect(shown(page, 'calendar-session')).toContainText('10 min');
  await shown(page, 'tab-memos').click();
  await shown(page, 'memo-row').click();
  await expect(shown(page, 'memo-editor')).toContainText('Thesis first');
});
