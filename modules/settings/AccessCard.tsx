import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { navigate } from '@/hooks/navigation';
import { usePremium } from '@/stores/access';
import { useClock } from '@/stores/clock';
import { useDataStore } from '@/stores/data';
import { useSetting } from '@/stores/settings';

import { trialHours } from './trialHours';

function useAccessLine(): string {
  const { t } = useTranslation();
  const premium = usePremium();
  const subscribed = useDataStore((state) => state.device.entitlement.active);
  const trialStartAt = useSetting('trialStartAt');
  const hours = useSyncExternalStore(useClock.subscribe, () => trialHours(trialStartAt, Date.now()));
  if (subscribed) return t('me.subscribed');
  if (!premium || hours === null) return t('me.free');
  return hours > 0 ? t('me.trial', { hours }) : t('me.trialEnding');
}

export function AccessCard(): ReactElement {
  const { t } = useTranslation();
  const line = useAccessLine();
  return (
    <Card>
      <ListRow
        icon="star"
        title={t('common.premium')}
        line={line}
        testID="me-premium"
        onPress={() => navigate('Paywall')}
      />
    </Card>
  );
}
