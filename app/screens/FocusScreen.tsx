import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function FocusScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
