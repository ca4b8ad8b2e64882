import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function LockScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
