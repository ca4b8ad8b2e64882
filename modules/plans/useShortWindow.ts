import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 660;

/** A short window cannot spare the band above the tab bar: the quadrants take it, and "+" moves to the header. */
export const useShortWindow = (): boolean => useWindowDimensions().height < SHORT_BELOW;
