import type { Phase, Timer } from '@/domain/entities/focus';

import { advance, hasRunOut, phaseEndOf } from './timer';

/** At `at`, `phase` ends and `next` begins. A null `next` is the end of the session. */
export type TimerAlert = { at: number; phase: Phase; next: Phase | null };

/** The ends of work and of rests that come after `now` if nobody touches the timer, soonest first. */
export function timerAlerts(timer: Timer, now: number): TimerAlert[] {
  const alerts: TimerAlert[] = [];
  let state = advance(timer, now);
  while (state.pausedAt === null && state.phase !== 'waiting' && !hasRunOut(state)) {
    const { phase } = state;
    state = advance(state, phaseEndOf(state));
    alerts.push({ at: state.asOf, phase, next: hasRunOut(state) ? null : state.phase });
  }
  return alerts;
}
