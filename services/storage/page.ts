import { z } from 'zod';

import { type Change, changeSchema, mergeChanges } from '@/domain/data/change';
import type { Data } from '@/domain/data/data';

/** Longer notes are stored only when they change, so that a check-in stays a small write. */
const SHORT_NOTES = 1_000;

/** A change on its way into the log, with the ids of the plans that it adds or whose notes it changes. */
export type Logged = { change: Change; newNotes: readonly string[] };

export function loggedOf(change: Change, undo: Change): Logged {
  const before = new Map(undo.put?.plans?.map(({ id, notes }) => [id, notes]));
  const plans = change.put?.plans ?? [];
  return { change, newNotes: plans.filter(({ id, notes }) => before.get(id) !== notes).map(({ id }) => id) };
}

export const mergeLogged = (list: readonly Logged[]): Logged => ({
  change: mergeChanges(list.map(({ change }) => change)),
  newNotes: [...new Set(list.flatMap(({ newNotes }) => newNotes))],
});

export function pageText({ change, newNotes }: Logged): string {
  const rewritten = new Set(newNotes);
  const sameNotes: string[] = [];
  const plans = change.put?.plans?.map((plan) => {
    if (plan.notes.length <= SHORT_NOTES || rewritten.has(plan.id)) return plan;
    sameNotes.push(plan.id);
    return { ...plan, notes: '' };
  });
  return JSON.stringify(
    sameNotes.length > 0 ? { ...change, put: { ...change.put, plans }, sameNotes } : change,
  );
}

/** A stored page. The plans in `sameNotes` keep the notes that they had before it. */
export type Page = { change: Change; sameNotes: string[] };

export const pageSchema: z.ZodType<Page> = z
  .looseObject({ sameNotes: z.array(z.string()).default([]) })
  .transform(({ sameNotes, ...change }) => ({ sameNotes, change: changeSchema.parse(change) }));

/** The page's change in full. A plan whose notes are in an unreadable value is left out, not given empty ones. */
export function withNotes({ change, sameNotes }: Page, data: Data): Change {
  if (sameNotes.length === 0) return change;
  const plans = change.put?.plans?.flatMap((plan) => {
    const notes = sameNotes.includes(plan.id) ? data.plans.get(plan.id)?.notes : plan.notes;
    return notes === undefined ? [] : { ...plan, notes };
  });
  return { ...change, put: { ...change.put, plans } };
}
