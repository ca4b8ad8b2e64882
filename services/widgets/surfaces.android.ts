import { TurboModuleRegistry } from 'react-native';

import type { Surfaces } from './types';

// Expo Go lacks the module, and using react-native-android-widget there throws.
const linked = TurboModuleRegistry.get('AndroidWidget') !== null;

export const surfaces: Surfaces = {
  register() {
    if (!linked) return;
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Android starts the task as soon as the bundle has run.
    const library: typeof import('react-native-android-widget') = require('react-native-android-widget');
    library.registerWidgetTaskHandler(async (task) => (await import('./androidWidgets')).redraw(task));
  },
  homeScreen: linked
    ? { show: async (snapshot) => (await import('./androidWidgets')).showSnapshot(snapshot) }
    : null,
  lockScreen: { show: async (card) => (await import('./ongoingNotification')).showCard(card) },
};
