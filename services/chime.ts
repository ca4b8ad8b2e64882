import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import chime from '@/assets/sounds/chime.wav';

/** Longer than the chime takes to load and play. */
const RELEASE_MS = 6_000;

export function playChime(): void {
  // A browser refuses to play on a page that has not been touched since it loaded.
  if (Platform.OS === 'web' && navigator.userActivation?.hasBeenActive === false) return;
  const player = createAudioPlayer(chime);
  player.play();
  setTimeout(() => player.release(), RELEASE_MS);
}
