import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LAYOUT, SPACE } from '@/constants/spacing';
import type { Timer } from '@/domain/entities/focus';
import { findOccurrence } from '@/domain/plans/occurrences';
import { stepsOf } from '@/domain/plans/steps';
import { useTables } from '@/hooks/useData';
import { toggleStep } from '@/stores/planEdits';
import { linkTimer } from '@/stores/timer';

import { LinkedPlan } from '../LinkedPlan';

const styles = StyleSheet.create({
  step: {
    minHeight: LAYOUT.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
  },
  title: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
});

/** The session's plan, which can still be changed, with its steps to tick. */
export function SessionPlan({ timer }: { timer: Timer }): ReactElement {
  const data = useTables('plans', 'overrides', 'steps');
  const { planId, occurrenceDate, planTitle } = timer;
  const ref = planId ? { planId, occurrenceDate } : null;
  const occurrence = ref && findOccurrence(data, ref);
  return (
    <View>
      <LinkedPlan plan={occurrence ?? (ref && { ...ref, title: planTitle ?? '' })} onChange={linkTimer} />
      {occurrence &&
        stepsOf(data, occurrence).map(({ id, title, done }) => (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={done}
            testID="timer-step"
            style={styles.step}
            onPress={() => toggleStep(occurrence, id)}
          >
            <Icon name={done ? 'check-circle' : 'circle'} ink={done ? 'green' : 'muted'} />
            <Text ink={done ? 'muted' : 'text'} style={[styles.title, done && styles.done]}>
              {title}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}
