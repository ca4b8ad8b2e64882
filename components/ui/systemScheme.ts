import { Appearance } from 'react-native';

import type { Scheme } from '@/constants/theme';

/** Makes the platform's own parts, such as pickers, keyboards and Android's navigation bar, follow the chosen theme. */
export function setSystemScheme(chosen: Scheme | 'system'): void {
  Appearance.setColorScheme(chosen === 'system' ? 'unspecified' : chosen);
}
