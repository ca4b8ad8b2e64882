export function PermissionBanner(): null {
  return null;
}
