import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { SPACE } from '@/constants/spacing';
import type { Timer } from '@/domain/entities/focus';
import { canExtend, EXTENSION_MINUTES, isRest } from '@/domain/focus/timer';
import { commandTimer } from '@/stores/timer';

import { DIAL_SIZE, LiveDial } from '../Dial';
import { useDialSize } from '../useDialSize';
import { CompanionStage } from './CompanionStage';
import { RoundDots } from './RoundDots';

/** The header, this card's other parts and the controls. */
const RESERVED_HEIGHT = 400;

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xl },
  actions: { justifyContent: 'center' },
});

export function SessionCard({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation();
  const size = useDialSize(RESERVED_HEIGHT);
  const { mode, rounds } = timer.setup;
  return (
    <Card style={styles.card}>
      <LiveDial size={size} testID="timer-time" />
      {mode === 'pomodoro' && <RoundDots rounds={rounds} />}
      <CompanionStage size={size < DIAL_SIZE ? 96 : 120} breakCount={timer.breakCount} />
      {mode !== 'countup' && (
        <Row wrap style={styles.actions}>
          <Pill
            icon="clock"
            label={t('timer.extend', { minutes: EXTENSION_MINUTES })}
            disabled={!canExtend(timer)}
            testID="timer-extend"
            onPress={() => commandTimer('extend')}
          />
          {isRest(timer.phase) && (
            <Pill
              icon="skip-forward"
              label={t('timer.skipRest')}
              testID="timer-skip"
              onPress={() => commandTimer('nextRound')}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
