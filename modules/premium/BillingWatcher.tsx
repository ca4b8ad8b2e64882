import { useEffect } from 'react';

import { t } from '@/services/i18n';
import { showToast } from '@/services/toast';
import { useAccess } from '@/stores/access';
import { watchBilling } from '@/stores/billing';

/** Sounds and styles fall back by themselves, which would otherwise look like a fault. */
const watchLapse = (): (() => void) =>
  useAccess.subscribe(({ premium }, before) => {
    if (before.premium && !premium) showToast({ message: t('premium.lapsed') });
  });

export function BillingWatcher(): null {
  useEffect(() => watchBilling(), []);
  useEffect(() => watchLapse(), []);
  return null;
}
