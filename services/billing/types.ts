import type { Product } from '@/domain/billing';
import type { Entitlement } from '@/domain/entities/entitlement';

export type Offer = { productId: Product; price: string };

export type Refusal = 'cancelled' | 'pending' | 'failed';

export type PurchaseResult = { outcome: 'purchased'; entitlement: Entitlement } | { outcome: Refusal };

/** `getOffers`, `getEntitlement` and `restore` reject where the store cannot be asked. */
export interface BillingService {
  readonly kind: 'local' | 'store' | 'none';
  getOffers(): Promise<Offer[]>;
  getEntitlement(): Promise<Entitlement>;
  purchase(productId: Product): Promise<PurchaseResult>;
  /** May ask for the store's password, so only a tap calls it. */
  restore(): Promise<Entitlement>;
  /** Calls back on a renewal, a refund or a pending payment that clears. Returns the way to stop. */
  onChange(listener: () => void): () => void;
}
