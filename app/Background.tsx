import type { ReactElement } from 'react';

import { AutoBackup } from '@/modules/cloud/AutoBackup';
import { TimerWatcher } from '@/modules/focus/TimerWatcher';
import { Guide } from '@/modules/guide/Guide';
import { LockOverlay } from '@/modules/lock/LockOverlay';
import { BillingWatcher } from '@/modules/premium/BillingWatcher';
import { ReminderWatcher } from '@/modules/reminders/ReminderWatcher';
import { SoundWatcher } from '@/modules/sounds/SoundWatcher';
import { WidgetWatcher } from '@/modules/widgets/WidgetWatcher';

/** What runs or floats whichever screen is showing. It mounts once navigation is ready. */
export function Background(): ReactElement {
  return (
    <>
      <TimerWatcher />
      <SoundWatcher />
      <ReminderWatcher />
      <WidgetWatcher />
      <BillingWatcher />
      <AutoBackup />
      <Guide />
      <LockOverlay />
    </>
  );
}
