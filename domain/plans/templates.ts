import { LIMITS } from '@/constants/limits';
import type { Day } from '@/domain/dates';
import type { Template } from '@/domain/entities/plans';

import { type Draft, openNew, tidied } from './draft';

/** Templates over the limit stay usable; only new ones are refused. */
export const templateLimit = (premium: boolean): number =>
  premium ? LIMITS.premiumTemplates : LIMITS.freeTemplates;

/** Everything in a draft that is not tied to a date. */
export function snapshotOf(draft: Draft): Template['planSnapshot'] {
  const { title, notes, startTime, endTime, allDay, priority, reminders, repeat, steps } = tidied(draft);
  return {
    ...{ title, notes, startTime, endTime, allDay, priority, reminders },
    repeat: repeat && { ...repeat, until: null, monthDay: null },
    steps: steps.filter(({ promoted }) => !promoted).map((step) => ({ title: step.title })),
  };
}

/** A template on a date. One from another device's backup may lack fields, or carry a date and an end long past. */
export function draftFromTemplate({ name, planSnapshot }: Template, date: Day, newId: () => string): Draft {
  const { repeat, steps, ...details } = planSnapshot;
  return {
    ...openNew({ date, startTime: details.startTime ?? undefined }).draft,
    title: name,
    ...details,
    date,
    repeat: repeat && { ...repeat, until: null },
    steps: steps.map(({ title }) => ({ id: newId(), title, done: false })),
  };
}
