import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CounterEditorScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
