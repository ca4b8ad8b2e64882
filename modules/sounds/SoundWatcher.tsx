export function SoundWatcher(): null {
  return null;
}
