import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import type { PopInProps } from './PopIn';

// Animated would run this on the main thread, with a render for each frame.
const styles = StyleSheet.create({
  pop: {
    animationKeyframes: [{ from: { transform: 'scale(0.6)' } }],
    animationDuration: '260ms',
    animationTimingFunction: 'cubic-bezier(0.3, 1.6, 0.6, 1)',
  } as ViewStyle,
});

export function PopIn({ still, style }: PopInProps): ReactElement {
  const reduced = useReducedMotion();
  return <View style={[style, !still && !reduced && styles.pop]} />;
}
