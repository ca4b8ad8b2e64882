import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  monthsBetween,
  startOfWeek,
  weekdayOf,
} from '@/domain/dates';
import type { Repeat } from '@/domain/entities/plans';

/** A rule repeats in numbered periods. Jumping to one by its number keeps the cost free of the series' age. */
type Periods = { numberOf(day: Day): number; datesIn(period: number): Day[] };

function periodsOf(rule: Repeat, start: Day): Periods {
  if (rule.freq === 'monthly' || rule.freq === 'yearly') {
    const months = rule.interval * (rule.freq === 'yearly' ? 12 : 1);
    return {
      numberOf: (day) => Math.floor(monthsBetween(start, day) / months),
      datesIn: (period) => [addMonths(start, period * months, rule.monthDay ?? undefined)],
    };
  }
  const weekly = rule.freq === 'weekly';
  const length = rule.interval * (weekly ? 7 : 1);
  const first = weekly ? startOfWeek(start, rule.weekStart) : start;
  const weekdays = rule.byWeekday.length > 0 ? [...new Set(rule.byWeekday)] : [weekdayOf(start)];
  const offsets = weekly ? weekdays.map((day) => (day - rule.weekStart + 7) % 7).sort((a, b) => a - b) : [0];
  return {
    numberOf: (day) => Math.floor(daysBetween(first, day) / length),
    datesIn: (period) => offsets.map((offset) => addDays(first, period * length + offset)),
  };
}

const LAST_DAY = '9000-01-01';

/** The rule's dates on or after `from`, earliest first. Endless unless the rule ends. */
export function* datesFrom(rule: Repeat, start: Day, from: Day): Generator<Day, void> {
  const earliest = from > start ? from : start;
  const last = rule.until && rule.until < LAST_DAY ? rule.until : LAST_DAY;
  if (earliest > last) return;
  const periods = periodsOf(rule, start);
  for (let period = periods.numberOf(earliest); ; period++) {
    for (const day of periods.datesIn(period)) {
      if (day > last) return;
      if (day >= earliest) yield day;
    }
  }
}

/** The rule's dates on or before `to`, latest first. */
export function* datesBack(rule: Repeat, start: Day, to: Day): Generator<Day, void> {
  const latest = rule.until && rule.until < to ? rule.until : to;
  const periods = periodsOf(rule, start);
  for (let period = periods.numberOf(latest); period >= 0; period--) {
    for (const day of periods.datesIn(period).reverse()) if (day <= latest && day >= start) yield day;
  }
}

export function datesBetween(rule: Repeat, start: Day, from: Day, to: Day): Day[] {
  const dates: Day[] = [];
  for (const day of datesFrom(rule, start, from)) {
    if (day > to) break;
    dates.push(day);
  }
  return dates;
}

export function take<T>(values: Iterable<T>, count: number): T[] {
  const taken: T[] = [];
  for (const value of values) if (taken.push(value) >= count) break;
  return taken;
}
