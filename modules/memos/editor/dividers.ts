import { type Divider, DIVIDERS } from '@/domain/memos/formats';

const stroke = (path: string): string =>
  `<path d="${path}" fill="none" stroke="black" stroke-width="1.5" stroke-linecap="round"/>`;

const placed = (path: string, x: number, scale: number): string =>
  `<path d="${path}" transform="translate(${x} 12) scale(${scale})"/>`;

const SPARKLE = 'M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z';
const HEART = 'M0 8C-14-1-6-12 0-4C6-12 14-1 0 8Z';
const LEAF_PAIR = 'M0 0Q2-9 13-9Q11 0 0 0Q2 9 13 9Q11 0 0 0Z';

const between = (shape: string): string =>
  stroke('M8 12H72M168 12H232') + placed(shape, 94, 0.55) + placed(shape, 120, 1) + placed(shape, 146, 0.55);

const sprig =
  stroke('M128 12H226') + [136, 158, 180, 202].map((x, n) => placed(LEAF_PAIR, x, 1 - n * 0.14)).join('');

/** Drawings 24 high. Those narrower than 240 repeat across the page, and the others sit in its middle. */
const DRAWINGS: Record<Divider, { width: number; shapes: string }> = {
  line: { width: 8, shapes: stroke('M0 12H8') },
  dots: { width: 28, shapes: '<circle cx="7" cy="12" r="2.5"/><circle cx="21" cy="12" r="1.3"/>' },
  wave: { width: 24, shapes: stroke('M-12 12Q-6 20 0 12T12 12T24 12T36 12') },
  stars: { width: 240, shapes: between(SPARKLE) },
  leaves: {
    width: 240,
    shapes: `${sprig}<circle cx="120" cy="12" r="3"/><g transform="matrix(-1 0 0 1 240 0)">${sprig}</g>`,
  },
  hearts: { width: 240, shapes: between(HEART) },
};

/** Each drawing is a mask, so that it takes the theme's colour. */
export const DIVIDER_STYLES = DIVIDERS.map((kind) => {
  const { width, shapes } = DRAWINGS[kind];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="24">${shapes}</svg>`;
  const mask = `url("data:image/svg+xml,${encodeURIComponent(svg)}") center ${width < 240 ? 'repeat-x' : 'no-repeat'}`;
  return `.memo [data-divider='${kind}'] { -webkit-mask: ${mask}; mask: ${mask}; }`;
}).join('\n');
