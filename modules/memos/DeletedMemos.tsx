export function DeletedMemos(): null {
  return null;
}
