export function AutoBackup(): null {
  return null;
}
