import { useEffect } from 'react';

import { watchSound } from './playback';

export function SoundWatcher(): null {
  useEffect(() => watchSound(), []);
  return null;
}
