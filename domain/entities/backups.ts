import { z } from 'zod';

import { count, timestamp } from './fields';

/** What this device remembers of its backups. */
export const backupStateSchema = z.object({
  lastFileBackupAt: timestamp.nullable().default(null),
  /** How many damaged device values the user has chosen to go on without. */
  setAsideGivenUp: count.default(0),
});
