export type Scheme = 'dark' | 'light';
export type Tone = 'accent' | 'red' | 'amber' | 'blue' | 'green';

export type Theme = {
  scheme: Scheme;
  canvas: string;
  surface: string;
  raised: string;
  border: string;
  card: string;
  cardBorder: string;
  scrim: string;
  /** For shapes: buttons, stripes, rings. */
  fill: Record<Tone, string>;
  /** For text and icons. Each keeps 4.5:1 on the canvas, surfaces and its own wash; `onFill` on the accent fill. */
  ink: Record<Tone | 'text' | 'muted' | 'onFill', string>;
  shadow: string;
  accentGlow: string;
  glowOpacity: readonly [indigo: number, purple: number, cyan: number];
};

export type Ink = keyof Theme['ink'];

export const THEMES: Record<Scheme, Theme> = {
  dark: {
    scheme: 'dark',
    canvas: '#121215',
    surface: '#1C1C21',
    raised: '#26262B',
    border: '#2B2B32',
    card: 'rgba(24, 24, 27, 0.72)',
    cardBorder: 'rgba(255, 255, 255, 0.065)',
    scrim: 'rgba(0, 0, 0, 0.6)',
    fill: { accent: '#5F62EF', red: '#EF4444', amber: '#F59E0B', blue: '#3B82F6', green: '#10B981' },
    ink: {
      text: '#E4E4E7',
      muted: '#A1A1AA',
      onFill: '#FFFFFF',
      accent: '#8B95F9',
      red: '#F87171',
      amber: '#F59E0B',
      blue: '#60A5FA',
      green: '#10B981',
    },
    shadow: '0 8px 20px rgba(0, 0, 0, 0.35)',
    accentGlow: '0 6px 16px rgba(99, 102, 241, 0.22)',
    glowOpacity: [0.09, 0.07, 0.05],
  },
  light: {
    scheme: 'light',
    canvas: '#FAFAFA',
    surface: '#FFFFFF',
    raised: '#F3F4F6',
    border: '#E2E8F0',
    card: '#FFFFFF',
    cardBorder: '#E2E8F0',
    scrim: 'rgba(17, 24, 39, 0.45)',
    fill: { accent: '#4F46E5', red: '#DC2626', amber: '#D97706', blue: '#2563EB', green: '#059669' },
    ink: {
      text: '#111827',
      muted: '#4B5563',
      onFill: '#FFFFFF',
      accent: '#4F46E5',
      red: '#B91C1C',
      amber: '#A34A08',
      blue: '#1D4ED8',
      green: '#046C4E',
    },
    shadow: '0 4px 12px rgba(17, 24, 39, 0.05)',
    accentGlow: '0 6px 16px rgba(79, 70, 229, 0.22)',
    glowOpacity: [0.14, 0.1, 0.1],
  },
};

export const GLOW_COLOURS = ['#6366F1', '#A855F7', '#06B6D4'] as const;

export const PRIORITY_TONES = { 1: 'red', 2: 'amber', 3: 'blue', 4: 'green' } as const;

/** A #RRGGBB colour at an opacity; by default the wash behind a selected choice. */
export const wash = (colour: string, opacity: number = 0.1): string =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
