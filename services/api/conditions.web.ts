/** Few browsers name their connection, so any that is not known to be mobile data counts as Wi-Fi. */
export async function readLink(): Promise<{ wifi: boolean; lowPower: boolean }> {
  const { onLine, connection } = navigator as Navigator & { connection?: { type?: string } };
  return { wifi: onLine && connection?.type !== 'cellular', lowPower: false };
}
