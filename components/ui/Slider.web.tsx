import type { ReactElement } from 'react';

import { LAYOUT } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import type { SliderProps } from './Slider';

/** The browser's own slider, which unlike the library's works by keyboard. */
export function Slider({ label, value, onChange, testID }: SliderProps): ReactElement {
  const theme = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      data-testid={testID}
      value={value}
      style={{ height: LAYOUT.touch, margin: 0, accentColor: theme.fill.accent, colorScheme: theme.scheme }}
      onChange={(event) => onChange(event.target.valueAsNumber)}
    />
  );
}
