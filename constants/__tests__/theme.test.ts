import { THEMES } from '../theme';

const channels = (colour: string) => [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16) / 255);
const washOver = (colour: string, ground: string) =>
  channels(ground).map((value, index) => 0.9 * value + 0.1 * channels(colour)[index]);

function contrast(...colours: number[][]) {
  const [dark, light] = colours
    .map((colour) =>
      colour.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)),
    )
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each(Object.values(THEMES))(
  'text keeps 4.5:1 in the $scheme theme',
  ({ ink, fill, canvas, surface, raised }) => {
    const { onFill, ...inks } = ink;
    expect(contrast(channels(onFill), channels(fill.accent))).toBeGreaterThanOrEqual(4.5);
    const weak = Object.entries(inks).filter(([name, colour]) => {
      const grounds = [
        ...[canvas, surface, raised].map(channels),
        washOver(fill[name] ?? fill.accent, surface),
      ];
      return grounds.some((ground) => contrast(channels(colour), ground) < 4.5);
    });
    expect(weak).toEqual([]);
  },
);
