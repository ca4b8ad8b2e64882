import { expect, openApp, reopen, shown, test } from './app';
import { savePlan } from './steps/editor';

test.use({ serviceWorkers: 'allow' });

test('the calendar opens and turns its pages with no network', async ({ page, context }) => {
  await openApp(page);
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await context.setOffline(true);
  await reopen(page);
  await shown(page, 'tab-calendar').click();
  await expect(shown(page, 'calendar-title')).toHaveText('January 2027');
  await expect(shown(page, 'calendar-day-2027-01-01')).toHaveText('1');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await shown(page, 'calendar-next').click();
  await expect(page).toHaveURL(/calendar\/month\/2027-02-01$/);
});

test('a day opens its Day view, and an empty hour starts a plan there', async ({ page }) => {
  await openApp(page, { path: '/calendar/month/2027-01-06' });
  await shown(page, 'calendar-day-2027-01-15').click();
  await shown(page, 'calendar-hour-10:00').click();
  await shown(page, 'plan-title').fill('Seminar');
  await savePlan(page);
  await expect(shown(page, 'calendar-plan')).toHaveText(/Seminar10:00/);
  await shown(page, 'calendar-view-week').click();
  await expect(shown(page, 'calendar-plan')).toHaveText('Seminar');
  await reopen(page, '/calendar/day/2027-01-14');
  await expect(shown(page, 'calendar-title')).toHaveText('Thursday, January 14');
  await expect(shown(page, 'calendar-plan')).toHaveCount(0);
});
