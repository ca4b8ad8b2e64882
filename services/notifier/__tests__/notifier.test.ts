import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { noticeOf } from '@/domain/reminders/notices';

import { contentOf } from '../payload';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const { notifier } = jest.requireActual('../notifier');
const expo = jest.mocked(Notifications);
const LABELS = { reminder: 'Plans', phaseEnd: 'Timer', session: 'Session', done: 'Done', snooze: 'Snooze' };
const aNotice = (kind) =>
  noticeOf('plan', 1e12, { kind, occurrenceDate: null, title: 'Essay', body: 'Today' });
const requestFor = (notice) => ({ identifier: notice.id, content: contentOf(notice) });

beforeEach(() => jest.clearAllMocks());

test('a reminder is scheduled at its instant with its buttons, and is read back the same', async () => {
  const notice = aNotice('reminder');
  expect(await notifier.schedule('plan', notice.fireAt, notice)).toBe(notice.id);
  const [request] = expo.scheduleNotificationAsync.mock.lastCall;
  expect(request).toMatchObject({
    content: { title: 'Essay', sound: true, categoryIdentifier: 'reminder' },
    trigger: { type: 'date', date: notice.fireAt, channelId: 'reminder' },
  });
  const others = [requestFor(aNotice('session')), { identifier: 'foreign', content: { data: null } }];
  expo.getAllScheduledNotificationsAsync.mockResolvedValue([request, ...others]);
  expect(await notifier.pending()).toEqual([notice]);
});

test('the buttons open the app, and Android gets its channels, even if one is refused', async () => {
  if (Platform.OS === 'android') expo.setNotificationChannelAsync.mockRejectedValueOnce(new Error('Refused'));
  await notifier.prepare(LABELS);
  expect(expo.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
    { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
    { identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
  ]);
  expect(expo.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.OS === 'android' ? ['reminder', 'phaseEnd', 'session'] : [],
  );
});

test.each([
  ['reminder', 'active', [true, true, true]],
  ['phaseEnd', 'active', [false, false, false]],
  ['phaseEnd', 'inactive', [true, true, true]],
  ['session', 'active', [false, false, true]],
])('a %s with the app %s has sound, banner and listing %p', async (kind, state, expected) => {
  AppState.currentState = state;
  await notifier.prepare(LABELS);
  const [{ handleNotification }] = expo.setNotificationHandler.mock.lastCall;
  const behaviour = await handleNotification({ request: requestFor(aNotice(kind)) });
  expect([behaviour.shouldPlaySound, behaviour.shouldShowBanner, behaviour.shouldShowList]).toEqual(expected);
});

test.each([
  ['granted', true, true, 'granted'],
  ['undetermined', true, false, 'askable'],
  ['denied', true, false, 'askable'],
  ['denied', false, false, 'blocked'],
  ['denied', true, true, 'blocked'],
])('status %s, canAskAgain %p and granted %p is %s', async (status, canAskAgain, granted, expected) => {
  expo.getPermissionsAsync.mockResolvedValue({ status, canAskAgain, granted });
  expect(await notifier.permission()).toBe(expected);
});

test('the response that launched the app is handled once, though it also comes as an event', () => {
  const notice = aNotice('reminder');
  const response = { actionIdentifier: 'snooze', notification: { request: requestFor(notice) } };
  expo.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();
  notifier.onResponse(listener);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
  const [emit] = expo.addNotificationResponseReceivedListener.mock.lastCall;
  emit(response);
  emit({ ...response, actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' });
  expect(listener.mock.calls).toEqual([[{ action: 'snooze', notice }], [{ action: 'open', notice }]]);
});
