import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { useHistoryLoaded } from '@/hooks/useData';
import { UpgradeCard } from '@/modules/premium/UpgradeCard';
import { Statistics } from '@/modules/stats/Statistics';

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const loaded = useHistoryLoaded();
  return (
    <Screen testID="stats-screen">
      <Header back title={t('stats.title')} />
      {loaded ? (
        <Statistics>
          <UpgradeCard />
        </Statistics>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
