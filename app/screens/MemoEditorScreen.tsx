import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function MemoEditorScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
