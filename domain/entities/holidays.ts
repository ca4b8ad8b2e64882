import { z } from 'zod';

import { day } from './fields';

export const holidaySchema = z.object({ date: day, name: z.string(), region: z.string() });
export type Holiday = z.infer<typeof holidaySchema>;
