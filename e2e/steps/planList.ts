import type { Locator, Page } from '@playwright/test';

import { expect, shown } from '../app';

export const planRow = (scope: Page | Locator, text: string) =>
  shown(scope, 'plan-row').filter({ hasText: text });

/** "+", type, Save. The words give the plan its date, repeat and priority. */
export async function typePlan(page: Page, words: string) {
  await shown(page, 'plan-add').click();
  await shown(page, 'plan-title').fill(words);
  await expect(page.getByTestId(/^typed-/).first()).toBeVisible();
  await shown(page, 'plan-save').click();
  await expect(shown(page, 'plan-title')).toHaveCount(0);
}
