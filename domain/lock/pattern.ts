/** Dots of the 3×3 grid, numbered 0 to 8 by rows, in the order joined. */
export type Pattern = readonly number[];

/** In cells: the grid runs from 0 to 3 each way. */
export type Point = { x: number; y: number };

export const GRID = 3;
export const DOTS = Array.from({ length: GRID * GRID }, (_, dot) => dot);
export const SHORTEST_PATTERN = 4;

/** Wide enough for a thumb, and narrow enough to pass between two dots. */
const REACH = 0.32;

export const centreOf = (dot: number): Point => ({ x: (dot % GRID) + 0.5, y: Math.floor(dot / GRID) + 0.5 });

export const dotAt = ({ x, y }: Point): number | undefined =>
  DOTS.find((dot) => Math.hypot(centreOf(dot).x - x, centreOf(dot).y - y) <= REACH);

/** A dot that the line crosses is joined too, so that a fast stroke and a slow one give the same pattern. */
export function withDot(pattern: Pattern, dot: number | undefined): Pattern {
  if (dot === undefined || pattern.includes(dot)) return pattern;
  const last = pattern.at(-1);
  if (last === undefined) return [dot];
  const [from, to] = [centreOf(last), centreOf(dot)];
  const crossed = dotAt({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  return crossed === undefined || pattern.includes(crossed) ? [...pattern, dot] : [...pattern, crossed, dot];
}
