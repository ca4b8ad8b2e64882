import type { ReactElement, ReactNode } from 'react';

import { RowAction } from '@/components/RowAction';
import type { Occurrence } from '@/domain/plans/occurrences';

import { openSheet } from './openSheet';
import { useMissed } from './useMissed';

type Props = { occurrence: Occurrence; narrow?: boolean; fallback?: ReactNode };

/** Opens what a series missed. Where the row's own occurrence is all of it, the fallback shows instead. */
export function MissedButton({ occurrence, narrow, fallback }: Props): ReactElement {
  const { count, figure, label } = useMissed(occurrence.plan);
  if (count <= (occurrence.result ? 0 : 1)) return <>{fallback}</>;
  return (
    <RowAction
      tone="amber"
      label={narrow ? figure : label}
      aria-label={label}
      testID="plan-missed"
      onPress={() => openSheet('missed', occurrence)}
    />
  );
}
