import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { instantOf, localDay, localTime } from '@/domain/dates';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/stores/clock';
import { useLocale } from '@/stores/locale';

import { Pill } from './Pill';
import { Row } from './Stack';
import { Text } from './Text';

/** `value` is YYYY-MM-DD for a date and HH:mm for a time. */
export type ClockInputProps = {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange: (value: string) => void;
  testID?: string;
};

/** The platform's own date or time picker. */
export function ClockInput({ mode, label, value, onChange, testID }: ClockInputProps): ReactElement {
  const theme = useTheme();
  const { format, hour12, tag } = useLocale();
  // No zone changes its clocks on this day. It is in the future because Hermes gives a past date today's offset,
  // while the picker knows the zone's history.
  const quietDay = `${Number(useToday().slice(0, 4)) + 1}-01-15`;
  const picker = {
    mode,
    value: new Date(mode === 'date' ? instantOf(value, '12:00') : instantOf(quietDay, value)),
    onValueChange: (_event: unknown, date: Date): void =>
      onChange((mode === 'date' ? localDay : localTime)(date.getTime())),
  };
  const shown = mode === 'date' ? format.date(value, 'shortWithYear') : format.time(value);
  return (
    <Row>
      <Text ink="muted" style={{ flex: 1 }}>
        {label}
      </Text>
      {Platform.OS === 'android' ? (
        <Pill
          label={shown}
          aria-label={`${label}, ${shown}`}
          testID={testID}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: !hour12 })}
        />
      ) : (
        <DateTimePicker
          {...picker}
          display="compact"
          locale={mode === 'date' ? tag : undefined}
          themeVariant={theme.scheme}
          accentColor={theme.fill.accent}
          accessibilityLabel={label}
          testID={testID}
        />
      )}
    </Row>
  );
}
