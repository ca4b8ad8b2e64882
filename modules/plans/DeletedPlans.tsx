import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedRow } from '@/components/DeletedRow';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { deletionTime, lastDeletedFirst } from '@/domain/plans/deletedPlans';
import { useData, useHistoryLoaded } from '@/hooks/useData';
import { purgePlans, restorePlan } from '@/stores/planEdits';
import { offerUndo } from '@/stores/undo';

import { usePlanPurge } from './usePlanPurge';

/** The list shares its page with the deleted memos, so it grows a page at a time instead of scrolling itself. */
const PAGE = 20;

export function DeletedPlans(): ReactElement {
  const { t } = useTranslation();
  const loaded = useHistoryLoaded();
  const plans = useData((data) => data.plans.by('kind', 'deleted'));
  const [shown, setShown] = useState(PAGE);
  usePlanPurge();
  return (
    <Stack>
      <Text preset="subheading" role="heading" aria-level={2}>
        {t('tabs.Plans')}
      </Text>
      {(plans.length === 0 || !loaded) && (
        <Text preset="small" ink="muted">
          {t(loaded ? 'recentlyDeleted.noPlans' : 'common.loading')}
        </Text>
      )}
      {loaded &&
        [...plans]
          .sort(lastDeletedFirst)
          .slice(0, shown)
          .map((plan) => (
            <DeletedRow
              key={plan.id}
              title={plan.title}
              deletedAt={deletionTime(plan)}
              onRestore={() =>
                offerUndo(t('recentlyDeleted.restored', { title: plan.title }), restorePlan(plan.id))
              }
              onPurge={() => purgePlans([plan.id])}
            />
          ))}
      {plans.length > shown && (
        <Button kind="plain" label={t('recentlyDeleted.showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Stack>
  );
}
