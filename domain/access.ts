import { LIMITS } from '@/constants/limits';
import { HOUR } from '@/domain/dates';
import type { Entitlement } from '@/domain/entities/entitlement';

/** Milliseconds of the trial that remain; none once it is over. */
export const trialLeft = (trialStartAt: string | null, now: number): number =>
  trialStartAt ? Math.max(0, Date.parse(trialStartAt) + LIMITS.trialHours * HOUR - now) : 0;

/** The one decision on access. A past `expiresAt` does not revoke it: the stores allow a grace period. */
export const hasPremium = (trialStartAt: string | null, entitlement: Entitlement, now: number): boolean =>
  entitlement.active || trialLeft(trialStartAt, now) > 0;
