import { requireOptionalNativeModule } from 'expo';

import type { Surfaces } from './types';

// Expo Go lacks the module, and importing expo-widgets there throws.
const linked = requireOptionalNativeModule('ExpoWidgets') !== null;

export const surfaces: Surfaces = {
  register() {},
  homeScreen: linked
    ? { show: async (snapshot) => (await import('./iosWidgets')).showSnapshot(snapshot) }
    : null,
  lockScreen: linked ? { show: async (card) => (await import('./liveActivity')).showCard(card) } : null,
};
