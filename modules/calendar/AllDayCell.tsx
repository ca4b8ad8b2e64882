import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/spacing';
import { type CalendarDay, isTimed } from '@/domain/calendar/days';
import { useFormat } from '@/stores/locale';

import { dateEntries, planEntry, sortedPlans } from './entries';
import { EntryBlock } from './EntryBlock';
import { fitOf, useColumnWidth } from './grid';
import { MoreButton } from './MoreButton';

const styles = StyleSheet.create({
  column: { flex: 1, gap: 2, paddingRight: 2 },
  wrapped: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  third: { flexGrow: 1, flexBasis: '30%' },
});

/** What has a day but no time: a short stack in a column, or two rows across a page of one day. */
export function AllDayCell({ day, columns }: { day: CalendarDay; columns: number }): ReactElement {
  const { t } = useTranslation();
  const words = { t, format: useFormat() };
  const alone = columns === 1;
  const fit = fitOf(useColumnWidth(columns));
  const room = alone ? 6 : 2;
  const dates = dateEntries(day, words);
  const plans = sortedPlans(day).filter((plan) => !isTimed(plan));
  const count = dates.length + plans.length;
  const entries = [...dates, ...plans.slice(0, room).map((plan) => planEntry(plan, words))].slice(
    0,
    count > room ? room - 1 : room,
  );
  return (
    <View style={alone ? styles.wrapped : styles.column}>
      {entries.map((entry) => (
        <EntryBlock
          key={entry.key}
          entry={entry}
          fit={fit}
          lines={fit === 'title' ? 2 : 1}
          style={alone && styles.third}
        />
      ))}
      {count > room && (
        <MoreButton day={day.day} count={count - entries.length} style={alone && styles.third} />
      )}
    </View>
  );
}
