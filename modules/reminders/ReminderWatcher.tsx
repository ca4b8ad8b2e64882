export function ReminderWatcher(): null {
  return null;
}
