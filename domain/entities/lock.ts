import { z } from 'zod';

export const lockSchema = z.object({
  lockType: z.enum(['none', 'pin', 'gesture', 'biometric']).default('none'),
  pinHash: z.string().default(''),
});
export type Lock = z.infer<typeof lockSchema>;
