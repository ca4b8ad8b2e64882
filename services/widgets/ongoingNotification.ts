import {
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  type NotificationContentInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';

import { SECOND } from '@/domain/dates';
import type { SessionCard } from '@/domain/widgets/sessionCard';
import { contentOf } from '@/services/notifier/payload';

/** The notification's id, kind and channel. */
const SESSION = 'session';

/** Where the app is running, this lets it reach a phase's end before the notification scheduled for it. */
const HEAD_START = 3 * SECOND;

const content = (title: string, body: string): NotificationContentInput => ({
  ...contentOf({ id: SESSION, kind: SESSION, planId: null, occurrenceDate: null, fireAt: 0, title, body }),
  sound: false,
});

export async function showCard(card: SessionCard | null): Promise<void> {
  await cancelScheduledNotificationAsync(SESSION);
  if (!card) return dismissNotificationAsync(SESSION);
  const { title, line, next } = card;
  await scheduleNotificationAsync({
    identifier: SESSION,
    content: { ...content(title, line), sticky: true, autoDismiss: false },
    trigger: { channelId: SESSION },
  });
  if (!next) return;
  // It has the same id, so it takes the first one's place even with the app closed. Nothing then comes
  // after it, so it can be swiped away.
  await scheduleNotificationAsync({
    identifier: SESSION,
    content: { ...content(title, next.line), sticky: false, autoDismiss: next.ended },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: next.at + HEAD_START, channelId: SESSION },
  });
}
