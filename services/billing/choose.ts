import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import { buildSettings } from '@/constants/buildSettings';
import { NO_ENTITLEMENT } from '@/domain/billing';

import { createStoreBilling, type NativeStore } from './store';
import type { BillingService } from './types';

const NO_BILLING: BillingService = {
  kind: 'none',
  getOffers: async () => [],
  getEntitlement: async () => NO_ENTITLEMENT,
  purchase: async () => ({ outcome: 'failed' }),
  restore: async () => NO_ENTITLEMENT,
  onChange: () => () => undefined,
};

/** A release build on a phone never gets the local version, which gives Premium away. */
export function chooseBilling(local: BillingService): BillingService {
  if (Platform.OS === 'web') return local;
  const { monthly, yearly } = buildSettings();
  if (monthly && yearly) {
    const store = requireOptionalNativeModule<NativeStore>('StoreBilling');
    if (store) return createStoreBilling(store, { monthly, yearly });
  }
  return __DEV__ ? local : NO_BILLING;
}
