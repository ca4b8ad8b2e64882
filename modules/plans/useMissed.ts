import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/constants/limits';
import type { Plan } from '@/domain/entities/plans';
import { missedCount } from '@/domain/plans/missed';
import { useData } from '@/hooks/useData';
import { useClock } from '@/stores/clock';

/** What a series missed: the count, as a bare figure ("30+"), and in words. */
export function useMissed(plan: Plan): { count: number; figure: string; label: string } {
  const { t } = useTranslation();
  const clock = useClock();
  const count = useData((data) => missedCount(data, plan, clock));
  const limit = LIMITS.missedLookBack;
  if (count > limit) return { count, figure: `${limit}+`, label: t('missed.many', { limit }) };
  return { count, figure: String(count), label: count > 0 ? t('missed.count', { count }) : t('missed.none') };
}
