import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function MeScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
