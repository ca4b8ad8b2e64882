import type { PaperId } from '@/domain/memos/papers';

/** A path placed on a tile, in the paper's first or second colour. It is filled unless it has a `line` width. */
export type Shape = { d: string; colour: 0 | 1; transform?: string; line?: number };

export type Motif = { width: number; height: number; shapes: readonly Shape[] };

const at = (d: string, colour: 0 | 1, x: number, y: number, scale = 1, turn = 0, line?: number): Shape => ({
  d,
  colour,
  line,
  transform: `translate(${x} ${y}) rotate(${turn}) scale(${scale})`,
});

const DOT = 'M-1 0a1 1 0 1 0 2 0a1 1 0 1 0-2 0Z';
const PETAL = 'M0-2C-8-7-6-16-2-17L0-14L2-17C6-16 8-7 0-2Z';
const SPARKLE = 'M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z';
const MOON = 'M3-14A14 14 0 1 0 14 4A11.5 11.5 0 0 1 3-14Z';
const CELL = 'M0-20L17.32-10V10L0 20L-17.32 10V-10Z';
const TRIANGLE = 'M0-6L6 5H-6Z';
const STRIP = 'M-7-2H7V2H-7Z';
const SQUIGGLE = 'M-12 0q3-6 6 0t6 0t6 0t6 0';
const SWELL = 'M-60 0q15-14 30 0t30 0t30 0t30 0t30 0t30 0';

const FROND = [16, 18, 16, 13, 9]
  .map((reach, pair) => {
    const leaf = (side: number): string =>
      `M0 ${22 - pair * 10}q${side * 2} -10 ${side * reach} -10q${side * -2} 10 ${side * -reach} 10Z`;
    return leaf(1) + leaf(-1);
  })
  .join('')
  .concat('M-0.8 36V-20Q-5-27 0-36Q5-27 0.8-20V36Z');

const flower = (x: number, y: number, scale: number, turn: number): Shape[] => [
  ...[0, 72, 144, 216, 288].map((angle) => at(PETAL, 0, x, y, scale, turn + angle)),
  at(DOT, 1, x, y, 3.5 * scale),
];

// prettier-ignore
export const MOTIFS: Partial<Record<PaperId, Motif>> = {
  ruled: { width: 28, height: 28, shapes: [{ d: 'M0 27.5H28', colour: 0, line: 1 }] },
  grid: { width: 22, height: 22, shapes: [{ d: 'M0 21.5H21.5V0', colour: 0, line: 1 }] },
  dots: { width: 22, height: 22, shapes: [at(DOT, 0, 11, 11, 1.4)] },
  blossom: {
    width: 170, height: 190,
    shapes: [
      ...flower(34, 36, 1.25, 10), ...flower(126, 92, 0.9, 40), ...flower(62, 152, 0.7, 0),
      at(PETAL, 0, 104, 34, 0.7, 70), at(PETAL, 0, 26, 108, 0.6, -40), at(PETAL, 0, 140, 160, 0.7, 150),
      at(DOT, 1, 76, 86, 2), at(DOT, 1, 152, 24, 2),
    ],
  },
  stars: {
    width: 180, height: 200,
    shapes: [
      at(MOON, 1, 44, 42, 1.1, -10), at(SPARKLE, 0, 124, 30, 1), at(SPARKLE, 1, 146, 112, 0.7), at(SPARKLE, 0, 24, 118, 0.6),
      { d: 'M58 168L84 128L112 150L150 176', colour: 0, line: 1 },
      at(SPARKLE, 0, 84, 128, 0.9), at(DOT, 0, 58, 168, 3), at(DOT, 0, 112, 150, 3), at(DOT, 0, 150, 176, 3),
      at(DOT, 1, 96, 74, 2), at(DOT, 0, 166, 66, 1.6), at(DOT, 1, 16, 184, 1.6),
    ],
  },
  ferns: {
    width: 160, height: 190,
    shapes: [
      at(FROND, 0, 42, 48, 1.1, 28), at(FROND, 1, 118, 136, 1, -34), at(FROND, 1, 124, 40, 0.5, -70),
      at(FROND, 0, 36, 148, 0.5, 110), at(DOT, 0, 82, 100, 2),
    ],
  },
  waves: {
    width: 60, height: 72,
    shapes: [at(SWELL, 0, 0, 16, 1, 0, 2.5), at(SWELL, 1, 0, 25, 1, 0, 1.5), at(DOT, 1, 45, 54, 2.5), at(DOT, 0, 14, 48, 1.5)],
  },
  confetti: {
    width: 150, height: 150,
    shapes: [
      at(TRIANGLE, 0, 22, 24, 1.1, 20), at(SQUIGGLE, 1, 84, 20, 1, -25, 2.5), at(DOT, 0, 130, 44, 4.5),
      at(STRIP, 1, 44, 68, 1, 50), at(DOT, 1, 98, 76, 6, 0, 0.4), at(SQUIGGLE, 0, 24, 116, 1, 55, 2.5),
      at(STRIP, 0, 76, 122, 1, -20), at(TRIANGLE, 1, 126, 126, 1, -35),
    ],
  },
  honeycomb: {
    width: 103.92, height: 120,
    shapes: [
      at(CELL, 1, 34.64, 30, 0.8), at(CELL, 1, 69.28, 90, 0.8),
      ...[30, 90].flatMap((y) => [0, 1, 2, 3].map((column) => at(CELL, 0, column * 34.64, y, 1, 0, 1))),
      { d: [0, 34.64, 69.28, 103.92].map((x) => `M${x} 0V10M${x} 50V70M${x} 110V120`).join(''), colour: 0, line: 1 },
    ],
  },
};
