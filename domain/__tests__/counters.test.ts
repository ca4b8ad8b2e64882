import fc from 'fast-check';

import { countdownOf, countdownsOf, nextCountdown } from '@/domain/counters';
import { addDays } from '@/domain/dates';

const counter = (date, repeatYearly = true) => ({
  id: date,
  title: date,
  date,
  type: 'other' as const,
  repeatYearly,
});

test.each([
  ['1999-01-23', true, '2027-01-13', '2027-01-23', 10],
  ['1999-01-13', true, '2027-01-13', '2027-01-13', 0],
  ['1999-01-12', true, '2027-01-13', '2028-01-12', 364],
  ['2024-02-29', true, '2027-01-13', '2027-02-28', 46],
  ['2024-02-29', true, '2027-03-01', '2028-02-29', 365],
  ['2029-01-13', true, '2027-01-13', '2029-01-13', 731],
  ['2027-01-10', false, '2027-01-13', '2027-01-10', -3],
  // Santiago has no midnight on 09-05.
  ['2027-09-06', false, '2027-09-05', '2027-09-06', 1],
])('%s (yearly: %s) seen on %s falls on %s, in %i days', (date, yearly, today, next, days) => {
  expect(countdownOf(counter(date, yearly), today)).toMatchObject({ date: next, days });
});

test('a yearly counter that has begun is always within a year ahead, in its own month', () => {
  fc.assert(
    fc.property(fc.nat(20000), fc.nat(20000), (offset, age) => {
      const date = addDays('1960-01-01', offset);
      const countdown = countdownOf(counter(date), addDays(date, age));
      expect(countdown.days).toBeGreaterThanOrEqual(0);
      expect(countdown.days).toBeLessThan(366);
      expect(countdown.date.slice(5, 7)).toBe(date.slice(5, 7));
    }),
    { seed: 7 },
  );
});

test('the soonest come first and the past last', () => {
  const counters = ['2027-01-01', '2027-03-01', '2027-01-12', '2027-01-14'].map((date) =>
    counter(date, false),
  );
  expect(countdownsOf(counters, '2027-01-13').map(({ days }) => days)).toEqual([1, 47, -1, -12]);
  expect(nextCountdown(counters, '2027-03-02')).toBeUndefined();
});
