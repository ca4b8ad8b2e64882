/** Instrumental loops, stored as `assets/sounds/<id>.m4a`. The first is free. */
export const TRACK_IDS = [
  'piano',
  'lofi',
  'guitar',
  'harp',
  'kalimba',
  'marimba',
  'lullaby',
  'flute',
  'aurora',
] as const;

/** Ambient loops, stored as `assets/sounds/<id>.m4a`. The first is free. */
export const AMBIENCE_IDS = [
  'rain',
  'thunder',
  'ocean',
  'stream',
  'forest',
  'night',
  'wind',
  'fire',
  'train',
  'clock',
  'bowls',
  'noise',
] as const;

export type SoundId = 'silence' | (typeof TRACK_IDS)[number] | (typeof AMBIENCE_IDS)[number];
