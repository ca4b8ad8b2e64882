import { settingsOf } from '@/domain/data/data';
import type { Settings } from '@/domain/entities/settings';

import { commit, getData, useDataStore } from './data';

export const getSettings = (): Settings => settingsOf(getData());

export function useSetting<K extends keyof Settings>(name: K): Settings[K] {
  return useDataStore((state) => settingsOf(state.data)[name]);
}

export function updateSettings(fields: Partial<Settings>): void {
  commit({ put: { settings: [{ ...getSettings(), ...fields }] } });
}
