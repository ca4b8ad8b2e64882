import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function CreditsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
