import { AMBIENCE_IDS, type SoundId, TRACK_IDS } from '@/constants/sounds';

/** The sound that a stored choice stands for. Without premium it is the free one of its kind. */
export function effectiveSound(stored: string, premium: boolean): SoundId {
  for (const ids of [TRACK_IDS, AMBIENCE_IDS]) {
    const chosen = ids.find((id) => id === stored);
    if (chosen) return premium ? chosen : ids[0];
  }
  return 'silence';
}

export const isFreeSound = (id: SoundId): boolean => effectiveSound(id, false) === id;
