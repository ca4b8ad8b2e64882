import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LAYOUT, SPACE } from '@/constants/spacing';
import { useClearance } from '@/hooks/useClearance';
import { useNarrowWindow } from '@/hooks/useNarrowWindow';

import { QuadrantCell } from './QuadrantCell';
import { sinkCheckedIn } from './useAgenda';
import { useShortWindow } from './useShortWindow';

const NARROW_BELOW = 380;
const SHORTEST_ROW = 90;
/** The header, the switcher and the two cells' own heads. */
const ABOVE_ROWS = 220;

const styles = StyleSheet.create({
  grid: { flex: 1, gap: SPACE.sm, paddingHorizontal: LAYOUT.gutter },
  narrow: { paddingHorizontal: SPACE.sm },
  half: { flex: 1, flexDirection: 'row', gap: SPACE.sm },
});

export function Quadrants(): ReactElement {
  const navigation = useNavigation();
  const { width, height, fontScale } = useWindowDimensions();
  useEffect(() => navigation.addListener('blur', sinkCheckedIn), [navigation]);
  const narrowWindow = useNarrowWindow();
  const { band, content } = useClearance();
  const marginBottom = useShortWindow() ? band : content;
  // Where the grid takes the band, the lists' ends clear the session bar and toasts instead.
  const endRoom = content - marginBottom;
  const cell = {
    narrow: width / fontScale < NARROW_BELOW,
    rows: Math.max(2, Math.ceil((height - marginBottom - ABOVE_ROWS) / 2 / SHORTEST_ROW)),
  };
  return (
    <View style={[styles.grid, narrowWindow && styles.narrow, { marginBottom }]}>
      <View style={styles.half}>
        <QuadrantCell priority={1} {...cell} />
        <QuadrantCell priority={2} {...cell} />
      </View>
      <View style={styles.half}>
        <QuadrantCell priority={3} {...cell} endRoom={endRoom} />
        <QuadrantCell priority={4} {...cell} endRoom={endRoom} />
      </View>
    </View>
  );
}
