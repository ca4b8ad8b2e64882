import { useEffect } from 'react';

import { isDueForPurge } from '@/domain/plans/deletedPlans';
import { useHistoryLoaded } from '@/hooks/useData';
import { useToday } from '@/stores/clock';
import { getData } from '@/stores/data';
import { purgePlans } from '@/stores/planEdits';

/** Purges the plans that were deleted 30 days ago, once the history is in and again each day. */
export function usePlanPurge(): void {
  const loaded = useHistoryLoaded();
  const today = useToday();
  useEffect(() => {
    if (!loaded) return;
    const due = getData()
      .plans.by('kind', 'deleted')
      .filter((plan) => isDueForPurge(plan, Date.now()));
    if (due.length > 0) purgePlans(due.map((plan) => plan.id));
  }, [loaded, today]);
}
