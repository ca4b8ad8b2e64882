import { type RefObject, useEffect, useRef } from 'react';
import { Platform, type ScrollView, type View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/spacing';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

/** Until the keyboard has risen, a scroll view still has its old height and will not scroll far enough. */
const RISE_MS = 300;

/** React Native puts a scroll view's methods on its host element. */
type Host = Element & { getScrollResponder?: () => ScrollView };

function reveal(view: View | null): void {
  const field = view as Host | null;
  let scroller = field;
  while (scroller && !scroller.getScrollResponder) scroller = scroller.parentElement;
  if (!field || !scroller) return;
  const box = field.getBoundingClientRect();
  const frame = scroller.getBoundingClientRect();
  const hidden = box.bottom + SPACE.md - frame.bottom;
  // In a field taller than the room, only the system knows where the caret is.
  if (hidden > 0 && hidden <= box.top - frame.top) {
    scroller.getScrollResponder?.().scrollTo({ y: scroller.scrollTop + hidden });
  }
}

/**
 * Props for the view round a field, which keep it and its error above the keyboard while it has focus.
 * iOS does not scroll to a multiline field, and Android leaves the error covered.
 */
export function useClearOfKeyboard(focused: boolean): ViewProps & { ref: RefObject<View | null> } {
  const ref = useRef<View>(null);
  const keyboard = useKeyboardHeight();
  const typing = focused && keyboard > 0;
  useEffect(() => {
    if (!typing) return undefined;
    const timeout = setTimeout(() => reveal(ref.current), RISE_MS);
    return () => clearTimeout(timeout);
  }, [typing, keyboard]);
  return { ref, onLayout: Platform.OS === 'web' ? undefined : () => typing && reveal(ref.current) };
}
