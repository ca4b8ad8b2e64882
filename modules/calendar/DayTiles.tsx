import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import type { CalendarDay } from '@/domain/calendar/days';
import type { Day } from '@/domain/dates';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/locale';

import { DayTile } from './DayTile';
import { useLunarText } from './useLunarText';

/** One column for each weekday given. `blanks` columns of the first row stay empty. */
type Props = { days: CalendarDay[]; weekdays: number[]; blanks?: number; selected?: Day };

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACE.xs },
  blank: { flex: 1, margin: 1.5, borderWidth: 1, borderColor: 'transparent' },
});

export function DayTiles({ days, weekdays, blanks = 0, selected }: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const lunarText = useLunarText();
  const rows = Array.from({ length: Math.ceil((blanks + days.length) / weekdays.length) }, (_, row) =>
    weekdays.map((_weekday, column) => days[row * weekdays.length + column - blanks]),
  );
  return (
    <View>
      <View style={styles.row} aria-hidden>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            preset="caption"
            ink="muted"
            centred
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {format.weekday(weekday, weekdays.length > 3 ? 'weekdayNarrow' : 'weekdayShort')}
          </Text>
        ))}
      </View>
      {rows.map((cells, row) => (
        <View key={row} style={styles.row}>
          {cells.map((day, column) =>
            day ? (
              <DayTile
                key={column}
                day={day}
                selected={day.day === selected}
                today={day.day === today}
                lunar={lunarText(day.day, true)}
              />
            ) : (
              <View key={column} style={styles.blank} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
