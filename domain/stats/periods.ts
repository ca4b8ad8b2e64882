import { addDays, addMonths, type Day, endOfMonth, startOfMonth, startOfWeek } from '@/domain/dates';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both ends are included. */
export type Period = { unit: PeriodUnit; from: Day; to: Day };

export function periodAround(day: Day, unit: PeriodUnit, weekStart: number): Period {
  if (unit === 'day') return { unit, from: day, to: day };
  if (unit === 'month') return { unit, from: startOfMonth(day), to: endOfMonth(day) };
  const from = startOfWeek(day, weekStart);
  return { unit, from, to: addDays(from, 6) };
}

/** The period that lies so many of its own kind later, or earlier with a negative count. */
export function stepPeriod({ unit, from, to }: Period, count: number): Period {
  if (unit === 'month') return periodAround(addMonths(from, count), unit, 0);
  const days = count * (unit === 'week' ? 7 : 1);
  return { unit, from: addDays(from, days), to: addDays(to, days) };
}

export const periodHolds = ({ from, to }: Period, day: Day): boolean => from <= day && day <= to;
