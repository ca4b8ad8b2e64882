import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function BackupScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
