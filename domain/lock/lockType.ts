import type { Lock, LockType } from '@/domain/entities/lock';

export const hasLock = (lock: Lock): boolean => lock.lockType !== 'none' && lock.pinHash !== '';

/** The lock to show. A choice that cannot be used just now stays stored, and its PIN stands in for it. */
export function effectiveLockType(lock: Lock, can: { premium: boolean; biometrics: boolean }): LockType {
  if (!hasLock(lock)) return 'none';
  if (lock.lockType === 'gesture' && can.premium && lock.gestureHash) return 'gesture';
  if (lock.lockType === 'biometric' && can.premium && can.biometrics) return 'biometric';
  return 'pin';
}

export type MemoAccess = 'open' | 'locked' | 'needsPin';

/** Memos that are marked as locked on a device with no lock came from a backup, or outlived a damaged lock. */
export function memoAccess(lock: Lock, state: { memosLocked: boolean; unlocked: boolean }): MemoAccess {
  if (hasLock(lock)) return state.unlocked ? 'open' : 'locked';
  return state.memosLocked ? 'needsPin' : 'open';
}
