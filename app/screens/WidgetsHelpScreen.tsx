import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function WidgetsHelpScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
