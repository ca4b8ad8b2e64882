import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LAYOUT, RADIUS } from '@/constants/spacing';
import type { CalendarDay } from '@/domain/calendar/days';
import { dayOfMonth } from '@/domain/dates';
import { openTab } from '@/hooks/navigation';
import { themedStyles } from '@/hooks/useTheme';
import { useFormat } from '@/stores/locale';

type Props = { day: CalendarDay; selected: boolean; today: boolean; lunar: string | null };

const useStyles = themedStyles((theme) => ({
  tile: {
    flex: 1,
    minHeight: LAYOUT.touch,
    paddingTop: 4,
    paddingBottom: 2,
    margin: 1.5,
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  someDone: { borderColor: theme.fill.amber, borderStyle: 'dashed' },
  allDone: { borderColor: theme.fill.green },
  today: { borderColor: theme.fill.accent, borderStyle: 'solid' },
  selected: { backgroundColor: theme.fill.accent, borderColor: theme.fill.accent, borderStyle: 'solid' },
  note: { fontSize: 9, lineHeight: 11, maxWidth: '100%' },
  marks: { height: 12, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.round, backgroundColor: theme.ink.accent },
  selectedDot: { backgroundColor: theme.ink.onFill },
}));

/** One day of the month, or the head of a column. It opens the Day view. */
export function DayTile({ day, selected, today, lunar }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const total = day.plans.length;
  const done = day.plans.filter((plan) => plan.result === 'completed').length;
  const [holiday] = day.holidays;
  const note = holiday ?? lunar;
  const label = [
    useFormat().date(day.day, 'long'),
    total > 0 && t('calendar.dayProgress', { done, total }),
    ...day.holidays,
    ...day.counters.map((counter) => counter.title),
  ];
  const markInk = selected ? 'onFill' : 'accent';
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      testID={`calendar-day-${day.day}`}
      style={[
        styles.tile,
        done > 0 && (done === total ? styles.allDone : styles.someDone),
        today && styles.today,
        selected && styles.selected,
      ]}
      onPress={() => openTab('Calendar', { view: 'day', date: day.day })}
    >
      <Text preset="label" ink={selected ? 'onFill' : today ? 'accent' : 'text'} maxFontSizeMultiplier={1.3}>
        {dayOfMonth(day.day)}
      </Text>
      {note ? (
        <Text
          preset="caption"
          ink={selected ? 'onFill' : holiday ? 'red' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.note}
        >
          {note}
        </Text>
      ) : null}
      <View style={styles.marks}>
        {total > 0 && <View style={[styles.dot, selected && styles.selectedDot]} />}
        {day.sessions.length > 0 && <Icon name="target" size={9} ink={markInk} />}
        {day.counters.length > 0 && <Icon name="gift" size={9} ink={markInk} />}
      </View>
    </Touchable>
  );
}
