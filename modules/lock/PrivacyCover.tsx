import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { navigationRef } from '@/hooks/navigation';
import { themedStyles } from '@/hooks/useTheme';
import { hideFromAppSwitcher } from '@/services/appSwitcher';
import { isForeground, onBackground, onForeground } from '@/services/appState';
import { useLockStore } from '@/stores/lock';

import { isOnMemoScreen } from './watchLeaving';

const useStyles = themedStyles((theme) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.canvas,
  },
}));

const watchScreen = (notify: () => void): (() => void) => navigationRef.addListener('state', notify);

function watchAppState(notify: () => void): () => void {
  const subscriptions = [onForeground(notify), onBackground(notify)];
  return () => subscriptions.forEach((stop) => stop());
}

/** Keeps memos out of the app switcher. Mounted while a lock is set. */
export function PrivacyCover(): ReactElement | null {
  const styles = useStyles();
  const onMemoScreen = useSyncExternalStore(watchScreen, isOnMemoScreen);
  const foreground = useSyncExternalStore(watchAppState, isForeground);
  const unlocked = useLockStore((state) => state.unlocked);
  // Not tied to `unlocked`: the app locks as it leaves, just when the system takes its picture.
  useEffect(() => {
    if (!onMemoScreen) return undefined;
    hideFromAppSwitcher(true);
    return () => hideFromAppSwitcher(false);
  }, [onMemoScreen]);
  if (foreground || !unlocked) return null;
  return (
    <View testID="privacy-cover" style={styles.cover}>
      <Icon name="lock" size={40} ink="accent" />
    </View>
  );
}
