import { useLayoutEffect } from 'react';

import { watchTimer } from './watchTimer';

export function TimerWatcher(): null {
  // Before the first paint, so that a reopened Timer never shows the digits that were last stored.
  useLayoutEffect(watchTimer, []);
  return null;
}
