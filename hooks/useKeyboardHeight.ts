import { Keyboard, LayoutAnimation, type KeyboardEvent, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

// Android tells only once the keyboard has moved.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';

const useKeyboard = create<{ height: number }>((set) => {
  const follow = (height: number, event?: KeyboardEvent): void => {
    if (event?.duration)
      LayoutAnimation.configureNext({ duration: event.duration, update: { type: 'keyboard' } });
    set({ height });
  };
  Keyboard.addListener(`keyboard${TENSE}Show`, (event) => follow(event.endCoordinates.height, event));
  Keyboard.addListener(`keyboard${TENSE}Hide`, (event) => follow(0, event));
  return { height: 0 };
});

/**
 * How much of the window's foot the keyboard covers; always 0 in a browser, which shrinks the page instead.
 * KeyboardAvoidingView misses a keyboard that was up before it mounted, and whatever lies above its parent.
 */
export function useKeyboardHeight(): number {
  const height = useKeyboard((keyboard) => keyboard.height);
  const { bottom } = useSafeAreaInsets();
  // Android leaves its navigation bar out of the height, and a floating keyboard's is then negative.
  return height > 0 ? height + (Platform.OS === 'android' ? bottom : 0) : 0;
}
