export const HOUR_HEIGHT = 64;
/** The column of hour labels. */
export const GUTTER_WIDTH = 56;

export const offsetOf = (minutes: number): number => (minutes * HOUR_HEIGHT) / 60;
