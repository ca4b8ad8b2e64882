export function StorageNotices(): null {
  return null;
}
