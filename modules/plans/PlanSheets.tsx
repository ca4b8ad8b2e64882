import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';

import { RescheduleSheet } from '@/components/RescheduleSheet';

import { MissedSheet } from './MissedSheet';
import { closeSheet, useOpenSheet } from './openSheet';

const QUIET_MS = 1500;

/** A module is evaluated when first named. Doing so ahead spares the first sheet or swipeable row about 50 ms. */
function warmGestures(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const timeout = setTimeout(() => [GestureDetector, useAnimatedStyle], QUIET_MS);
  return () => clearTimeout(timeout);
}

export function PlanSheets(): ReactElement | null {
  const open = useOpenSheet((state) => state.open);
  useEffect(() => warmGestures(), []);
  if (!open) return null;
  return open.kind === 'missed' ? (
    <MissedSheet plan={open.occurrence.plan} onClose={closeSheet} />
  ) : (
    <RescheduleSheet occurrence={open.occurrence} onClose={closeSheet} />
  );
}
