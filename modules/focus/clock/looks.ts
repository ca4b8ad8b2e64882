import type { Weight } from '@/constants/typography';
import type { ClockStyle } from '@/domain/focus/clockStyles';

export type ClockLook = {
  canvas: string;
  /** A CSS gradient over the canvas. */
  wash?: string;
  upper: string;
  lower: string;
  edge?: string;
  digit: string;
  /** For the words and buttons on the canvas. */
  quiet: string;
  weight: Weight;
  /** The corner radius, as a share of a card's width. */
  roundness: number;
};

/** A clock's look is its own, in the dark and the light theme alike. */
export const CLOCK_LOOKS: Record<ClockStyle, ClockLook> = {
  night: {
    canvas: '#000000',
    upper: '#202024',
    lower: '#1A1A1E',
    digit: '#E4E4E7',
    quiet: '#A1A1AA',
    weight: 600,
    roundness: 0.1,
  },
  paper: {
    canvas: '#E9E3D6',
    upper: '#FFFDF8',
    lower: '#F8F4EA',
    digit: '#2D2A26',
    quiet: '#5C564B',
    weight: 500,
    roundness: 0.06,
  },
  neon: {
    canvas: '#08061A',
    wash: 'radial-gradient(circle at 50% 50%, #2E1065 0%, #08061A 80%)',
    upper: '#150F33',
    lower: '#110C2B',
    edge: '#D946EF',
    digit: '#67E8F9',
    quiet: '#C4B5FD',
    weight: 400,
    roundness: 0.14,
  },
  forest: {
    canvas: '#0A1F18',
    wash: 'linear-gradient(180deg, #143D2E 0%, #071711 100%)',
    upper: '#25604A',
    lower: '#1F5440',
    digit: '#F0F5DC',
    quiet: '#A7D3B8',
    weight: 600,
    roundness: 0.22,
  },
  sunset: {
    canvas: '#3B1660',
    wash: 'linear-gradient(180deg, #2E1760 0%, #8E2667 55%, #B23F1E 100%)',
    upper: '#FFF1E0',
    lower: '#FFE4CB',
    digit: '#86234F',
    quiet: '#FFF1E0',
    weight: 700,
    roundness: 0.14,
  },
  station: {
    canvas: '#23262B',
    upper: '#0E0F11',
    lower: '#08090A',
    edge: '#4A4F57',
    digit: '#FACC15',
    quiet: '#C9CDD4',
    weight: 700,
    roundness: 0.025,
  },
};
