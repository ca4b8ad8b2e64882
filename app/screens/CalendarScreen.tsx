import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CalendarScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
