import { useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { LAYOUT } from '@/constants/spacing';
import { haptic } from '@/services/haptics';

type Reorder = {
  /** The position of the row that is being dragged. */
  lifted: number | null;
  gestureOf(position: number): PanGesture;
  offsetOf(position: number): number | Animated.Value;
  measure(id: string): ViewProps['onLayout'];
};

/** Below the distance at which a scroll view takes the touch. */
const SLOP = 4;

/** The position at which a row lands: it passes each neighbour at that one's middle. */
function landing(heights: readonly number[], from: number, distance: number): number {
  const direction = Math.sign(distance) || 1;
  let position = from;
  for (let left = Math.abs(distance); ; position += direction) {
    const next = heights[position + direction];
    if (next === undefined || left < next / 2) return position;
    left -= next;
  }
}

/** Dragging rows of any heights into a new order. The others make way as one passes. */
export function useReorder(ids: readonly string[], onMove: (from: number, to: number) => void): Reorder {
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
  const [travel] = useState(() => new Animated.Value(0));
  const heights = ids.map((id) => measured[id] ?? LAYOUT.touch);
  return {
    lifted: drag?.from ?? null,
    measure:
      (id) =>
      ({ nativeEvent: { layout } }) =>
        setMeasured((known) => ({ ...known, [id]: layout.height })),
    offsetOf(position) {
      if (!drag) return 0;
      const { from, to } = drag;
      if (position === from) return travel;
      const passed = position >= Math.min(from, to) && position <= Math.max(from, to);
      return passed ? Math.sign(from - to) * (heights[from] ?? 0) : 0;
    },
    gestureOf: (from) =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-SLOP, SLOP])
        .onStart(() => haptic('light'))
        .onUpdate(({ translationY }) => {
          const to = landing(heights, from, translationY);
          travel.setValue(translationY);
          setDrag((shown) => (shown?.to === to ? shown : { from, to }));
        })
        .onEnd(({ translationY }, dropped) => {
          setDrag(null);
          if (dropped) onMove(from, landing(heights, from, translationY));
        }),
  };
}
