import { useEffect } from 'react';

import { watchBilling } from '@/stores/billing';

export function BillingWatcher(): null {
  useEffect(() => watchBilling(), []);
  return null;
}
