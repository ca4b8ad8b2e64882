import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { RescheduleSheet } from '@/components/RescheduleSheet';

import { MissedSheet } from './MissedSheet';
import { closeSheet, useOpenSheet } from './openSheet';

const QUIET_MS = 1500;

/** Draws a gesture out of sight, so that the first sheet or swipeable row does not wait for its libraries' code. */
function GestureWarmUp(): ReactElement | null {
  const [quiet, setQuiet] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setQuiet(true), QUIET_MS);
    return () => clearTimeout(timeout);
  }, []);
  return quiet ? (
    <GestureHandlerRootView style={{ display: 'none' }}>
      <GestureDetector gesture={Gesture.Pan()}>
        <Animated.View />
      </GestureDetector>
    </GestureHandlerRootView>
  ) : null;
}

export function PlanSheets(): ReactElement | null {
  const open = useOpenSheet((state) => state.open);
  if (!open) return Platform.OS === 'web' ? <GestureWarmUp /> : null;
  return open.kind === 'missed' ? (
    <MissedSheet plan={open.occurrence.plan} onClose={closeSheet} />
  ) : (
    <RescheduleSheet occurrence={open.occurrence} onClose={closeSheet} />
  );
}
