import { useEffect } from 'react';

import { notifier } from '@/services/notifier/notifier';

import { respond } from './respond';
import { watchNotices } from './watchNotices';

export function ReminderWatcher(): null {
  useEffect(watchNotices, []);
  useEffect(() => notifier.onResponse((response) => void respond(response)), []);
  return null;
}
