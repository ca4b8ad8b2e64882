import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';
import { clockText } from '@/domain/focus/view';
import { useClock } from '@/stores/clock';
import { useLocale } from '@/stores/locale';

import { useTimerView } from '../useTimerView';
import { CARD_SHAPE, FlipCard } from './FlipCard';
import type { ClockLook } from './looks';

const GAP = SPACE.lg;
const WIDEST_CARD = 420;

const styles = StyleSheet.create({
  face: { flex: 1, marginHorizontal: SPACE.xxl },
  cards: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: GAP },
});

/** The cards go in a row or in a column, whichever lets them be larger. */
function arrange(room: LayoutRectangle, count: number): { flexDirection: 'row' | 'column'; width: number } {
  const gaps = GAP * (count - 1);
  const inRow = Math.min((room.width - gaps) / count, room.height / CARD_SHAPE);
  const inColumn = Math.min(room.width, (room.height - gaps) / count / CARD_SHAPE);
  const width = Math.floor(Math.max(1, Math.min(Math.max(inRow, inColumn), WIDEST_CARD)));
  return { flexDirection: inRow >= inColumn ? 'row' : 'column', width };
}

/** The running session's time, or the time of day where none runs. */
export function ClockFace({ look }: { look: ClockLook }): ReactElement {
  const [room, setRoom] = useState<LayoutRectangle | null>(null);
  const seconds = useTimerView((view) => view.seconds);
  const time = useClock((clock) => clock.time);
  const hour12 = useLocale((locale) => locale.hour12);
  const hour = hour12 ? Number(time.slice(0, 2)) % 12 || 12 : time.slice(0, 2);
  const text = seconds === undefined ? `${hour}${time.slice(2)}` : clockText(seconds);
  const parts = text.split(':');
  const layout = room && arrange(room, parts.length);
  return (
    <View
      accessible
      role="timer"
      aria-label={text}
      testID="flip-clock"
      style={styles.face}
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
    >
      {layout && (
        <View style={[styles.cards, { flexDirection: layout.flexDirection }]}>
          {parts.map((part, index) => (
            <FlipCard key={parts.length - index} text={part} width={layout.width} look={look} />
          ))}
        </View>
      )}
    </View>
  );
}
