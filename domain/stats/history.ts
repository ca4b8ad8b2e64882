import type { Data } from '@/domain/data/data';
import { addDays, type Day, eachDay, SECOND, toTimestamp } from '@/domain/dates';
import type { FocusSession } from '@/domain/entities/focus';
import { parseCount } from '@/domain/focus/lengths';
import { LONGEST_PHASE } from '@/domain/focus/timer';
import { findOccurrence, type Occurrence } from '@/domain/plans/occurrences';
import { compareText } from '@/domain/text';

import type { Period } from './periods';
import { focusSecondsBetween, isCounted } from './totals';

export type HistoryDay = { day: Day; seconds: number; sessions: FocusSession[] };

/** A session too short to count is listed only where that keeps its reflection within reach. */
const isListed = (session: FocusSession): boolean => isCounted(session) || session.reflection.trim() !== '';

/** The days that have sessions to list, latest first. */
export const historyOf = (data: Data, { from, to }: Period): HistoryDay[] =>
  eachDay(from, to)
    .reverse()
    .map((day) => ({
      day,
      seconds: focusSecondsBetween(data, day, day),
      sessions: data.focusSessions
        .by('date', day)
        .filter(isListed)
        .sort((a, b) => compareText(b.startedAt, a.startedAt)),
    }))
    .filter(({ sessions }) => sessions.length > 0);

/** Today, unless a journey west has left a session on a date that has not begun here yet. */
export const lastHistoryDay = (data: Data, today: Day): Day =>
  [addDays(today, 2), addDays(today, 1)].find((day) => data.focusSessions.by('date', day).some(isListed)) ??
  today;

export type SessionEdit = Partial<Omit<FocusSession, 'id'>>;

/** Null where there is nothing to check in: no plan, a deleted one, or a series with no occurrence named. */
export function occurrenceOfSession(data: Data, { planId, occurrenceDate }: FocusSession): Occurrence | null {
  const occurrence = planId ? findOccurrence(data, { planId, occurrenceDate }) : null;
  return occurrence?.plan.repeatRuleId && !occurrenceDate ? null : occurrence;
}

export const reachedLimit = ({ mode, focusSeconds }: FocusSession): boolean =>
  mode === 'countup' && focusSeconds * SECOND >= LONGEST_PHASE;

/** The most whole minutes that are less than the session's focus time. Under 1, it cannot be shortened. */
export const longestShortening = (session: FocusSession): number => Math.ceil(session.focusSeconds / 60) - 1;

/** Cuts focus time off the end, with its share of the rounds. Null unless the text is a shorter whole number of minutes. */
export function shortenTo(session: FocusSession, typed: string): SessionEdit | null {
  const minutes = parseCount(typed, longestShortening(session));
  if (minutes === null) return null;
  const focusSeconds = minutes * 60;
  const cut = (session.focusSeconds - focusSeconds) * SECOND;
  const { startedAt, endedAt } = session;
  return {
    focusSeconds,
    rounds: Math.floor((session.rounds * focusSeconds) / session.focusSeconds),
    endedAt: endedAt && toTimestamp(Math.max(Date.parse(startedAt), Date.parse(endedAt) - cut)),
  };
}
