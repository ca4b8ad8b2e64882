import { isLowPowerModeEnabledAsync } from 'expo-battery';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

export async function readLink(): Promise<{ wifi: boolean; lowPower: boolean }> {
  const { type } = await getNetworkStateAsync();
  return { wifi: type === NetworkStateType.WIFI, lowPower: await isLowPowerModeEnabledAsync() };
}
