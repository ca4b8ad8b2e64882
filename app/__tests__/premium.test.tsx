import { act, screen } from '@testing-library/react-native';

import { HOUR, MINUTE, toTimestamp } from '@/domain/dates';
import { navigate, navigationRef } from '@/hooks/navigation';
import { hasRoomForTemplate } from '@/modules/editor/templateActions';
import { localBilling } from '@/stores/billing';
import { flushData, getData, getDevice } from '@/stores/data';
import { getSettings, updateSettings } from '@/stores/settings';
import { killApp, launchApp, NOW, seed, tap, tapText, wait } from '@/testing/app';

const ago = (ms) => toTimestamp(Date.parse(NOW) - ms);
const onPaywall = () => navigationRef.getCurrentRoute().name === 'Paywall';

async function open(path, trialAge = 100 * HOUR) {
  await seed();
  updateSettings({ trialStartAt: ago(trialAge) });
  void flushData();
  await wait(1000);
  await launchApp(path);
}

const subscribe = () => act(() => localBilling.switchOn('monthly'));
const STATES = [
  { state: 'trial', trialAge: HOUR, allowed: true, arrange: () => {} },
  { state: 'expired', allowed: false, arrange: () => {} },
  { state: 'subscribed', allowed: true, arrange: subscribe },
  {
    state: 'lapsed',
    allowed: false,
    arrange: () => {
      subscribe();
      act(() => localBilling.expire());
    },
  },
];

async function saveThirdTemplate() {
  jest.spyOn(getData().templates, 'size').mockReturnValue(2);
  act(() => void hasRoomForTemplate());
  await wait();
  if (screen.queryByText('See Premium')) await tapText('See Premium');
}

/** Each item, the path of its screen, and the taps that use it. */
const ITEMS = [
  ['a third template', '/plans', [saveThirdTemplate]],
  ['a decorative paper', '/memo', ['memo-paper', 'paper-stars']],
  ['a clock style', '/focus', ['focus-start', 'timer-flip-clock', 'flip-style', 'clock-style-neon']],
  ['a widget style', '/widgets', ['widget-style-indigo']],
  ['an ambient sound', '/focus', ['sound-row', 'sound-ocean']],
  ['the gesture lock', '/lock', ['lock-choose-gesture']],
  ['advanced statistics', '/stats', ['stats-advanced']],
  ['the CSV export', '/stats', ['stats-export-csv']],
  ['the PDF export', '/stats', ['stats-export-pdf']],
] as const;

describe.each(STATES)('$state', ({ trialAge, allowed, arrange }) => {
  test.each(ITEMS)(`%s ${allowed ? 'is open' : 'leads to the Paywall'}`, async (_item, path, steps) => {
    await open(path, trialAge);
    arrange();
    for (const step of steps) await (typeof step === 'string' ? tap(step) : step());
    expect(onPaywall()).toBe(!allowed);
  });

  test(`the ad slot is ${allowed ? 'empty' : 'filled'}`, async () => {
    await open('/stats', trialAge);
    arrange();
    expect(screen.queryAllByTestId('upgrade-card')).toHaveLength(allowed ? 0 : 1);
  });
});

test('a choice falls back as the trial ends with the app open, and returns on subscribing', async () => {
  await open('/widgets', 72 * HOUR - MINUTE / 2);
  await tap('widget-style-indigo');
  expect(screen.getByTestId('widget-style-indigo')).toBeChecked();
  await wait(MINUTE / 2);
  expect(screen.getByTestId('widget-style-plain')).toBeChecked();
  expect(getSettings().widgetStyle).toBe('indigo');
  await tap('widget-style-indigo');
  await tap('paywall-subscribe');
  await tap('back');
  expect(screen.getByTestId('widget-style-indigo')).toBeChecked();
});

test('the Paywall reports each outcome, and a purchase outlives the app until it runs out', async () => {
  await open('/paywall');
  expect(screen.getByText(/No money is charged/)).toBeTruthy();
  await tap('paywall-restore');
  expect(screen.getByText('No active subscription was found.')).toBeTruthy();
  localBilling.refuseNextPurchase('failed');
  await tap('paywall-subscribe');
  expect(screen.getByText(/did not go through/)).toBeTruthy();
  localBilling.refuseNextPurchase('cancelled');
  await tap('paywall-subscribe');
  expect(screen.queryByTestId('paywall-notice')).toBeNull();
  expect(getDevice().entitlement.active).toBe(false);

  await tap('paywall-monthly');
  await tap('paywall-subscribe');
  await wait(1000);
  killApp();
  await launchApp();
  act(() => navigate('Paywall'));
  await wait();
  expect(screen.getByText('Paid until Feb 12, 2027')).toBeTruthy();

  jest.setSystemTime(Date.parse(getDevice().entitlement.expiresAt));
  await wait(2 * MINUTE);
  expect(screen.getByText('You are on the free version')).toBeTruthy();
});
