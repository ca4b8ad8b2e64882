import { type ReactElement, useEffect, useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useSpring } from './motion';

export type PopInProps = { still: boolean; style: StyleProp<ViewStyle> };

/** A shape that springs to its size as it appears, unless it is `still`. */
export function PopIn({ still, style }: PopInProps): ReactElement {
  const [grown, setGrown] = useState(still);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setGrown(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  const scale = useSpring(grown ? 1 : 0.6);
  return <Animated.View style={[style, { transform: [{ scale }] }]} />;
}
