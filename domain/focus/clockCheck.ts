import { SECOND } from '@/domain/dates';

/** The wall clock and the monotonic clock, read together. */
export type ClockReading = { wall: number; monotonic: number };

/** The two clocks always differ a little, and the network nudges the wall clock. */
const TOLERANCE = 2 * SECOND;

/**
 * How far the wall clock was set back between two readings, or 0. A jump forwards cannot be told from sleep,
 * during which the monotonic clock stops, so it counts as time that passed.
 */
export function setBackBetween(before: ClockReading, after: ClockReading): number {
  const lost = Math.round(after.monotonic - before.monotonic - (after.wall - before.wall));
  return lost > TOLERANCE ? lost : 0;
}
