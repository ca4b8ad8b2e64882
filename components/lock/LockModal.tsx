import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { ANY_ORIENTATION } from '@/components/ui/Dialog';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';

/** A whole screen rather than a dialog, so that a pattern has room. Open while it is mounted. */
export function LockModal({
  onCancel,
  children,
}: {
  onCancel: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ANY_ORIENTATION}
      aria-label={t('lock.title')}
      onRequestClose={onCancel}
    >
      <Screen>
        <Header compact title={t('lock.title')}>
          <IconButton icon="x" label={t('common.cancel')} testID="lock-cancel" onPress={onCancel} />
        </Header>
        {children}
      </Screen>
    </Modal>
  );
}
