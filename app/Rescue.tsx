import type { ReactElement } from 'react';

import { FileCard } from '@/modules/backup/FileCard';
import { LockOverlay } from '@/modules/lock/LockOverlay';

/** Backup files once the shell has crashed. The lock's question went with the shell, so it is asked from here. */
export function Rescue(): ReactElement {
  return (
    <>
      <FileCard />
      <LockOverlay />
    </>
  );
}
