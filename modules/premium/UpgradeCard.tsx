export function UpgradeCard(): null {
  return null;
}
