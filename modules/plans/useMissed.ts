import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/constants/limits';
import type { Plan } from '@/domain/entities/plans';
import { missedCount } from '@/domain/plans/missed';
import { useData } from '@/hooks/useData';
import { useClock } from '@/stores/clock';

/** What a series missed: as a count and in words. */
export function useMissed(plan: Plan): { count: number; label: string } {
  const { t } = useTranslation();
  const clock = useClock();
  const count = useData((data) => missedCount(data, plan, clock));
  const limit = LIMITS.missedLookBack;
  if (count > limit) return { count, label: t('missed.many', { limit }) };
  return { count, label: count > 0 ? t('missed.count', { count }) : t('missed.none') };
}
