import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';

import { LAYOUT } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

/** Whole numbers from 0 to 100. */
export type SliderProps = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  testID?: string;
};

export function Slider({ label, value, onChange, testID }: SliderProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      testID={testID}
      minimumValue={0}
      maximumValue={100}
      step={1}
      value={value}
      minimumTrackTintColor={theme.fill.accent}
      maximumTrackTintColor={theme.ink.muted}
      thumbTintColor={theme.fill.accent}
      style={{ height: LAYOUT.touch }}
      onValueChange={onChange}
    />
  );
}
