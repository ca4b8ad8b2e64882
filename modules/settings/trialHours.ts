import { LIMITS } from '@/constants/limits';
import { trialLeft } from '@/domain/access';
import { HOUR } from '@/domain/dates';

/** Whole hours of the trial that remain, or null once it is over. Its very first instant counts as begun. */
export function trialHours(trialStartAt: string | null, now: number): number | null {
  const left = trialLeft(trialStartAt, now);
  return left > 0 ? Math.min(Math.floor(left / HOUR), LIMITS.trialHours - 1) : null;
}
