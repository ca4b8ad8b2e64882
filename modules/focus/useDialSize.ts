import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DIAL_SIZE } from './Dial';

const SMALLEST = 140;

/** The dial shrinks on a short screen, so that the `reserved` height of everything else stays in sight. */
export function useDialSize(reserved: number): number {
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - reserved;
  return Math.round(Math.min(DIAL_SIZE, Math.max(SMALLEST, room)));
}
