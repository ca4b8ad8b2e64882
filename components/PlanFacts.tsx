import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PRIORITY_TONES } from '@/constants/theme';
import type { Occurrence } from '@/domain/plans/occurrences';
import { stepsOf } from '@/domain/plans/steps';
import { useData } from '@/hooks/useData';
import { useToday } from '@/stores/clock';
import { useFormat } from '@/stores/locale';

import { Chip } from './ui/Chip';
import { Icon, type IconName } from './ui/Icon';
import { Row } from './ui/Stack';

type Props = {
  occurrence: Occurrence;
  /** Whether it is overdue, or was until its check-in, whose result then takes the mark's place. */
  late: boolean;
  withDay: boolean;
};

const RESULT_TONES = { completed: 'green', failed: 'red' } as const;

function Sign({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={12} ink="muted" />
    </View>
  );
}

/** The chips under a plan's title. */
export function PlanFacts({ occurrence, late, withDay }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { date, startTime, endTime, allDay, priority, result } = occurrence;
  const total = useData((data) => stepsOf(data, occurrence).length);
  const done = useData((data) => stepsOf(data, occurrence).filter((step) => step.done).length);
  const times = allDay ? [] : [startTime, endTime].flatMap((time) => (time ? format.time(time) : []));
  return (
    <Row wrap gap="xs">
      <Chip label={t('priorities.short', { priority })} tone={PRIORITY_TONES[priority]} />
      {late && !result && <Chip label={t('plans.overdue')} tone="amber" />}
      {late && result && <Chip label={t(`checkIn.${result}`)} tone={RESULT_TONES[result]} />}
      {occurrence.skipped && !result && <Chip label={t('planRow.skipped')} />}
      {withDay && date ? <Chip label={format.relativeDay(date, today)} /> : null}
      {times.length > 0 && <Chip label={times.join(' – ')} tone="accent" />}
      {total > 0 && (
        <View accessible role="img" aria-label={t('planRow.steps', { done, total })}>
          <Chip icon="check-square" label={`${done}/${total}`} />
        </View>
      )}
      {occurrence.occurrenceDate ? <Sign icon="repeat" label={t('planRow.repeats')} /> : null}
      {occurrence.reminders.length > 0 && <Sign icon="bell" label={t('planRow.hasReminder')} />}
    </Row>
  );
}
