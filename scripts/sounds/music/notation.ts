/** A token and its place in a line of music, in bars. */
export interface Step {
  token: string;
  start: number;
  length: number;
}

/**
 * Reads a line such as `C4 - E4 .|G4`. Bars are split by `|`, and a bar's tokens share it equally.
 * `-` holds the token before it and `.` is a rest.
 */
export function readLine(line: string): Step[] {
  const steps: Step[] = [];
  line.split('|').forEach((bar, barIndex) => {
    const tokens = bar.trim().split(/\s+/);
    const length = 1 / tokens.length;
    tokens.forEach((token, index) => {
      const held = steps.at(-1);
      if (token === '-' && held) held.length += length;
      else steps.push({ token, start: barIndex + index * length, length });
    });
  });
  return steps.filter(({ token }) => token !== '.');
}

/** The equal-tempered frequency of a name such as `A4`, `F#3` or `Bb2`. */
export function frequencyOf(name: string): number {
  const [, letter, accidental, octave] = /^([A-G])([#b]?)(\d)$/.exec(name) ?? [];
  if (!letter) throw new Error(`"${name}" is not a note`);
  const semitone = 'C D EF G A B'.indexOf(letter) + (accidental === '#' ? 1 : accidental === 'b' ? -1 : 0);
  return 440 * 2 ** (Number(octave) - 4 + (semitone - 9) / 12);
}
