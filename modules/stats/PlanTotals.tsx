import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Data } from '@/domain/data/data';
import type { Period } from '@/domain/stats/periods';
import { totalsOf } from '@/domain/stats/totals';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/locale';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

export function PlanTotals({ data, period }: { data: Data; period: Period }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const { plans, seconds: whole } = totalsOf(data, period, useToday());
  if (plans.length === 0) return null;
  return (
    <Card title={t('stats.byPlan')}>
      {plans.slice(0, shown).map(({ title, seconds }) => (
        <Stack key={title ?? ''} gap="xs" testID="stats-plan">
          <Row gap="md">
            <Stack grow>
              <Text preset="label" ink={title === null ? 'muted' : 'text'} numberOfLines={2}>
                {title ?? t('planPicker.none')}
              </Text>
            </Stack>
            <Text preset="small" ink="muted">
              {format.duration(seconds)}
            </Text>
          </Row>
          <ProgressBar share={seconds / whole} label={title ?? t('planPicker.none')} />
        </Stack>
      ))}
      {plans.length > shown && (
        <Button
          kind="plain"
          small
          label={t('stats.morePlans')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Card>
  );
}
