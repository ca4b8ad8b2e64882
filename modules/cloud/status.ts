import { create } from 'zustand';

import type { CloudVersion } from '@/domain/entities/cloud';
import type { ApiFailure } from '@/services/api/request';
import { storeToken } from '@/services/api/token';
import { updateDevice } from '@/stores/data';

export type Problem = 'signInFailed' | 'expired' | 'backupFailed' | 'tooLarge' | 'unreachable';

type CloudStatus = {
  busy: boolean;
  progress: { stage: 'backup.exporting' | 'cloud.uploading' | 'cloud.downloading'; share: number } | null;
  problem: Problem | null;
  /** Set after a manual backup, with the number of memos and photos that it could not read. */
  backedUp: { lost: number } | null;
  /** Newest first. Null until the server has answered. */
  versions: CloudVersion[] | null;
  listFailed: boolean;
};

export const useCloudStatus = create<CloudStatus>(() => ({
  busy: false,
  progress: null,
  problem: null,
  backedUp: null,
  versions: null,
  listFailed: false,
}));

/** Runs one job at a time. A job gives its problem, if it had one. */
export async function runJob(failure: Problem, job: () => Promise<Problem | null>): Promise<void> {
  if (useCloudStatus.getState().busy) return;
  useCloudStatus.setState({ busy: true, problem: null, backedUp: null });
  const problem = await job().catch(() => failure);
  useCloudStatus.setState({ busy: false, progress: null, problem });
}

export async function forgetAccount(): Promise<null> {
  updateDevice('cloud', { provider: null, lastBackupAt: null, acceptedVersionId: null });
  useCloudStatus.setState({ versions: null, listFailed: false });
  // A token left behind is never used without a provider, and the next sign-in replaces it.
  await storeToken(null).catch(() => undefined);
  return null;
}

/** Names a failed request, and signs out where the server no longer knows the token. */
export async function problemOf(failure: ApiFailure, otherwise: Problem): Promise<Problem> {
  const status = failure.kind === 'refused' ? failure.status : null;
  if (status !== 401) return status === 413 ? 'tooLarge' : otherwise;
  await forgetAccount();
  return 'expired';
}
