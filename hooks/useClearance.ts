import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT, SPACE } from '@/constants/spacing';

/** Distances from the bottom of the window to the tab bar, to the band above it, and to where content may end. */
export function useClearance(): { tabBar: number; band: number; content: number } {
  const tabBar = useSafeAreaInsets().bottom + SPACE.md;
  const band = tabBar + LAYOUT.tabBar + SPACE.sm;
  return { tabBar, band, content: band + LAYOUT.band + SPACE.sm };
}
