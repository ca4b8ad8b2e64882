import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

type Props<V> = {
  icon: IconName;
  title: string;
  line?: string;
  testID: string;
  options: readonly { value: V; label: string }[];
  value: V;
  onChange: (value: V) => void;
};

/** A setting that shows its value, and opens a sheet of the others. */
export function PickerRow<V extends string | number | null>({
  options,
  value,
  onChange,
  ...row
}: Props<V>): ReactElement {
  const [open, setOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? String(value);
  return (
    <>
      <ListRow {...row} value={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={row.title} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={row.title}>
            {options.map((option) => (
              <ChoiceRow
                key={String(option.value)}
                title={option.label}
                selected={option.value === value}
                testID={`${row.testID}-${option.value ?? 'automatic'}`}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
