import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useShowing } from '@/hooks/useShowing';

/** How far it goes, and how long the way there takes. */
export type SwayProps = ViewProps & { x?: number; y?: number; scale?: number; ms: number; still?: boolean };

/** Decoration that moves there and back for ever. It rests under reduced motion, and on a screen that is not showing. */
export function Sway({ x = 0, y = 0, scale = 1, ms, still, style, ...props }: SwayProps): ReactElement {
  const [phase] = useState(() => new Animated.Value(0));
  const reduced = useReducedMotion();
  const moving = useShowing() && !reduced && !still;
  useEffect(() => {
    if (!moving) return undefined;
    const easing = (time: number): number => Easing.inOut(Easing.sin)(1 - Math.abs(1 - 2 * time));
    const loop = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: 2 * ms, easing, useNativeDriver: true }),
    );
    loop.start();
    return () => loop.stop();
  }, [moving, ms, phase]);
  const between = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
    phase.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const transform = [
    { translateX: between(0, x) },
    { translateY: between(0, y) },
    { scale: between(1, scale) },
  ];
  return <Animated.View style={[style, { transform }]} {...props} />;
}
