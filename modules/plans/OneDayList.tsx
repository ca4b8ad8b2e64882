import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlanRow } from '@/components/PlanRow';
import { RowAction } from '@/components/RowAction';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/domain/dates';
import type { Occurrence } from '@/domain/plans/occurrences';
import { useHistoryLoaded } from '@/hooks/useData';
import { useFormat } from '@/stores/locale';

import { RowList } from './RowList';
import { SwipeRow } from './SwipeRow';
import { NothingPlanned } from './TimelineMarks';

type Props = { day: Day; occurrences: readonly Occurrence[]; onBack: () => void };

const styles = StyleSheet.create({ head: { justifyContent: 'space-between', rowGap: 0 } });

const renderRow = ({ item }: { item: Occurrence }): ReactElement => (
  <SwipeRow occurrence={item}>
    <PlanRow occurrence={item} />
  </SwipeRow>
);

/** Waits for the history, without which an old occurrence would look as if it was never checked in. */
export function OneDayList({ day, occurrences, onBack }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!useHistoryLoaded()) return null;
  return (
    <RowList
      testID="timeline"
      data={occurrences}
      keyExtractor={({ key }) => key}
      renderItem={renderRow}
      ListEmptyComponent={NothingPlanned}
      ListHeaderComponent={
        <Row wrap style={styles.head}>
          <Text preset="subheading" role="heading" aria-level={2}>
            {format.date(day, 'withWeekday')}
          </Text>
          <RowAction label={t('plans.backToToday')} testID="timeline-today" onPress={onBack} />
        </Row>
      }
    />
  );
}
