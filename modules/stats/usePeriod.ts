import { useState } from 'react';

import type { Day } from '@/domain/dates';
import { type Period, periodAround, periodHolds, type PeriodUnit } from '@/domain/stats/periods';
import { useToday } from '@/stores/clock';
import { useWeekStart } from '@/stores/locale';

/** The period on show. One that holds today keeps doing so past midnight. */
export function usePeriod(): [Period, (period: Period) => void] {
  const today = useToday();
  const weekStart = useWeekStart();
  const [{ unit, day }, choose] = useState<{ unit: PeriodUnit; day: Day | null }>({
    unit: 'week',
    day: null,
  });
  const show = (period: Period): void =>
    choose({ unit: period.unit, day: periodHolds(period, today) ? null : period.from });
  return [periodAround(day ?? today, unit, weekStart), show];
}
