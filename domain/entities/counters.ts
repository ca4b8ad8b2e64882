import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import { day, id, requiredText } from './fields';

export const COUNTER_TYPES = ['birthday', 'anniversary', 'trip', 'other'] as const;

export const counterSchema = z.object({
  id,
  title: requiredText(LIMITS.title),
  date: day,
  type: z.enum(COUNTER_TYPES),
  repeatYearly: z.boolean(),
});
export type Counter = z.infer<typeof counterSchema>;
