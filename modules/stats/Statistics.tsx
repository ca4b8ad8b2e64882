import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBodyProps } from '@/components/ui/Screen';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import type { FocusSession } from '@/domain/entities/focus';
import { type HistoryDay, historyOf } from '@/domain/stats/history';
import { periodHolds } from '@/domain/stats/periods';
import { planTitleOf, totalsOf } from '@/domain/stats/totals';
import { openTab } from '@/hooks/navigation';
import { useTables } from '@/hooks/useData';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/locale';

import { CurrentTotals } from './CurrentTotals';
import { PeriodCard } from './PeriodCard';
import { PlanTotals } from './PlanTotals';
import { PremiumTools } from './PremiumTools';
import { SessionRow } from './SessionRow';
import { usePeriod } from './usePeriod';

type Item = HistoryDay | FocusSession;

const styles = StyleSheet.create({
  // The list cannot see a gap when it measures its rows, so each row carries its own.
  list: { gap: 0 },
  top: { marginBottom: SPACE.lg },
  item: { marginBottom: SPACE.sm },
  day: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm, justifyContent: 'space-between' },
});

function DayHeading({ day, seconds }: HistoryDay): ReactElement {
  const format = useFormat();
  return (
    <Row wrap style={styles.day}>
      <Text preset="kicker" ink="muted" role="heading" aria-level={2}>
        {format.date(day, 'withWeekday')}
      </Text>
      <Text preset="caption" ink="muted">
        {format.duration(seconds)}
      </Text>
    </Row>
  );
}

/** Totals and charts over the list of a period's sessions. Children go between the two. */
export function Statistics({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const bodyProps = useBodyProps();
  const today = useToday();
  const data = useTables('focusSessions', 'plans');
  const [period, show] = usePeriod();
  const totals = totalsOf(data, period, today);
  const items = historyOf(data, period).flatMap((day): Item[] => [day, ...day.sessions]);
  return (
    <FlatList
      {...bodyProps}
      testID="stats-list"
      contentContainerStyle={[bodyProps.contentContainerStyle, styles.list]}
      data={items}
      initialNumToRender={4}
      windowSize={5}
      keyExtractor={(item) => ('id' in item ? item.id : item.day)}
      renderItem={({ item }) => (
        <Stack style={styles.item}>
          {'id' in item ? (
            <SessionRow session={item} title={planTitleOf(data, item)} />
          ) : (
            <DayHeading {...item} />
          )}
        </Stack>
      )}
      ListHeaderComponent={
        <Stack gap="lg" style={styles.top}>
          <CurrentTotals data={data} period={period} onShow={show} />
          <PeriodCard data={data} period={period} totals={totals} onShow={show} />
          {totals.plans.length > 0 && <PlanTotals totals={totals} />}
          {items.length === 0 && (
            <EmptyState icon="clock" title={t('stats.emptyTitle')} line={t('stats.emptyLine')}>
              {periodHolds(period, today) && (
                <Button icon="play" label={t('focus.start')} onPress={() => openTab('Focus')} />
              )}
            </EmptyState>
          )}
          <PremiumTools period={period} />
          {children}
        </Stack>
      }
    />
  );
}
