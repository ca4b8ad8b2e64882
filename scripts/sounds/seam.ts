import { type Signal, type Stereo, rms, sampleAt, toDecibels, toSamples } from './dsp/signal';

export interface Seam {
  /** The sharpest bend in the waveform at the join, over the sharpest in the second around it. */
  click: number;
  /** The level of the first 50 ms over that of the last 50 ms, in decibels. */
  step: number;
}

const JOIN_SAMPLES = 2;
const NEIGHBOURHOOD = toSamples(0.5);
const LEVEL_WINDOW = toSamples(0.05);

/** The second difference, which a jump in either value or slope makes large. */
function bend(signal: Signal, index: number): number {
  return Math.abs(sampleAt(signal, index - 1) - 2 * sampleAt(signal, index) + sampleAt(signal, index + 1));
}

function clickOf(signal: Signal): number {
  let atJoin = 0;
  let nearby = 0;
  for (let i = -NEIGHBOURHOOD; i < NEIGHBOURHOOD; i++) {
    if (i >= -JOIN_SAMPLES && i < JOIN_SAMPLES) atJoin = Math.max(atJoin, bend(signal, i));
    else nearby = Math.max(nearby, bend(signal, i));
  }
  return atJoin / nearby;
}

/** How the end of a decoded loop meets its start. */
export function seamOf(channels: Stereo): Seam {
  const first = rms(channels.map((signal) => signal.subarray(0, LEVEL_WINDOW)));
  const last = rms(channels.map((signal) => signal.subarray(-LEVEL_WINDOW)));
  return { click: Math.max(...channels.map(clickOf)), step: toDecibels(first / last) };
}
