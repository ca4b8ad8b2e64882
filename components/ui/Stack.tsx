import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/spacing';

type Props = ViewProps & { ref?: Ref<View>; gap?: keyof typeof SPACE; grow?: boolean };

const GAPS = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});

export function Stack({ gap = 'sm', grow, style, ...props }: Props): ReactElement {
  return <View style={[GAPS[gap], grow && styles.grow, style]} {...props} />;
}

export function Row({ gap = 'sm', grow, wrap, style, ...props }: Props & { wrap?: boolean }): ReactElement {
  return <View style={[GAPS[gap], grow && styles.grow, styles.row, wrap && styles.wrap, style]} {...props} />;
}
