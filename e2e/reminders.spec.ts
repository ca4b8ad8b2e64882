import type { Page } from '@playwright/test';

import { expect, openApp, reopen, shown, shownText, test } from './app';

/** A headless browser shows no notifications and no prompt, so the page gets a record of them. */
const recordNotifications = (page: Page, answer: 'granted' | 'denied') =>
  page.addInitScript((answer) => {
    window.rung = [];
    window.Notification = class {
      static permission = localStorage.permission ?? 'default';
      static async requestPermission() {
        return (this.permission = localStorage.permission = answer);
      }
      constructor(title, { body }) {
        window.rung.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  }, answer);

const rung = (page: Page) => page.evaluate(() => window.rung.map(({ title }) => title));

async function addDentist(page: Page) {
  await shown(page, 'plan-add').click();
  await shown(page, 'plan-title').fill('Dentist today 11am remind me 30 minutes before');
  await expect(page.locator('[data-testid^="typed-remind"]')).toBeVisible();
  await shown(page, 'plan-save').click();
  await expect(shown(page, 'plan-row')).toContainText('Dentist');
}

test('a reminder rings while the page is open, can be snoozed past a reload, and opens its plan', async ({
  page,
}) => {
  await recordNotifications(page, 'granted');
  await openApp(page);
  await addDentist(page);
  await page.waitForFunction(() => Notification.permission === 'granted');

  await page.clock.fastForward('49:00');
  expect(await rung(page)).toEqual([]);
  await page.clock.fastForward('01:00');
  await expect.poll(() => rung(page)).toEqual(['Dentist']);
  await shown(page, 'toast-action').click();
  await expect(shownText(page, /Snoozed until 10:4\d/)).toBeVisible();

  await reopen(page);
  await expect(shown(page, 'plan-row')).toBeVisible();
  await expect(async () => {
    await page.clock.fastForward('00:30');
    expect(await rung(page)).toEqual(['Dentist']);
  }).toPass({ intervals: [200] });
  await page.evaluate(() => window.rung[0].onclick());
  await expect(shown(page, 'plan-title')).toHaveValue('Dentist');
});

test('with notifications refused the plan saves, and a banner shows until nothing is left to ring', async ({
  page,
}) => {
  await recordNotifications(page, 'denied');
  await openApp(page);
  await addDentist(page);
  await shown(page, 'permission-banner').getByRole('button', { name: 'How to allow' }).click();
  await expect(shownText(page, /beside this page’s address/)).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).last().click();
  await shown(page, 'check-in-completed').click();
  await expect(shown(page, 'permission-banner')).toBeHidden();
});
