import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import { day, id, requiredText, text, time, timestamp, weekday } from './fields';

export const PRIORITIES = [1, 2, 3, 4] as const;
export type Priority = (typeof PRIORITIES)[number];

/** The fields of a plan that one of its occurrences can have differently. */
export const planDetailsSchema = z.object({
  title: requiredText(LIMITS.title),
  notes: text(LIMITS.notes),
  date: day.nullable(),
  startTime: time.nullable(),
  endTime: time.nullable(),
  allDay: z.boolean(),
  priority: z.literal(PRIORITIES),
  reminders: z.array(z.int().min(0).max(LIMITS.reminderMinutes)).max(LIMITS.reminders),
});
export type PlanDetails = z.infer<typeof planDetailsSchema>;

export const planSchema = planDetailsSchema.extend({
  id,
  repeatRuleId: id.nullable(),
  seriesId: id.nullable(),
  status: z.enum(['open', 'done', 'failed']),
  createdAt: timestamp,
  updatedAt: timestamp,
  deleted: z.boolean(),
  deletedAt: timestamp.nullable().default(null),
  /** The plan whose series this one was split from, so that a streak runs on across the split. */
  splitFrom: id.optional(),
});
export type Plan = z.infer<typeof planSchema>;

export const stepSchema = z.object({
  id,
  planId: id,
  title: requiredText(LIMITS.title),
  /** For a one-off plan. A repeating plan's ticks are in its overrides. */
  done: z.boolean(),
  order: z.int(),
});
export type Step = z.infer<typeof stepSchema>;

export const repeatSchema = z.object({
  freq: z.enum(['daily', 'weekly', 'monthly', 'yearly']),
  interval: z.int().min(1).max(LIMITS.repeatInterval),
  byWeekday: z.array(weekday),
  until: day.nullable(),
  weekStart: weekday.default(1),
  /** The day of the month to aim for where the start date's is not it, as after a split on 02-28 of "the 31st". */
  monthDay: z.int().min(1).max(31).nullable().default(null),
});
export type Repeat = z.infer<typeof repeatSchema>;

export const repeatRuleSchema = repeatSchema.extend({ id });
export type RepeatRule = z.infer<typeof repeatRuleSchema>;

export const checkInSchema = z.object({
  id,
  planId: id,
  occurrenceDate: day,
  result: z.enum(['completed', 'failed']),
  at: timestamp,
});
export type CheckIn = z.infer<typeof checkInSchema>;
export type CheckInResult = CheckIn['result'];

/** How one occurrence of a repeating plan differs from its series. */
export const overrideSchema = z.object({
  id,
  planId: id,
  occurrenceDate: day,
  state: z.enum(['active', 'skipped', 'deleted']),
  details: planDetailsSchema.partial(),
  doneStepIds: z.array(id),
  /** Replaces the series' steps on this occurrence. */
  steps: z.array(stepSchema.pick({ id: true, title: true })).optional(),
});
export type Override = z.infer<typeof overrideSchema>;

export const templateSchema = z.object({
  id,
  name: requiredText(LIMITS.title),
  planSnapshot: planDetailsSchema.partial().extend({
    repeat: repeatSchema.nullable().default(null),
    steps: z.array(z.object({ title: stepSchema.shape.title })).default([]),
  }),
});
export type Template = z.infer<typeof templateSchema>;

export const snoozeSchema = z.object({ id, planId: id, occurrenceDate: day.nullable(), fireAt: timestamp });
export type Snooze = z.infer<typeof snoozeSchema>;
