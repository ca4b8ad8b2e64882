export function BillingWatcher(): null {
  return null;
}
