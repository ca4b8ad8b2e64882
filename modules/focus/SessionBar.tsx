export function SessionBar(): null {
  return null;
}
