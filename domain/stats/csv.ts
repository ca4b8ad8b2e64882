import Papa from 'papaparse';

import type { Data } from '@/domain/data/data';
import { compareText } from '@/domain/text';

import { isCounted, planTitleOf } from './totals';

const COLUMNS = ['date', 'plan', 'mode', 'focus_minutes', 'breaks', 'reflection'];
// Without it Excel reads the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses a formula that runs over several lines.
const FORMULA_START = /^[=+\-@\t\r]/;

/** Every session that counts, earliest first. Two decimals of a minute give back the exact second. */
export function sessionsCsv(data: Data): string {
  const rows = data.focusSessions
    .all()
    .filter(isCounted)
    .sort((a, b) => compareText(a.localDate, b.localDate) || compareText(a.startedAt, b.startedAt))
    .map((session) => [
      session.localDate,
      planTitleOf(data, session) ?? '',
      session.mode,
      Number((session.focusSeconds / 60).toFixed(2)),
      session.breakCount,
      session.reflection,
    ]);
  return `${BYTE_ORDER_MARK}${Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_START })}\r\n`;
}
