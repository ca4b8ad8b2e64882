import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type Haptic, haptic } from '@/services/haptics';

import { type Anchor, anchorRef } from './anchors';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  feel?: Haptic | null;
  anchor?: Anchor;
};

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  disabled: { opacity: 0.45 },
});

/** Whatever can be tapped. Give it a label where it holds no text, and 44 points each way. */
export function Touchable({
  onPress,
  style,
  feel = 'light',
  anchor,
  ...props
}: TouchableProps): ReactElement {
  // Browsers press a button on Space, but leave that to the page for a checkbox, radio, switch or tab.
  const keyboard = Platform.OS === 'web' &&
    props.role &&
    props.role !== 'button' &&
    !props.disabled && {
      onKeyDown: (event: KeyboardEvent): void => {
        if (event.key !== ' ') return;
        event.preventDefault();
        if (!event.repeat) onPress();
      },
    };
  return (
    <Pressable
      {...keyboard}
      ref={anchor && anchorRef(anchor)}
      role="button"
      onPress={() => {
        if (feel) haptic(feel);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}
