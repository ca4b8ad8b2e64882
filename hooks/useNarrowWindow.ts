import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 360;

/** True on the smallest phones, where rows of controls give up an icon or a size of type. */
export const useNarrowWindow = (): boolean => useWindowDimensions().width < NARROW_BELOW;
