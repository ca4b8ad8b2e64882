import { type Language, LANGUAGES } from '@/constants/languages';

/** The interface language for a BCP 47 tag, if there is one. */
export function languageFor(tag: string): Language | undefined {
  const [base, ...rest] = tag.split('-');
  if (base !== 'zh') return LANGUAGES.find((language) => language.split('-')[0] === base);
  const traditional =
    !rest.includes('Hans') && rest.some((part) => ['Hant', 'TW', 'HK', 'MO'].includes(part));
  return traditional ? 'zh-Hant' : 'zh-Hans';
}

// From the Unicode CLDR's week data. Everywhere else starts on Monday.
const REGIONS_BY_WEEK_START: [weekday: number, regions: string][] = [
  [
    0,
    'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  ],
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
];

export const usualWeekStart = (region: string | null): number =>
  REGIONS_BY_WEEK_START.find(([, regions]) => regions.split(' ').includes(region ?? ''))?.[0] ?? 1;
