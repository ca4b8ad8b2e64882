import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card title={title}>
      <View>{children}</View>
    </Card>
  );
}
