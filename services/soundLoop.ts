import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export type LoopOptions = {
  source: number;
  volume: number;
  /** Shown on the lock screen. */
  title: string;
  /** Called while the loop plays, with the screen locked too, when JavaScript's timers may be asleep. */
  onProgress: () => void;
};

export type SoundLoop = { setVolume: (volume: number) => void; stop: () => void };

export function startLoop({ source, volume, title, onProgress }: LoopOptions): SoundLoop {
  const player = createAudioPlayer(source, { updateInterval: 1000 });
  const progress = player.addListener('playbackStatusUpdate', onProgress);
  let stopped = false;
  player.loop = true;
  player.volume = volume;
  const play = (): void => {
    if (stopped) return;
    // Without this, Android ends background playback after about three minutes.
    player.setActiveForLockScreen(true, { title });
    player.play();
  };
  // Where the mode is refused, the sound still plays while the app is open.
  setAudioModeAsync({
    shouldPlayInBackground: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  }).then(play, play);
  return {
    setVolume: (next) => void (player.volume = next),
    stop() {
      stopped = true;
      progress.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
      // Hands the audio back, so that a chime does not stop the user's own music.
      setAudioModeAsync({
        shouldPlayInBackground: false,
        playsInSilentMode: true,
        interruptionMode: 'mixWithOthers',
      }).catch(() => undefined);
    },
  };
}
