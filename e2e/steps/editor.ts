import type { Page } from '@playwright/test';

import { expect, shown } from '../app';

/** From the Plans tab, opens the editor on a new plan and types its title. */
export async function startPlan(page: Page, title: string) {
  await shown(page, 'plan-add').click();
  await shown(page, 'plan-title').fill(title);
}

/** Saves, answering the question that a repeating plan asks where a scope is given. */
export async function savePlan(page: Page, scope?: 'one' | 'future' | 'all') {
  await shown(page, 'plan-save').click();
  if (scope) await shown(page, `scope-${scope}`).click();
  await expect(shown(page, 'plan-title')).toHaveCount(0);
}
