import { expect, openApp, test } from './app';
import { exportBackup, importBackup } from './steps/backup';

test('an imported record survives a reload and is exported again', async ({ page }) => {
  await openApp(page);
  await importBackup(page, { categories: [{ id: 'a', name: 'Work' }] });
  await page.reload();
  expect(JSON.parse((await exportBackup(page)).text).categories).toEqual([{ id: 'a', name: 'Work' }]);
});
