import { type ReactElement, useEffect, useId } from 'react';
import { create } from 'zustand';

import { useDialog } from '@/stores/dialog';

import { Button } from './Button';
import { Dialog } from './Dialog';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Shows what `ask` asks. iOS presents a modal only from the topmost one, so each sheet has a host and the newest shows. */
export function DialogHost(): ReactElement | null {
  const id = useId();
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  const topmost = useHosts(({ ids }) => ids.at(-1) === id);
  const dialog = useDialog((state) => state.open);
  if (!dialog || !topmost) return null;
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
