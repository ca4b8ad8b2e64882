import type { Plan } from '@/domain/entities/plans';
import { daysStillKept } from '@/domain/recentlyDeleted';
import { compareText } from '@/domain/text';

/** A backup made by another writer may mark a plan as deleted without saying when. */
export const deletionTime = (plan: Plan): string => plan.deletedAt ?? plan.updatedAt;

export const isDueForPurge = (plan: Plan, now: number): boolean =>
  plan.deleted && daysStillKept(deletionTime(plan), now) === 0;

export const lastDeletedFirst = (a: Plan, b: Plan): number => compareText(deletionTime(b), deletionTime(a));
