import { addDays, addMonths, daysBetween, instantOf, localDay, startOfWeek, weekdayOf } from '@/domain/dates';
import { languageFor, usualWeekStart } from '@/domain/locale';
import { charactersOf, foldText, matcherFor } from '@/domain/text';

test('days are counted without regard to daylight saving', () => {
  for (let day = '2027-01-01', count = 0; day < '2028-01-01'; day = addDays(day, 1), count++) {
    expect(daysBetween('2027-01-01', day)).toBe(count);
    expect(localDay(instantOf(day))).toBe(day);
  }
});

test('months are added from the anchor', () => {
  expect([1, 2, 3, -2].map((count) => addMonths('2027-01-31', count))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
    '2026-11-30',
  ]);
});

test('weekdays hold before 1970 too', () => {
  expect([weekdayOf('2027-01-13'), weekdayOf('1969-07-20')]).toEqual([3, 0]);
  expect([0, 1, 6].map((start) => startOfWeek('2027-01-13', start))).toEqual([
    '2027-01-10',
    '2027-01-11',
    '2027-01-09',
  ]);
});

test('the week starts on the usual day of the region', () => {
  expect(['US', 'DE', 'EG', 'BR', 'CN', null].map(usualWeekStart)).toEqual([0, 1, 6, 0, 1, 1]);
});

test.each([
  ['en-GB', 'en'],
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['pt-PT', 'pt-BR'],
  ['nl-NL', undefined],
  ['', undefined],
])('the device language %s is shown as %s', (tag, language) => {
  expect(languageFor(tag)).toBe(language);
});

test('an emoji, a flag and an accented letter are each one character', () => {
  expect(charactersOf('👩🏽‍💻🇯🇵e\u0301你❤️👨‍👩‍👧‍👦\n')).toHaveLength(7);
});

test('search ignores case, accents, width and word order', () => {
  expect(matcherFor(' STRASSE  cafe ')(foldText('Café an der Straße'))).toBe(true);
  expect(matcherFor('duong istanbul abc')(foldText('Đường İstanbul ＡＢＣ'))).toBe(true);
  expect(matcherFor('cafe tea')(foldText('Café'))).toBe(false);
});
