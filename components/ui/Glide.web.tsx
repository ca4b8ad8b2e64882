import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import type { GlideProps } from './Glide';

const styles = StyleSheet.create({
  moving: {
    transitionProperty: 'transform',
    transitionDuration: '300ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 1.1, 0.6, 1)',
  } as ViewStyle,
});

export function Glide({ place, style }: GlideProps): ReactElement {
  const reduced = useReducedMotion();
  return <View style={[style, !reduced && styles.moving, { transform: `translateX(${100 * place}%)` }]} />;
}
