import { type CSSProperties, type ReactElement, useState } from 'react';

import { SPACE } from '@/constants/spacing';
import { day, time } from '@/domain/entities/fields';
import { useTheme } from '@/hooks/useTheme';

import type { ClockInputProps } from './ClockInput';
import { Row } from './Stack';
import { Text } from './Text';
import { inputLook } from './TextField';

export function ClockInput({ mode, label, value, onChange, testID }: ClockInputProps): ReactElement {
  const theme = useTheme();
  // A half-typed value stays in the field without reaching the form.
  const [typing, setTyping] = useState<string | null>(null);
  const change = (typed: string): void => {
    const whole =
      mode === 'date' ? day.safeParse(typed).success && typed >= '1000' : time.safeParse(typed).success;
    setTyping(whole ? null : typed);
    if (whole) onChange(typed);
  };
  const look = {
    ...inputLook(theme),
    borderStyle: 'solid',
    boxSizing: 'border-box',
    paddingInline: SPACE.md,
    colorScheme: theme.scheme,
  };
  return (
    <Row>
      <Text ink="muted" style={{ flex: 1 }}>
        {label}
      </Text>
      <input
        type={mode}
        aria-label={label}
        data-testid={testID}
        max={mode === 'date' ? '8999-12-31' : undefined}
        value={typing ?? value}
        style={look as CSSProperties}
        onChange={(event) => change(event.target.value)}
        onBlur={() => setTyping(null)}
      />
    </Row>
  );
}
