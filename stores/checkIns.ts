import type { Change } from '@/domain/data/change';
import type { CheckInResult } from '@/domain/entities/plans';
import { withCheckIn } from '@/domain/plans/checkIns';
import { findOccurrence, type OccurrenceRef } from '@/domain/plans/occurrences';
import { thisMoment } from '@/services/ids';

import { commit, getData } from './data';

/** Sets an occurrence's check-in, or clears it with null. Returns the change that undoes it. */
export function setCheckIn(ref: OccurrenceRef, result: CheckInResult | null): Change {
  const data = getData();
  const occurrence = findOccurrence(data, ref);
  if (!occurrence || occurrence.result === result) return {};
  return commit(withCheckIn(data, occurrence, result, thisMoment()));
}
