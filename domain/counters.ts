import { addMonths, type Day, daysBetween, monthsBetween } from '@/domain/dates';
import type { Counter } from '@/domain/entities/counters';

/** `days` is positive before the date, zero on it and negative after it. */
export type Countdown = { counter: Counter; date: Day; days: number };

/** A yearly counter rolls to its next date once the last has passed. 02-29 falls on 02-28 in other years. */
export function countdownOf(counter: Counter, today: Day): Countdown {
  let { date } = counter;
  if (counter.repeatYearly && date < today) {
    const years = Math.floor(monthsBetween(date, today) / 12);
    const latest = addMonths(date, 12 * years);
    date = latest < today ? addMonths(date, 12 * (years + 1)) : latest;
  }
  return { counter, date, days: daysBetween(today, date) };
}

/** The soonest first, and then those that have passed, the latest first. */
export const countdownsOf = (counters: readonly Counter[], today: Day): Countdown[] =>
  counters
    .map((counter) => countdownOf(counter, today))
    .sort((a, b) => Number(a.days < 0) - Number(b.days < 0) || Math.abs(a.days) - Math.abs(b.days));

export const nextCountdown = (counters: readonly Counter[], today: Day): Countdown | undefined =>
  countdownsOf(counters, today).find(({ days }) => days >= 0);
