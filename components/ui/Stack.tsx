import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/spacing';

type Props = ViewProps & { gap?: keyof typeof SPACE; grow?: boolean };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});

export function Stack({ gap = 'sm', grow, style, ...props }: Props): ReactElement {
  return <View style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  return <Stack style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}
