import { z } from 'zod';

/** What this device remembers of its cloud backups. The sign-in token is in secure storage instead. */
export const cloudStateSchema = z.object({ automatic: z.boolean().default(false) });
export type CloudState = z.infer<typeof cloudStateSchema>;
