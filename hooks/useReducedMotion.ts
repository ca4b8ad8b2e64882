import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotion = create<{ reduced: boolean }>((set) => {
  const update = (reduced: boolean): void => set({ reduced });
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return { reduced: false };
});

export const useReducedMotion = (): boolean => useMotion((motion) => motion.reduced);
