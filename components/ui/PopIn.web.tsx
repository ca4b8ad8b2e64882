import { type ReactElement, useState } from 'react';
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

export function PopIn({ shown, style }: PopInProps): ReactElement | null {
  const reduced = useReducedMotion();
  const [still, setStill] = useState(shown);
  if (still && !shown) setStill(false);
  return shown ? <View style={[style, !still && !reduced && styles.pop]} /> : null;
}
