import type { Data } from '@/domain/data/data';
import { type TimerAlert, timerAlerts } from '@/domain/focus/alerts';

import { isOutdated, type Notice, type NoticeContent, noticeOf } from './notices';
import { awaitingAt, type Reminder, upcomingReminders } from './reminders';

/** Places that reminders leave free, so that starting a session seldom has to push one out. */
export const TIMER_ROOM = 8;

type Words = Pick<NoticeContent, 'title' | 'body'>;

export type Wording = {
  /** `last` marks the latest reminder that fits, where there are more beyond it. */
  reminder(reminder: Reminder, last: boolean): Words;
  phaseEnd(alert: TimerAlert, following: TimerAlert | undefined): Words;
};

/** All that the device should hold: the running session's phase ends, and the soonest reminders that fit. */
export function wantedNotices(data: Data, now: number, capacity: number, wording: Wording): Notice[] {
  const alerts = data.timers.all().flatMap((timer) => timerAlerts(timer, now));
  const room = capacity - Math.max(TIMER_ROOM, alerts.length);
  const reminders = upcomingReminders(data, now, room + 1);
  return [
    ...alerts.map((alert, index) =>
      noticeOf(null, alert.at, {
        kind: 'phaseEnd',
        occurrenceDate: null,
        ...wording.phaseEnd(alert, alerts[index + 1]),
      }),
    ),
    ...reminders.slice(0, room).map((reminder, index) =>
      noticeOf(reminder.occurrence.planId, reminder.fireAt, {
        kind: 'reminder',
        occurrenceDate: reminder.occurrence.occurrenceDate,
        ...wording.reminder(reminder, index === room - 1 && reminders.length > room),
      }),
    ),
  ];
}

export type OnDevice = { pending: readonly Notice[]; shown: readonly Notice[] };

export type Corrections = { cancel: Notice[]; schedule: Notice[]; dismiss: Notice[] };

/** The least that turns what the device holds into what is wanted. */
export function correctionsFor(
  data: Data,
  wanted: readonly Notice[],
  { pending, shown }: OnDevice,
  { now, foreground }: { now: number; foreground: boolean },
): Corrections {
  const stillMatters = ({ planId, occurrenceDate, fireAt }: Notice): boolean =>
    planId === null ? !foreground : awaitingAt(data, { planId, occurrenceDate }, fireAt) !== null;
  // A notice leaves the wanted set at its instant, and the device may take a moment longer to deliver it.
  const isOnItsWay = (notice: Notice): boolean =>
    notice.fireAt <= now && !isOutdated(notice, now) && stillMatters(notice);
  const wantedIds = new Set(wanted.map((notice) => notice.id));
  const held = new Map(pending.map((notice) => [notice.id, notice]));
  return {
    cancel: pending.filter((notice) => !wantedIds.has(notice.id) && !isOnItsWay(notice)),
    schedule: wanted.filter(
      ({ id, title, body }) => held.get(id)?.title !== title || held.get(id)?.body !== body,
    ),
    dismiss: shown.filter((notice) => !stillMatters(notice)),
  };
}
