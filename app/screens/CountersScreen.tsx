import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CountersScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
