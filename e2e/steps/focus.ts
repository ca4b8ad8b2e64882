import type { Page } from '@playwright/test';

import { expect, shown } from '../app';

/** Starts a session from the Focus tab, and stops the clock so that only the test moves it. */
export async function startSession(page: Page, mode = 'pomodoro') {
  await shown(page, 'tab-focus').click();
  await shown(page, `mode-${mode}`).click();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
  await shown(page, 'focus-start').click();
  await expect(shown(page, 'timer-time')).toBeVisible();
}

/** Closes the app, and opens it again once the clock shows that many minutes more. */
export async function reopenLater(page: Page, minutes: number, path = '/') {
  const now = await page.evaluate(() => Date.now());
  await page.waitForTimeout(300);
  await page.goto('about:blank');
  await page.clock.setSystemTime(now + minutes * 60_000);
  await page.clock.resume();
  await page.goto(path);
}
