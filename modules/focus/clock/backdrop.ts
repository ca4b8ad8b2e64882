import type { ViewStyle } from 'react-native';

import { gradientStyle } from '@/components/ui/Glow';

import type { ClockLook } from './looks';

export const backdropOf = ({ canvas, wash }: ClockLook): ViewStyle => ({
  backgroundColor: canvas,
  ...(wash ? gradientStyle(wash) : null),
});
