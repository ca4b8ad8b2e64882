import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PlanSearchScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
