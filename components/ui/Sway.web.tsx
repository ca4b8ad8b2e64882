import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useShowing } from '@/hooks/useShowing';

import type { SwayProps } from './Sway';

/** A drift this slow looks the same at two frames a second. */
const SLOW_MS = 10_000;

/** The browser runs the animation itself, so it costs no script time. */
export function Sway({ x = 0, y = 0, scale = 1, ms, still, ...props }: SwayProps): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  const reduced = useReducedMotion();
  const moving = useShowing() && !reduced && !still;
  useEffect(() => {
    if (!moving) return undefined;
    const animation = view.current?.animate(
      { transform: ['none', `translate(${x}px, ${y}px) scale(${scale})`] },
      {
        duration: ms,
        iterations: Infinity,
        direction: 'alternate',
        easing: ms >= SLOW_MS ? `steps(${ms / 500})` : 'ease-in-out',
      },
    );
    return () => animation?.cancel();
  }, [moving, x, y, scale, ms]);
  return <View ref={view} {...props} />;
}
