import type { ReactElement, ReactNode } from 'react';

import { RowAction } from '@/components/RowAction';
import type { Occurrence } from '@/domain/plans/occurrences';

import { openSheet } from './openSheet';
import { useMissed } from './useMissed';

type Props = { occurrence: Occurrence; narrow?: boolean; fallback?: ReactNode };

/** Where the row's own occurrence is all that its series missed, there is nothing more to tell. */
const isMoreThanRow = (count: number, { result }: Occurrence): boolean => count > (result ? 0 : 1);

/** Says what a series missed, for a row too narrow to say it on the button. */
export function MissedWords({ occurrence, fallback }: Props): ReactElement {
  const { count, label } = useMissed(occurrence.plan);
  return <>{isMoreThanRow(count, occurrence) ? label : fallback}</>;
}

export function MissedButton({ occurrence, narrow, fallback }: Props): ReactElement {
  const { count, label } = useMissed(occurrence.plan);
  if (!isMoreThanRow(count, occurrence)) return <>{fallback}</>;
  return (
    <RowAction
      tone="amber"
      {...(narrow ? { icon: 'list' } : { label })}
      aria-label={label}
      testID="plan-missed"
      onPress={() => openSheet('missed', occurrence)}
    />
  );
}
