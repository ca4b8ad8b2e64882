import type { Data } from '@/domain/data/data';
import { AGENDA_GROUPS, agendaOf } from '@/domain/plans/agenda';
import {
  compareOccurrences,
  type Occurrence,
  occurrenceOf,
  type WallClock,
} from '@/domain/plans/occurrences';
import { foldText, matcherFor } from '@/domain/text';

/** The plans to which a session can be linked: today's first, and those that are checked in last. */
export function currentChoices(data: Data, clock: WallClock): Occurrence[] {
  const agenda = agendaOf(data, clock);
  const current = AGENDA_GROUPS.flatMap((group) => agenda[group]);
  return [...current.filter(({ result }) => !result), ...current.filter(({ result }) => result)];
}

/** A search also finds one-off plans that are over, newest first, so that an old session can be relinked. */
export function searchChoices(data: Data, current: readonly Occurrence[], query: string): Occurrence[] {
  const matches = matcherFor(query);
  const isWanted = ({ title }: { title: string }): boolean => matches(foldText(title));
  const listed = new Set(current.map(({ planId }) => planId));
  const over = data.plans
    .all()
    .filter((plan) => !plan.deleted && !plan.repeatRuleId && !listed.has(plan.id) && isWanted(plan))
    .flatMap((plan) => occurrenceOf(data, plan, null) ?? []);
  return [...current.filter(isWanted), ...over.sort((a, b) => compareOccurrences(b, a))];
}
