import type { ReactElement } from 'react';

import { LAYOUT } from '@/constants/spacing';
import { wash } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { SliderProps } from './Slider';

/** The browser's own slider, which unlike the library's works by keyboard. */
export function Slider({ label, value, onChange, testID }: SliderProps): ReactElement {
  const theme = useTheme();
  const { accent } = theme.fill;
  const rest = wash(theme.ink.muted, 0.4);
  const track = `linear-gradient(to right, ${accent} ${value}%, ${rest} ${value}%) center / 100% 4px no-repeat`;
  return (
    <input
      type="range"
      aria-label={label}
      data-testid={testID}
      value={value}
      style={{ height: LAYOUT.touch, margin: 0, appearance: 'none', color: accent, background: track }}
      onChange={(event) => onChange(event.target.valueAsNumber)}
    />
  );
}
