import type { Change } from '@/domain/data/change';
import type { Data } from '@/domain/data/data';
import type { Step } from '@/domain/entities/plans';

import { findOccurrence, type OccurrenceRef } from './occurrences';
import { overrideOf } from './overrides';

/** An occurrence's steps in order, with that occurrence's own ticks. */
export function stepsOf(data: Data, { planId, occurrenceDate }: OccurrenceRef): Step[] {
  const shared = [...data.steps.by('plan', planId)].sort((a, b) => a.order - b.order);
  if (!occurrenceDate || !data.plans.get(planId)?.repeatRuleId) return shared;
  const { steps = shared, doneStepIds } = overrideOf(data, planId, occurrenceDate);
  return steps.map(({ id, title }, order) => ({ id, planId, title, order, done: doneStepIds.includes(id) }));
}

export function withStepToggled(data: Data, ref: OccurrenceRef, stepId: string): Change {
  const occurrence = findOccurrence(data, ref);
  const step = stepsOf(data, ref).find(({ id }) => id === stepId);
  if (!occurrence || !step) return {};
  if (!occurrence.occurrenceDate) return { put: { steps: [{ ...step, done: !step.done }] } };
  const override = overrideOf(data, ref.planId, occurrence.occurrenceDate);
  const others = override.doneStepIds.filter((id) => id !== stepId);
  return { put: { overrides: [{ ...override, doneStepIds: step.done ? others : [...others, stepId] }] } };
}
