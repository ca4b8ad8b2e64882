import { type Change, mergeChanges } from '@/domain/data/change';
import type { Data } from '@/domain/data/data';
import { type Day, toTimestamp } from '@/domain/dates';

import { findOccurrence, type Occurrence, type OccurrenceRef } from './occurrences';
import { overrideOf } from './overrides';

const forEach = (
  data: Data,
  refs: readonly OccurrenceRef[],
  change: (occurrence: Occurrence) => Change,
): Change => mergeChanges(refs.flatMap((ref) => findOccurrence(data, ref) ?? []).map(change));

/** Moves one-off plans and single occurrences to a day. What was skipped is taken up again. */
export const withMove = (data: Data, refs: readonly OccurrenceRef[], day: Day, now: number): Change =>
  forEach(data, refs, ({ plan, occurrenceDate }) => {
    if (!occurrenceDate) {
      return plan.repeatRuleId
        ? {}
        : { put: { plans: [{ ...plan, date: day, updatedAt: toTimestamp(now) }] } };
    }
    const override = overrideOf(data, plan.id, occurrenceDate);
    return {
      put: { overrides: [{ ...override, state: 'active', details: { ...override.details, date: day } }] },
    };
  });

/** Only an occurrence of a series can be skipped, and only while it has no check-in. */
export const withSkip = (data: Data, refs: readonly OccurrenceRef[], skipped: boolean): Change =>
  forEach(data, refs, ({ planId, occurrenceDate, result }) => {
    if (!occurrenceDate || (skipped && result)) return {};
    const state = skipped ? 'skipped' : 'active';
    return { put: { overrides: [{ ...overrideOf(data, planId, occurrenceDate), state }] } };
  });
