import { z } from 'zod';

import { timestamp } from './fields';

export const entitlementSchema = z.object({
  active: z.boolean().default(false),
  productId: z.string().nullable().default(null),
  expiresAt: timestamp.nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
