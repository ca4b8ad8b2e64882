import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function MemosScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
