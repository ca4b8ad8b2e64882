import { useWindowDimensions } from 'react-native';

import { LAYOUT } from '@/constants/spacing';

export const HOUR_HEIGHT = 64;
/** The column of hour labels. */
export const GUTTER_WIDTH = 56;
/** The grid does not grow with the text, so the text on it grows only this far. */
export const LARGEST_BLOCK_TEXT = 1.3;

export const offsetOf = (minutes: number): number => (minutes * HOUR_HEIGHT) / 60;

/** The width of one day on a page of `columns` days. */
export const useColumnWidth = (columns: number): number =>
  (Math.min(useWindowDimensions().width, LAYOUT.column) - 2 * LAYOUT.gutter - GUTTER_WIDTH) / columns;

/** What a block has room for: a sign, a small title, a title over its start, or everything. */
export type Fit = 'sign' | 'title' | 'start' | 'all';

export const fitOf = (width: number): Fit =>
  width < 28 ? 'sign' : width < 76 ? 'title' : width < 160 ? 'start' : 'all';
