export function TimerWatcher(): null {
  return null;
}
