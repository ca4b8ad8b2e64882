import type { Database } from 'better-sqlite3';

export interface BackupVersion {
  id: string;
  createdAt: string;
  sizeBytes: number;
  deviceName: string;
  kind: 'manual' | 'auto';
  installId: string;
}

export type Upload = Omit<BackupVersion, 'createdAt'>;

export interface Addition {
  version: BackupVersion;
  prunedIds: string[];
}

const KEPT_VERSIONS = 5;

/** Versions are ordered by when they were completed, whatever the clock says. */
export class VersionStore {
  constructor(
    private readonly db: Database,
    private readonly now: () => number,
  ) {}

  /** Newest first. */
  list(accountId: string): BackupVersion[] {
    return this.db
      .prepare<[string], BackupVersion>(
        `SELECT id, created_at AS createdAt, size_bytes AS sizeBytes, device_name AS deviceName, kind,
           install_id AS installId
         FROM backups WHERE account_id = ? ORDER BY position DESC`,
      )
      .all(accountId);
  }

  /** Lists a stored upload and unlists those beyond the newest five, in one transaction. */
  add(accountId: string, upload: Upload): Addition {
    const version: BackupVersion = { ...upload, createdAt: new Date(this.now()).toISOString() };
    return this.db.transaction((): Addition => {
      this.db
        .prepare(
          `INSERT INTO backups (id, account_id, created_at, size_bytes, device_name, kind, install_id)
           VALUES (@id, @accountId, @createdAt, @sizeBytes, @deviceName, @kind, @installId)`,
        )
        .run({ ...version, accountId });
      this.db.prepare('DELETE FROM loose_files WHERE id = ?').run(version.id);
      const prunedIds = this.list(accountId)
        .slice(KEPT_VERSIONS)
        .map(({ id }) => id);
      for (const id of prunedIds) this.db.prepare('DELETE FROM backups WHERE id = ?').run(id);
      return { version, prunedIds };
    })();
  }
}
