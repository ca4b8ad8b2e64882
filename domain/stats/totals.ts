import type { Data } from '@/domain/data/data';
import { type Day, eachDay } from '@/domain/dates';
import type { FocusSession } from '@/domain/entities/focus';
import { compareText } from '@/domain/text';

/** The least focus that counts. */
export const LEAST_COUNTED_SECONDS = 60;

/** The length is checked too, since an imported file can call any session finished. */
export const isCounted = (session: FocusSession): boolean =>
  session.status === 'finished' && session.focusSeconds >= LEAST_COUNTED_SECONDS;

export const focusSecondsOf = (sessions: readonly FocusSession[]): number =>
  sessions.reduce((sum, session) => sum + session.focusSeconds, 0);

/** The sessions that count on a day, earliest first. A session belongs to the local date on which it began. */
export const finishedSessionsOn = (data: Data, day: Day): FocusSession[] =>
  data.focusSessions
    .by('date', day)
    .filter(isCounted)
    .sort((a, b) => compareText(a.startedAt, b.startedAt));

/** From one day to the other, both included. */
export const finishedSessionsBetween = (data: Data, from: Day, to: Day): FocusSession[] =>
  eachDay(from, to).flatMap((day) => finishedSessionsOn(data, day));

export const focusSecondsBetween = (data: Data, from: Day, to: Day): number =>
  focusSecondsOf(finishedSessionsBetween(data, from, to));

export const focusSecondsOfPlan = (data: Data, planId: string): number =>
  focusSecondsOf(data.focusSessions.by('plan', planId).filter(isCounted));
