export function SoundRow(): null {
  return null;
}
