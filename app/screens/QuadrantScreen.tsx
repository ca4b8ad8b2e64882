import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function QuadrantScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
