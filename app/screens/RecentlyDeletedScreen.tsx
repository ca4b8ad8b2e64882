import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { DeletedMemos } from '@/modules/memos/DeletedMemos';
import { DeletedPlans } from '@/modules/plans/DeletedPlans';

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header back title={t('recentlyDeleted.title')} />
      <ScrollBody>
        <Text preset="small" ink="muted">
          {t('recentlyDeleted.line', { days: LIMITS.daysInRecentlyDeleted })}
        </Text>
        <DeletedPlans />
        <DeletedMemos />
      </ScrollBody>
    </Screen>
  );
}
