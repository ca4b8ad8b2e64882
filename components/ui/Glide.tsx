import { type ReactElement, useState } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';

import { useSpring } from './motion';

export type GlideProps = { place: number; style: StyleProp<ViewStyle> };

/** A shape that springs sideways to its place, counted in its own widths. */
export function Glide({ place, style }: GlideProps): ReactElement {
  const [width, setWidth] = useState(0);
  const position = useSpring(place);
  // The native driver takes no percentages, so they serve only until the shape is measured.
  const translateX = width ? Animated.multiply(position, width) : (`${100 * place}%` as const);
  return (
    <Animated.View
      style={[style, { transform: [{ translateX }] }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    />
  );
}
