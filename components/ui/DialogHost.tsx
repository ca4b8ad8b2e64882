import type { ReactElement } from 'react';

import { useDialog } from '@/stores/dialog';

import { Button } from './Button';
import { Dialog } from './Dialog';

/** Shows what `ask` asks. */
export function DialogHost(): ReactElement | null {
  const dialog = useDialog((state) => state.open);
  if (!dialog) return null;
  const plainKind = dialog.choices.length === 1 ? 'primary' : 'secondary';
  return (
    <Dialog
      title={dialog.title}
      message={dialog.message}
      cancelLabel={dialog.cancelLabel}
      onCancel={() => dialog.answer(null)}
    >
      {dialog.choices.map(({ value, label, danger, testID }) => (
        <Button
          key={label}
          kind={danger ? 'danger' : plainKind}
          label={label}
          testID={testID}
          onPress={() => dialog.answer(value)}
        />
      ))}
    </Dialog>
  );
}
