import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function RecentlyDeletedScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
