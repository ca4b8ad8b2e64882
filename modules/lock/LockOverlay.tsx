export function LockOverlay(): null {
  return null;
}
