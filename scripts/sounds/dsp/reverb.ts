import { RATE, type Signal, type Stereo, perChannel, sampleAt, toSamples } from './signal';

/** Prime lengths in samples, different for each ear, so that echoes neither pile up nor match. */
const DELAYS = [
  [887, 1123, 1409, 1693, 2011, 2371, 2741, 3187],
  [941, 1187, 1361, 1759, 2087, 2293, 2833, 3089],
] as const;
const DIFFUSERS = [113, 251, 397];
const DIFFUSION = 0.6;
/** The share of each new sample that a line's low-pass keeps, which makes the tail darken. */
const BRIGHTNESS = 0.6;

function diffuse(input: Signal, delay: number): Signal {
  const output = new Float32Array(input.length);
  const line = new Float32Array(delay);
  let at = 0;
  for (let i = -RATE; i < input.length; i++) {
    const delayed = line[at] ?? 0;
    const stored = sampleAt(input, i) + DIFFUSION * delayed;
    line[at] = stored;
    at = (at + 1) % delay;
    if (i >= 0) output[i] = delayed - DIFFUSION * stored;
  }
  return output;
}

function echo(input: Signal, delays: readonly number[], decay: number): Signal {
  const output = new Float32Array(input.length);
  const lines = delays.map((delay, n) => ({
    samples: new Float32Array(delay),
    feedback: 0.001 ** (delay / RATE / decay),
    sign: n % 2 ? -1 : 1,
    at: 0,
    value: 0,
  }));
  for (let i = -toSamples(2 * decay); i < input.length; i++) {
    let sum = 0;
    for (const line of lines) {
      line.value += BRIGHTNESS * (line.feedback * (line.samples[line.at] ?? 0) - line.value);
      sum += line.value;
    }
    const sample = sampleAt(input, i);
    for (const line of lines) {
      line.samples[line.at] = line.sign * sample + line.value - (2 * sum) / lines.length;
      if (++line.at === line.samples.length) line.at = 0;
    }
    if (i >= 0) output[i] = sum;
  }
  return output;
}

/**
 * The wet signal of a feedback delay network that falls 60 dB in `decay` seconds. It is run in on
 * the loop's end, so the last notes ring over the first.
 */
export function reverb(dry: Stereo, decay: number): Stereo {
  return perChannel((channel) => echo(DIFFUSERS.reduce(diffuse, dry[channel]), DELAYS[channel], decay));
}
