const FREE_STYLES = ['night', 'paper'] as const;
const PREMIUM_STYLES = ['neon', 'forest', 'sunset', 'station'] as const;

export const CLOCK_STYLES = [...FREE_STYLES, ...PREMIUM_STYLES];
export type ClockStyle = (typeof CLOCK_STYLES)[number];

export const isPremiumStyle = (style: ClockStyle): boolean => PREMIUM_STYLES.some((each) => each === style);

/** The style to show: the stored one, unless it is unknown or its access has lapsed. */
export const clockStyleFor = (stored: string, premium: boolean): ClockStyle =>
  (premium ? CLOCK_STYLES : FREE_STYLES).find((style) => style === stored) ?? 'night';
