import type { Page } from '@playwright/test';

import { expect, openApp, reopen, shown, shownText, test } from './app';
import { enterPin, PIN, setPin } from './steps/lock';

async function draw(page: Page, dots: number[]) {
  const { x, y, width } = (await shown(page, 'pattern-pad').boundingBox())!;
  for (const [index, dot] of dots.entries()) {
    await page.mouse.move(x + (((dot % 3) + 0.5) * width) / 3, y + ((Math.floor(dot / 3) + 0.5) * width) / 3);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

test('a pattern is drawn, or chosen by keyboard, and the recovery code gets round it', async ({ page }) => {
  await openApp(page, { path: '/lock' });
  const code = await setPin(page);
  await shown(page, 'lock-choose-gesture').click();
  await enterPin(page, PIN);
  await expect(shownText(page, 'Draw a pattern')).toBeVisible();
  await draw(page, [0, 2, 8]);
  await draw(page, [0, 1, 2, 5, 8]);
  await expect(shown(page, 'lock-choose-gesture')).toBeChecked();

  await reopen(page, '/memos');
  for (const name of ['Dot 1', 'Dot 3', 'Dot 9']) await page.getByRole('checkbox', { name }).press('Enter');
  await shown(page, 'pattern-submit').press('Enter');
  await expect(shown(page, 'memo-add')).toBeVisible();

  await reopen(page);
  await shown(page, 'lock-use-pin').click();
  await shown(page, 'lock-forgot').click();
  await shown(page, 'recovery-input').fill(code);
  await shown(page, 'recovery-input').press('Enter');
  await enterPin(page, '1357');
  await enterPin(page, '1357');
  await shown(page, 'confirm').click();
  await expect(shown(page, 'memo-add')).toBeVisible();
});
