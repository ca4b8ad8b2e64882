import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Companion } from '@/components/Companion';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { clockText } from '@/domain/focus/view';

import { useTimerState } from '../useTimerState';
import { useTimerView } from '../useTimerView';

const styles = StyleSheet.create({
  stage: { justifyContent: 'center' },
  figure: { flex: 1, maxWidth: 140, alignItems: 'center' },
  number: { fontVariant: ['tabular-nums'] },
});

function Figure({
  label,
  testID,
  children,
}: {
  label: string;
  testID: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text preset="heading" testID={testID} maxFontSizeMultiplier={1.2} style={styles.number}>
        {children}
      </Text>
      <Text preset="caption" ink="muted" centred maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

function BreakTime(): ReactElement {
  const { t } = useTranslation();
  return (
    <Figure label={t('timer.breakTime')} testID="timer-break-time">
      {clockText(useTimerView((view) => view.pauseSeconds) ?? 0)}
    </Figure>
  );
}

/** The companion and, on either side of it while paused, this break's time and the count of breaks. */
export function CompanionStage({ size, breakCount }: { size: number; breakCount: number }): ReactElement {
  const { t } = useTranslation();
  const { activity, pose } = useTimerState();
  const paused = activity === 'paused';
  return (
    <Row style={styles.stage}>
      {paused && <BreakTime />}
      <Companion pose={pose} size={size} />
      {paused && (
        <Figure label={t('timer.breakCount')} testID="timer-break-count">
          {breakCount}
        </Figure>
      )}
    </Row>
  );
}
