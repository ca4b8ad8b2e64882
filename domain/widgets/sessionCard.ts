import type { Timer } from '@/domain/entities/focus';
import { clockText, type TimerView, viewTimer } from '@/domain/focus/view';

/** The running session as the lock screen shows it. */
export type SessionCard = {
  title: string;
  /** The phase. */
  state: string;
  /** The phase with its end time, for a display that cannot count. */
  line: string;
  /** The span that a display counts through by itself, or null where `digits` stand still. */
  span: { from: number; to: number; countsDown: boolean } | null;
  digits: string;
  /** What follows if nobody touches the timer. Null while paused. */
  next: { at: number; state: string; line: string; ended: boolean } | null;
};

export type CardWording = { untitled: string; state(view: TimerView): string; line(view: TimerView): string };

/** Null once the session has run out. */
export function sessionCardOf(timer: Timer, now: number, words: CardWording): SessionCard | null {
  const view = viewTimer(timer, now);
  if (view.activity === 'ended') return null;
  const card = {
    title: timer.planTitle ?? words.untitled,
    state: words.state(view),
    line: words.line(view),
    digits: clockText(view.seconds),
  };
  const { phaseStartedAt: from, phaseEndsAt: to } = view;
  if (to === null) return { ...card, span: null, next: null };
  const after = viewTimer(timer, to);
  return {
    ...card,
    span: view.activity === 'waiting' ? null : { from, to, countsDown: view.mode !== 'countup' },
    next: { at: to, state: words.state(after), line: words.line(after), ended: after.activity === 'ended' },
  };
}
