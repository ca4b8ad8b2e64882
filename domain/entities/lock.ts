import { z } from 'zod';

import { count } from './fields';

/** Each hash carries its own salt and round count. A PIN stands behind every type but `none`. */
export const lockSchema = z.object({
  lockType: z.enum(['none', 'pin', 'gesture', 'biometric']).default('none'),
  pinHash: z.string().default(''),
  gestureHash: z.string().default(''),
  recoveryHash: z.string().default(''),
  /** Whether "Forgot PIN" also takes the phone's own passcode. */
  acceptsPasscode: z.boolean().default(false),
  wrongTries: count.default(0),
  /** Epoch milliseconds; 0 where input is not blocked. */
  blockedUntil: z.number().default(0),
});
export type Lock = z.infer<typeof lockSchema>;
export type LockType = Lock['lockType'];
