import { SECOND } from '@/domain/dates';
import type { Lock } from '@/domain/entities/lock';

const ALLOWED_TRIES = 5;
const BLOCK_MS = 60 * SECOND;

export type Tries = Pick<Lock, 'wrongTries' | 'blockedUntil'>;

export const FRESH_TRIES: Tries = { wrongTries: 0, blockedUntil: 0 };

/** The tries as they stand now. A block that is over is gone, and one that a clock set back has stretched is cut. */
export function triesAt({ wrongTries, blockedUntil }: Tries, now: number): Tries {
  if (blockedUntil === 0) return { wrongTries, blockedUntil };
  if (blockedUntil <= now) return FRESH_TRIES;
  return { wrongTries, blockedUntil: Math.min(blockedUntil, now + BLOCK_MS) };
}

export const blockedSeconds = (tries: Tries, now: number): number =>
  Math.ceil(Math.max(0, triesAt(tries, now).blockedUntil - now) / SECOND);

export const triesLeft = (tries: Tries): number => Math.max(0, ALLOWED_TRIES - tries.wrongTries);

/** During a block nothing passes, and nothing is counted. */
export function afterTry(stored: Tries, right: boolean, now: number): { passed: boolean; tries: Tries } {
  const tries = triesAt(stored, now);
  if (tries.blockedUntil > 0) return { passed: false, tries };
  if (right) return { passed: true, tries: FRESH_TRIES };
  const wrongTries = tries.wrongTries + 1;
  return {
    passed: false,
    tries: { wrongTries, blockedUntil: wrongTries >= ALLOWED_TRIES ? now + BLOCK_MS : 0 },
  };
}
