import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Challenge } from '@/components/lock/Challenge';
import { LockModal } from '@/components/lock/LockModal';
import { hasLock } from '@/domain/lock/lockType';
import { watchDeviceChecks } from '@/stores/deviceChecks';
import { useLock, useLockStore } from '@/stores/lock';
import { updateSettings, useSetting } from '@/stores/settings';

import { PrivacyCover } from './PrivacyCover';
import { watchLeaving } from './watchLeaving';

/** The lock's work on every screen: locking again, the app switcher, and the question of `askForLock`. */
export function LockOverlay(): ReactElement {
  const { t } = useTranslation();
  const lockSet = hasLock(useLock());
  const memosLocked = useSetting('memosLocked');
  const request = useLockStore((state) => state.request);
  useEffect(watchLeaving, []);
  useEffect(watchDeviceChecks, []);
  // A restore brings another device's settings, and the next export must still say that memos are locked.
  useEffect(() => {
    if (lockSet && !memosLocked) updateSettings({ memosLocked: true });
  }, [lockSet, memosLocked]);
  return (
    <>
      {lockSet && <PrivacyCover />}
      {request && (
        <LockModal onCancel={() => request.answer(false)}>
          <Challenge title={t('lock.devicePrompt')} onPass={() => request.answer(true)} />
        </LockModal>
      )}
    </>
  );
}
