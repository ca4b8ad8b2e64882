import { toTimestamp } from '@/domain/dates';
import type { Entitlement } from '@/domain/entities/entitlement';

export const PRODUCTS = ['monthly', 'yearly'] as const;
export type Product = (typeof PRODUCTS)[number];

/** What the stores call each product. */
export type StoreIds = Record<Product, string>;

/** A subscription that a store lists as current. Play gives no expiry date. */
export type StorePurchase = {
  storeId: string;
  token: string;
  paid: boolean;
  acknowledged: boolean;
  expiresAt?: number | null;
};

export const NO_ENTITLEMENT: Entitlement = { active: false, productId: null, expiresAt: null };

export const isPastExpiry = ({ active, expiresAt }: Entitlement, now: number): boolean =>
  active && expiresAt !== null && Date.parse(expiresAt) <= now;

export const paidPurchases = (purchases: StorePurchase[], ids: StoreIds): StorePurchase[] =>
  purchases.filter(({ paid, storeId }) => paid && Object.values(ids).includes(storeId));

/** Being listed is what grants access, whatever the date: a store goes on listing through its grace period. */
export function entitlementFrom(purchases: StorePurchase[], ids: StoreIds): Entitlement {
  const [longest] = paidPurchases(purchases, ids).sort((a, b) => (b.expiresAt ?? 0) - (a.expiresAt ?? 0));
  if (!longest) return NO_ENTITLEMENT;
  return {
    active: true,
    productId: longest.storeId === ids.yearly ? 'yearly' : 'monthly',
    expiresAt: longest.expiresAt ? toTimestamp(longest.expiresAt) : null,
  };
}
