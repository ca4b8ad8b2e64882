import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function StatsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
