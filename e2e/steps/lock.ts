import type { Page } from '@playwright/test';

import { shown } from '../app';

export const PIN = '2468';

export async function enterPin(page: Page, pin = PIN) {
  await shown(page, 'pin-input').fill(pin);
  await shown(page, 'pin-input').press('Enter');
}

/** Sets a PIN lock from the Lock screen, and returns its recovery code. */
export async function setPin(page: Page, pin = PIN) {
  await shown(page, 'lock-choose-pin').click();
  await enterPin(page, pin);
  await enterPin(page, pin);
  const code = await shown(page, 'recovery-code').innerText();
  await shown(page, 'confirm').click();
  return code;
}
