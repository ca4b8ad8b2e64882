import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${TENSE}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${TENSE}Hide`, () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}
