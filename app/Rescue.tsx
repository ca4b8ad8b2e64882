import type { ReactElement } from 'react';

import { LockQuestion } from '@/components/lock/LockQuestion';
import { BackupStatus } from '@/modules/backup/BackupStatus';
import { FileCard } from '@/modules/backup/FileCard';

/** Backup files once the shell has crashed. The lock's question went with the shell, so it is asked from here. */
export function Rescue(): ReactElement {
  return (
    <>
      <BackupStatus />
      <FileCard />
      <LockQuestion />
    </>
  );
}
