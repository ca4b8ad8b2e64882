import type { Data } from '@/domain/data/data';
import { addDays, type Day, eachDay, minutesOf, weekdayOf } from '@/domain/dates';
import type { FocusSession } from '@/domain/entities/focus';

import { type Period, periodAround, stepPeriod } from './periods';
import { finishedSessionsBetween, focusSecondsBetween, focusSecondsOf } from './totals';

const WEEKS = 12;
const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export type WeekPattern = { from: Day; seconds: number; completed: number; failed: number };

type Patterns = {
  from: Day;
  to: Day;
  /** Focus seconds, from midnight. */
  byHour: number[];
  /** Focus seconds, from Sunday. */
  byWeekday: number[];
  weeks: WeekPattern[];
};

/** A session does not record when its breaks fell, so its focus is laid unbroken from its start. */
function secondsByHour(sessions: readonly FocusSession[]): number[] {
  return Array.from({ length: 24 }, (_, hour) => {
    const inHourBefore = (second: number): number =>
      Math.floor(second / DAY_SECONDS) * HOUR_SECONDS +
      Math.min(HOUR_SECONDS, Math.max(0, (second % DAY_SECONDS) - hour * HOUR_SECONDS));
    return sessions.reduce((sum, { localTime, focusSeconds }) => {
      const start = minutesOf(localTime) * 60;
      return sum + inHourBefore(start + focusSeconds) - inHourBefore(start);
    }, 0);
  });
}

function weekPattern(data: Data, { from, to }: Period): WeekPattern {
  const checkIns = eachDay(from, to)
    .flatMap((day) => data.checkIns.by('date', day))
    .filter((checkIn) => data.plans.get(checkIn.planId)?.deleted === false);
  const completed = checkIns.filter((checkIn) => checkIn.result === 'completed').length;
  return {
    from,
    seconds: focusSecondsBetween(data, from, to),
    completed,
    failed: checkIns.length - completed,
  };
}

/** Habits over the twelve weeks that end with the week of `lastDay`. */
export function patternsUpTo(data: Data, lastDay: Day, weekStart: number): Patterns {
  const lastWeek = periodAround(lastDay, 'week', weekStart);
  const from = addDays(lastWeek.from, -7 * (WEEKS - 1));
  const sessions = finishedSessionsBetween(data, from, lastWeek.to);
  return {
    from,
    to: lastWeek.to,
    byHour: secondsByHour(sessions),
    byWeekday: Array.from({ length: 7 }, (_, weekday) =>
      focusSecondsOf(sessions.filter((session) => weekdayOf(session.localDate) === weekday)),
    ),
    weeks: Array.from({ length: WEEKS }, (_, index) =>
      weekPattern(data, stepPeriod(lastWeek, index + 1 - WEEKS)),
    ),
  };
}
