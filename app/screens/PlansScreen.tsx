import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PlansScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
