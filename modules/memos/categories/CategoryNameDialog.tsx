import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameDialog } from '@/components/ui/NameDialog';
import { LIMITS } from '@/constants/limits';
import type { Category } from '@/domain/entities/memos';
import { nameFault, tidyName } from '@/domain/memos/categories';
import { newId } from '@/services/ids';
import { commit, getData } from '@/stores/data';

type Props = { category?: Category; onSaved?: (id: string) => void; onClose: () => void };

/** Renames the category, or with none creates one. */
export function CategoryNameDialog({ category, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const submit = (name: string): string | null => {
    const named = { id: category?.id ?? newId(), name: tidyName(name) };
    const fault = nameFault(getData().categories.all(), named);
    if (fault === 'taken') return t('memoCategories.taken');
    if (fault) return t(`errors.${fault}`, { limit: LIMITS.categoryName });
    commit({ put: { categories: [named] } });
    onSaved?.(named.id);
    return null;
  };
  const title = t(category ? 'common.rename' : 'memoCategories.add');
  return <NameDialog title={title} initial={category?.name} onSubmit={submit} onClose={onClose} />;
}
