import { HOUR } from '@/domain/dates';
import type { CloudState, CloudVersion } from '@/domain/entities/cloud';

const INTERVAL = 6 * HOUR;

export type Conditions = {
  foreground: boolean;
  wifi: boolean;
  lowPower: boolean;
  premium: boolean;
  /** How many stored values could not be read. */
  setAside: number;
};

/** A last backup far in the future means that the clock was wrong, and must not stop backups until then. */
export function isBackupDue(cloud: CloudState, conditions: Conditions, now: number): boolean {
  const { foreground, wifi, lowPower, premium, setAside } = conditions;
  const waited = !cloud.lastBackupAt || Math.abs(now - Date.parse(cloud.lastBackupAt)) >= INTERVAL;
  const wanted = cloud.automatic && cloud.provider !== null && premium;
  return wanted && waited && foreground && wifi && !lowPower && setAside === 0;
}

/** Keeps a new phone from pushing out the versions, newest first, that it came to restore. */
export const waitsForOtherInstall = (cloud: CloudState, [newest]: readonly CloudVersion[]): boolean =>
  newest !== undefined && newest.installId !== cloud.installId && newest.id !== cloud.acceptedVersionId;
