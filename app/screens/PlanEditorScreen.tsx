import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PlanEditorScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
