import type { Data } from '@/domain/data/data';
import type { Plan } from '@/domain/entities/plans';
import { compareText, foldText, matcherFor } from '@/domain/text';

import { agendaItemsOf, compareAgendaItems, type Outlook, outlookOf } from './agenda';
import { compareOccurrences, type Occurrence, occurrenceOf, ruleOf, type WallClock } from './occurrences';
import { datesBack } from './recurrence';

type Written = { title?: string; notes?: string };

// Folding is the slow part of a search, and a record never changes once made.
const foldedTexts = new WeakMap<Written, string>();

function folded(record: Written): string {
  let text = foldedTexts.get(record);
  if (text === undefined)
    foldedTexts.set(record, (text = foldText(`${record.title ?? ''}\n${record.notes ?? ''}`)));
  return text;
}

/** A series is shown by today's occurrence, or its next, or once it has ended by its last. */
function shownOccurrence(data: Data, plan: Plan, outlook: Outlook): Occurrence | null {
  const rule = ruleOf(data, plan);
  if (!rule || !plan.date) return occurrenceOf(data, plan, null);
  const ahead = agendaItemsOf(data, plan, outlook).filter(({ group }) => group !== 'overdue');
  const [nearest] = ahead.sort(compareAgendaItems);
  if (nearest) return nearest.occurrence;
  for (const day of datesBack(rule, plan.date, rule.until ?? outlook.lastDay)) {
    const occurrence = occurrenceOf(data, plan, day);
    if (occurrence) return occurrence;
  }
  return null;
}

/**
 * The plans whose title, notes and steps hold every word of the query, and any occurrence that was rewritten to
 * hold them. Today and what is ahead come first, then the undated, then the past from the latest.
 */
export function searchPlans(data: Data, query: string, clock: WallClock): Occurrence[] {
  if (!foldText(query).trim()) return [];
  const matches = matcherFor(query);
  const outlook = outlookOf(clock);
  const found = new Map<string, Occurrence>();
  const add = (occurrence: Occurrence | null): void => {
    if (occurrence) found.set(occurrence.key, occurrence);
  };
  for (const plan of data.plans.all()) {
    if (plan.deleted) continue;
    const steps = data.steps.by('plan', plan.id);
    const text = steps.length > 0 ? [plan, ...steps].map(folded).join('\n') : folded(plan);
    if (matches(text)) add(shownOccurrence(data, plan, outlook));
    else if (plan.repeatRuleId) {
      for (const { details, steps: own = [], occurrenceDate } of data.overrides.by('plan', plan.id)) {
        if (matches([text, folded(details), ...own.map(folded)].join('\n')))
          add(occurrenceOf(data, plan, occurrenceDate));
      }
    }
  }
  const pastDay = ({ date }: Occurrence): string => (date && date < clock.today ? date : '~');
  return [...found.values()].sort((a, b) => compareText(pastDay(b), pastDay(a)) || compareOccurrences(a, b));
}
