import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/spacing';
import type { Countdown } from '@/domain/counters';
import { navigate } from '@/hooks/navigation';
import { countdownText } from '@/services/countdownText';
import { useFormat } from '@/stores/locale';

import { COUNTER_ICONS } from './icons';

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.sm },
  days: { flexShrink: 0, maxWidth: '40%', textAlign: 'right' },
});

export function CounterRow({ counter, date, days }: Countdown): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card style={styles.card}>
      <ListRow
        testID="counter-row"
        icon={COUNTER_ICONS[counter.type]}
        title={counter.title}
        line={`${t(`counters.types.${counter.type}`)} · ${format.date(date, 'shortWithYear')}`}
        end={
          <Text preset="strong" ink={days < 0 ? 'muted' : 'accent'} style={styles.days}>
            {countdownText(t, days)}
          </Text>
        }
        onPress={() => navigate('CounterEditor', { counterId: counter.id })}
      />
    </Card>
  );
}
