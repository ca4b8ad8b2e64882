export const COMPANIONS = ['fox', 'owl', 'sprout'] as const;
export type CompanionId = (typeof COMPANIONS)[number];

export type Pose = 'idle' | 'focusing' | 'paused' | 'resting' | 'finished';

/** A name that this version does not know shows as the first companion. */
export const companionFor = (stored: string): CompanionId => COMPANIONS.find((id) => id === stored) ?? 'fox';
