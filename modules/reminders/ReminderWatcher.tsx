import { useEffect } from 'react';

import { notifier } from '@/services/notifier/notifier';

import { respond } from './respond';
import { watchNotices } from './watchNotices';
import { watchZone } from './watchZone';

export function ReminderWatcher(): null {
  useEffect(watchNotices, []);
  useEffect(watchZone, []);
  useEffect(() => notifier.onResponse((response) => void respond(response)), []);
  return null;
}
