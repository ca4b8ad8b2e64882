import { addDays, addMonths, type Day, endOfMonth, startOfMonth, startOfWeek } from '@/domain/dates';

export const CALENDAR_VIEWS = ['month', 'week', '3day', 'day'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

const DAYS_SHOWN = { week: 7, '3day': 3, day: 1 } as const;

/** The first and last day of the page that holds a date. */
export function pageAround(view: CalendarView, date: Day, weekStart: number): { from: Day; to: Day } {
  if (view === 'month') return { from: startOfMonth(date), to: endOfMonth(date) };
  const from = view === 'week' ? startOfWeek(date, weekStart) : date;
  return { from, to: addDays(from, DAYS_SHOWN[view] - 1) };
}

/** The date to show a page later or earlier. A month opens on today where it holds it, and otherwise on its 1st. */
export function turnPage(view: CalendarView, date: Day, direction: 1 | -1, today: Day): Day {
  if (view !== 'month') return addDays(date, direction * DAYS_SHOWN[view]);
  const first = addMonths(date, direction, 1);
  return first === startOfMonth(today) ? today : first;
}
