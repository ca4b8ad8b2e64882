import { type ReactElement, useContext } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LAYOUT, RADIUS } from '@/constants/spacing';
import { PRIORITY_TONES, type Tone } from '@/constants/theme';
import { type CalendarDay, deadlineOf } from '@/domain/calendar/days';
import { dayOfMonth } from '@/domain/dates';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import type { Words } from './entries';
import { GoContext } from './place';

type Props = {
  day: CalendarDay;
  selected: boolean;
  today: boolean;
  lunar: string | null;
  words: Words;
  share: ViewStyle;
};

const useStyles = themedStyles((theme) => ({
  tile: {
    minHeight: LAYOUT.touch,
    paddingTop: 4,
    paddingBottom: 2,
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
  bar: { width: 14 },
  selectedDot: { backgroundColor: theme.ink.onFill },
}));

type FaceProps = {
  number: number;
  note: string | null;
  holiday: boolean;
  selected: boolean;
  today: boolean;
  plans: boolean;
  deadline: Tone | undefined;
  sessions: boolean;
  counters: boolean;
};

/** It takes plain values, so that the same number in the next month is seldom drawn again. */
function Face({
  number,
  note,
  holiday,
  selected,
  today,
  plans,
  deadline,
  sessions,
  counters,
}: FaceProps): ReactElement {
  const styles = useStyles();
  const { fill } = useTheme();
  const markInk = selected ? 'onFill' : 'accent';
  return (
    <>
      <Text preset="label" ink={selected ? 'onFill' : today ? 'accent' : 'text'} maxFontSizeMultiplier={1.3}>
        {number}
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
        {plans && (
          <View
            style={[
              styles.dot,
              deadline && [styles.bar, { backgroundColor: fill[deadline] }],
              selected && styles.selectedDot,
            ]}
          />
        )}
        {sessions && <Icon name="target" size={9} ink={markInk} />}
        {counters && <Icon name="gift" size={9} ink={markInk} />}
      </View>
    </>
  );
}

/** One day of the month, or the head of a column. It opens the Day view. */
export function DayTile({ day, selected, today, lunar, words: { t, format }, share }: Props): ReactElement {
  const styles = useStyles();
  const go = useContext(GoContext);
  const total = day.plans.length;
  const done = day.plans.filter((plan) => plan.result === 'completed').length;
  const [holiday] = day.holidays;
  const deadline = deadlineOf(day);
  const label = [
    format.date(day.day, 'long'),
    total > 0 && t('calendar.dayProgress', { done, total }),
    deadline?.title,
    ...day.holidays,
    ...day.counters.map((counter) => counter.title),
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      testID={`calendar-day-${day.day}`}
      style={[
        styles.tile,
        share,
        done > 0 && (done === total ? styles.allDone : styles.someDone),
        today && styles.today,
        selected && styles.selected,
      ]}
      onPress={() => go({ view: 'day', date: day.day })}
    >
      <Face
        number={dayOfMonth(day.day)}
        note={holiday ?? lunar}
        holiday={holiday !== undefined}
        selected={selected}
        today={today}
        plans={total > 0}
        deadline={deadline && PRIORITY_TONES[deadline.priority]}
        sessions={day.sessions.length > 0}
        counters={day.counters.length > 0}
      />
    </Touchable>
  );
}
