import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function TimerScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
