import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

type Props = ComponentProps<typeof ListRow> & { selected: boolean; locked?: boolean };

/** Marks a choice that needs premium access. */
export function PremiumChip(): ReactElement {
  const { t } = useTranslation();
  return <Chip tone="amber" icon="lock" label={t('common.premium')} />;
}

/** One choice in a list of them. */
export function ChoiceRow({ selected, locked, ...props }: Props): ReactElement {
  const mark = <Icon name={selected ? 'check-circle' : 'circle'} ink={selected ? 'accent' : 'muted'} />;
  return <ListRow role="radio" aria-checked={selected} end={locked ? <PremiumChip /> : mark} {...props} />;
}
