import { act, screen } from '@testing-library/react-native';
import { getNetworkStateAsync } from 'expo-network';

import { request } from '@/services/api/request';
import { localBilling } from '@/stores/billing';
import { getDevice, updateDevice } from '@/stores/data';
import { updateSettings } from '@/stores/settings';
import { launchApp, seed, setAppState, tap, wait } from '@/testing/app';

jest.mock('@/services/api/request', () => ({ apiUrl: () => 'https://backups.test', request: jest.fn() }));

const LONG_AGO = '2026-01-01T00:00:00.000Z';
const uploads = () => jest.mocked(request).mock.calls.filter(([{ method }]) => method === 'POST');

async function launchSignedIn(upload) {
  jest
    .mocked(request)
    .mockReset()
    .mockImplementation(async ({ method }) => (method === 'POST' ? upload : { kind: 'ok', value: [] }));
  await seed();
  await launchApp('/backup');
  await act(async () => updateDevice('cloud', { provider: 'apple', installId: 'here' }));
}

test('automatic backup waits for Wi-Fi, and leaves no file behind', async () => {
  await launchSignedIn({ kind: 'ok', value: {} });
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({ type: 'CELLULAR' });
  await tap('cloud-automatic');
  await wait(3000);
  expect(uploads()).toHaveLength(0);
  await setAppState('background');
  await setAppState('active');
  await wait(3000);
  expect(uploads()).toHaveLength(1);
  expect(getDevice().cloud.lastBackupAt).not.toBeNull();
  expect(jest.requireMock('expo-file-system').disk.files.size).toBe(0);
});

test('a token that the server no longer knows signs the user out', async () => {
  await launchSignedIn({ kind: 'refused', status: 401 });
  await tap('cloud-back-up');
  await wait(500);
  expect(screen.getByText('You were signed out. Sign in again.')).toBeTruthy();
  expect(screen.getByTestId('cloud-sign-in-apple')).toBeTruthy();
});

test.each([
  ['trial', null, false, 1],
  ['expired', LONG_AGO, false, 0],
  ['subscribed', LONG_AGO, true, 1],
  ['lapsed', LONG_AGO, true, 0],
])('automatic backup in the %s state', async (state, trialStartAt, subscribed, expected) => {
  await launchSignedIn({ kind: 'ok', value: {} });
  await act(async () => {
    if (trialStartAt) updateSettings({ trialStartAt });
    if (subscribed) localBilling.switchOn('monthly');
    if (state === 'lapsed') localBilling.expire();
  });
  await tap('cloud-automatic');
  await wait(3000);
  expect(uploads()).toHaveLength(expected);
  expect(screen.queryAllByTestId('paywall')).toHaveLength(1 - expected);
});
