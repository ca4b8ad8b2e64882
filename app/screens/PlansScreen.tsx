import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/ui/AddButton';
import { Screen } from '@/components/ui/Screen';
import { navigate } from '@/hooks/navigation';
import { NoPlans } from '@/modules/plans/NoPlans';
import { PlansHeader } from '@/modules/plans/PlansHeader';
import { Quadrants } from '@/modules/plans/Quadrants';
import { useHasPlans } from '@/modules/plans/useAgenda';
import { useSetting } from '@/stores/settings';

import { later } from '../later';

const Timeline = later('Timeline');
const PermissionBanner = later('PermissionBanner', { patient: true });
const PlanSheets = later('PlanSheets', { patient: true });

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const hasPlans = useHasPlans();
  const view = useSetting('planView');
  return (
    <Screen>
      <PlansHeader />
      <PermissionBanner />
      {!hasPlans ? <NoPlans /> : view === 'quadrants' ? <Quadrants /> : <Timeline />}
      <AddButton
        label={t('plans.add')}
        testID="plan-add"
        anchor="create"
        onPress={() => navigate('PlanEditor')}
      />
      <PlanSheets />
    </Screen>
  );
}
