import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CategoriesScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
