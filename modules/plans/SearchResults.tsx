import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlanRow } from '@/components/PlanRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import type { Occurrence } from '@/domain/plans/occurrences';
import { searchPlans } from '@/domain/plans/search';
import { useHistoryLoaded, useTables } from '@/hooks/useData';
import { useClock } from '@/stores/clock';

import { RowList } from './RowList';

const styles = StyleSheet.create({ count: { paddingBottom: SPACE.sm } });

const renderRow = ({ item }: { item: Occurrence }): ReactElement => <PlanRow occurrence={item} withDay />;

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const clock = useClock();
  const loaded = useHistoryLoaded();
  const data = useTables('plans', 'steps', 'repeatRules', 'checkIns', 'overrides');
  const found = loaded ? searchPlans(data, query, clock) : [];
  const state = query.trim() ? 'none' : 'start';
  return (
    <RowList
      testID="search-results"
      data={found}
      keyExtractor={({ key }) => key}
      renderItem={renderRow}
      ListHeaderComponent={
        found.length > 0 ? (
          <Text preset="small" ink="muted" aria-live="polite" style={styles.count}>
            {t('planSearch.found', { count: found.length })}
          </Text>
        ) : null
      }
      ListEmptyComponent={
        loaded ? (
          <EmptyState
            icon="search"
            title={t(`planSearch.${state}Title`)}
            line={t(`planSearch.${state}Line`)}
          />
        ) : null
      }
    />
  );
}
