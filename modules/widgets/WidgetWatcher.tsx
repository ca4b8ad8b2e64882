import { useEffect } from 'react';

import { surfaces } from '@/services/widgets/surfaces';

import { watchHomeScreen } from './watchHomeScreen';
import { watchLockScreen } from './watchLockScreen';

export function WidgetWatcher(): null {
  useEffect(() => (surfaces.homeScreen ? watchHomeScreen(surfaces.homeScreen) : undefined), []);
  useEffect(() => (surfaces.lockScreen ? watchLockScreen(surfaces.lockScreen) : undefined), []);
  return null;
}
