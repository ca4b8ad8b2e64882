import type { Surfaces } from './types';

/** A browser has neither. Each phone has a version of this file. */
export const surfaces: Surfaces = { register() {}, homeScreen: null, lockScreen: null };
