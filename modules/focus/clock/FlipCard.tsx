import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View, type ViewStyle } from 'react-native';

import { NATIVE_DRIVER } from '@/components/ui/motion';
import { Text } from '@/components/ui/Text';
import { font } from '@/constants/typography';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import type { ClockLook } from './looks';

/** A card's height as a share of its width. */
export const CARD_SHAPE = 0.9;

const FLIP_MS = 520;

type Props = { text: string; width: number; look: ClockLook };

const styles = StyleSheet.create({
  half: { position: 'absolute', left: 0, right: 0, overflow: 'hidden' },
  face: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  shade: { position: 'absolute', inset: 0, backgroundColor: '#000000' },
  digits: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});

type HalfProps = Props & { side: 'top' | 'bottom'; shade?: Animated.AnimatedInterpolation<number> };

/** A whole face seen through a window half its height. The gap between two halves is the hinge. */
function Half({ text, width, look, side, shade }: HalfProps): ReactElement {
  const height = Math.round(width * CARD_SHAPE);
  const fontSize = Math.round(width * 0.66);
  const face = {
    height,
    borderRadius: width * look.roundness,
    backgroundColor: side === 'top' ? look.upper : look.lower,
    borderWidth: look.edge ? 1.5 : 0,
    borderColor: look.edge,
  };
  return (
    <View style={[styles.half, { [side]: 0, height: height / 2 - Math.max(0.5, width / 160) }]}>
      <View style={[styles.face, face, { [side]: 0 }]}>
        <Text
          allowFontScaling={false}
          style={[
            styles.digits,
            font(look.weight),
            { fontSize, lineHeight: Math.round(fontSize * 1.26), color: look.digit },
          ]}
        >
          {text}
        </Text>
        {shade && (
          <Animated.View style={[styles.shade, { opacity: shade, borderRadius: face.borderRadius }]} />
        )}
      </View>
    </View>
  );
}

/** One leaf falls over the hinge: its front is the old top half, and its back the new bottom half. */
function Fall({ from, onLand, ...card }: Props & { from: string; onLand: () => void }): ReactElement {
  const [fallen] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const fall = Animated.timing(fallen, {
      toValue: 1,
      duration: FLIP_MS,
      easing: Easing.inOut(Easing.quad),
      useNativeDriver: NATIVE_DRIVER,
    });
    fall.start(({ finished }) => finished && onLand());
    return () => fall.stop();
  }, [fallen, onLand]);
  const shade = fallen.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0, 0.4, 0] });
  const leaf = (angles: string[], opacities: number[]): Animated.WithAnimatedValue<ViewStyle> => ({
    opacity: fallen.interpolate({ inputRange: [0, 0.499, 0.501, 1], outputRange: opacities }),
    transform: [
      { perspective: card.width * 4 },
      { rotateX: fallen.interpolate({ inputRange: [0, 0.5, 1], outputRange: angles }) },
    ],
  });
  return (
    <>
      <Half {...card} text={from} side="bottom" />
      <Animated.View
        testID="flip-leaf"
        style={[StyleSheet.absoluteFill, leaf(['0deg', '-89deg', '-89deg'], [1, 1, 0, 0])]}
      >
        <Half {...card} text={from} side="top" shade={shade} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, leaf(['89deg', '89deg', '0deg'], [0, 0, 1, 1])]}>
        <Half {...card} side="bottom" shade={shade} />
      </Animated.View>
    </>
  );
}

export function FlipCard(card: Props): ReactElement {
  const { text, width } = card;
  const reduced = useReducedMotion();
  const [{ shown, from }, setFaces] = useState<{ shown: string; from: string | null }>({
    shown: text,
    from: null,
  });
  const [land] = useState(() => () => setFaces((faces) => ({ ...faces, from: null })));
  if (text !== shown) setFaces({ shown: text, from: reduced ? null : shown });
  return (
    <View aria-hidden testID="flip-card" style={{ width, height: Math.round(width * CARD_SHAPE) }}>
      <Half {...card} side="top" />
      <Half {...card} side="bottom" />
      {from !== null && <Fall key={text} {...card} from={from} onLand={land} />}
    </View>
  );
}
