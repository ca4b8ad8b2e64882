import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function FlipClockScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
