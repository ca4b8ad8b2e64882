export function WidgetWatcher(): null {
  return null;
}
