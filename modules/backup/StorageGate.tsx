import { type ReactNode, useEffect, useState } from 'react';

/** Shows its children once `open` has succeeded. */
export function StorageGate({
  open,
  children,
}: {
  open: () => Promise<void>;
  children: ReactNode;
}): ReactNode {
  const [opened, setOpened] = useState(false);
  useEffect(() => {
    void open().then(() => setOpened(true));
  }, [open]);
  return opened ? children : null;
}
