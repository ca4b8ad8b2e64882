import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function SessionScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
