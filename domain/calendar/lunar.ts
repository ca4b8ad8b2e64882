import solarLunar from 'solarlunar';

import type { Language } from '@/constants/languages';
import type { Day } from '@/domain/dates';

// Korea's and Vietnam's calendars can differ from China's by a day, so they get no lunar dates.
const LUNAR_REGIONS = ['CN', 'TW', 'HK', 'MO', 'SG', 'MY'];

export type LunarDate = { month: number; day: number; leap: boolean; monthName: string; dayName: string };

/** Null outside the supported regions, and outside 1900–2100. */
export function lunarDateOf(day: Day, region: string | null): LunarDate | null {
  if (!LUNAR_REGIONS.includes(region ?? '')) return null;
  const lunar = solarLunar.solar2lunar(...(day.split('-').map(Number) as [number, number, number]));
  if (lunar === -1) return null;
  return {
    month: lunar.lMonth,
    day: lunar.lDay,
    leap: lunar.isLeap,
    monthName: lunar.monthCn,
    dayName: lunar.dayCn,
  };
}

/** The date as Chinese calendars print it; null in other languages. A short one names the month on its first day only. */
export function chineseLunarText(lunar: LunarDate, language: Language, short: boolean): string | null {
  if (!language.startsWith('zh')) return null;
  const text = !short ? lunar.monthName + lunar.dayName : lunar.day === 1 ? lunar.monthName : lunar.dayName;
  return language === 'zh-Hant' ? text.replace('闰', '閏').replace('腊', '臘') : text;
}
