import { LIMITS } from '@/constants/limits';

import { DAY } from './dates';

/** Days, rounded up, for which something deleted is still kept. At 0 it is due to be purged. */
export function daysStillKept(deletedAt: string, now: number): number {
  const kept = LIMITS.daysInRecentlyDeleted;
  return Math.max(0, Math.min(kept, Math.ceil(kept - (now - Date.parse(deletedAt)) / DAY)));
}
