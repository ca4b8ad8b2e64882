import { screen } from '@testing-library/react-native';

import { isPremium } from '@/stores/access';
import { getSettings } from '@/stores/settings';
import { killApp, launchApp, NOW, seed, tap } from '@/testing/app';

test('the trial starts at the first launch only, and ends after 72 hours', async () => {
  await launchApp();
  const { trialStartAt } = getSettings();
  expect(Date.parse(trialStartAt) - Date.parse(NOW)).toBeLessThan(1000);
  expect(isPremium()).toBe(true);

  killApp();
  jest.setSystemTime(new Date('2027-01-16T09:41:00-05:00'));
  await launchApp();
  expect(getSettings().trialStartAt).toBe(trialStartAt);
  expect(isPremium()).toBe(false);
});

test('a deep link opens its tab, and the tab bar opens each of the others', async () => {
  await seed();
  await launchApp('/focus');
  expect(screen.getByTestId('tab-focus')).toBeSelected();
  for (const tab of ['tab-plans', 'tab-calendar', 'tab-memos', 'tab-me']) {
    await tap(tab);
    expect(screen.getByTestId(tab)).toBeSelected();
  }
});
