import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Figures } from '@/components/Figures';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { addDays, dayOfMonth, daysBetween } from '@/domain/dates';
import { lastHistoryDay } from '@/domain/stats/history';
import { periodAround, stepPeriod } from '@/domain/stats/periods';
import { totalsByDay, totalsOf } from '@/domain/stats/totals';
import { useNarrowWindow } from '@/hooks/useNarrowWindow';
import { useToday } from '@/stores/clock';
import { useFormat, useWeekStart } from '@/stores/locale';

import type { PeriodProps } from './CurrentTotals';
import { FocusChart } from './FocusChart';
import { periodFigures, periodTitle } from './wording';

/** The period on show, with its daily bars. A single day stands out among those of its week. */
export function PeriodCard({ data, period, onShow }: PeriodProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const weekStart = useWeekStart();
  const narrow = useNarrowWindow();
  const charted = period.unit === 'day' ? periodAround(period.from, 'week', weekStart) : period;
  const points = totalsByDay(data, charted).map(({ day, seconds }) => ({
    label: period.unit === 'month' ? String(dayOfMonth(day)) : format.date(day, 'weekdayNarrow'),
    name: format.date(day, 'long'),
    seconds,
  }));
  const openDay = (index: number): void => {
    if (points[index]?.seconds) onShow(periodAround(addDays(charted.from, index), 'day', weekStart));
  };
  return (
    <Card>
      <Row gap="xs">
        <IconButton
          icon="chevron-left"
          label={t('stats.earlier')}
          testID="stats-earlier"
          onPress={() => onShow(stepPeriod(period, -1))}
        />
        <Stack grow aria-live="polite">
          <Text
            preset={narrow ? 'label' : 'strong'}
            role="heading"
            aria-level={2}
            centred
            testID="stats-period"
          >
            {periodTitle(period, format, t)}
          </Text>
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('stats.later')}
          testID="stats-later"
          disabled={period.to >= lastHistoryDay(data, today)}
          onPress={() => onShow(stepPeriod(period, 1))}
        />
      </Row>
      <FocusChart
        title={t('stats.byDay')}
        points={points}
        marked={period.unit === 'day' ? daysBetween(charted.from, period.from) : undefined}
        onPick={openDay}
      />
      <Figures figures={periodFigures(period, totalsOf(data, period, today), format, t)} />
    </Card>
  );
}
