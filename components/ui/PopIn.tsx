import type { ReactElement } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useSpring } from './motion';

export type PopInProps = { shown: boolean; style: StyleProp<ViewStyle> };

/** A shape that springs to its size when it becomes shown. One shown from the start is still. */
export function PopIn({ shown, style }: PopInProps): ReactElement | null {
  const scale = useSpring(shown ? 1 : 0.6);
  return shown ? <Animated.View style={[style, { transform: [{ scale }] }]} /> : null;
}
