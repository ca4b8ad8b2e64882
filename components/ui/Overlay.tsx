import { type ReactElement, type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { returnFocus } from './returnFocus';

type Props = {
  label: string;
  /** Android's Back, Escape, and VoiceOver's scrub. */
  onClose: () => void;
  /**
   * For what may open over another overlay. iOS shows one modal from a controller at a time, and is left with a dead
   * one when two close together, so there this is a plain layer of the window. It cannot hold a system picker.
   */
  topmost?: boolean;
  children: ReactNode;
};

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** Covers the whole window while it is mounted, system bars included. */
export function Overlay({ label, onClose, topmost, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  useEffect(() => returnFocus, []);
  const content = (
    <View testID="overlay" style={styles.fill} onAccessibilityEscape={onClose}>
      {children}
    </View>
  );
  return topmost && Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // A modal turns by its own list, even over a screen that is held upright.
      supportedOrientations={width > height ? ['portrait', 'landscape'] : ['portrait']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
