import { z } from 'zod';

import { timestamp } from './fields';

/** What this device remembers of its backups. */
export const backupStateSchema = z.object({ lastFileBackupAt: timestamp.nullable().default(null) });
export type BackupState = z.infer<typeof backupStateSchema>;
