import { filter } from '../dsp/filter';
import { Loop } from '../dsp/loop';
import type { Random } from '../dsp/random';
import { type Curve, type Signal, type Stereo, TAU, fade, generate, perChannel, shape } from '../dsp/signal';

export type Scene = (random: Random) => Loop;

interface Wash {
  hz: number | Curve;
  /** Higher is narrower: 0.5 is a rush and 10 a whistle. */
  q?: number;
  gain?: Curve;
}

/** Where a second filter takes the hiss off a band of noise. */
const ceilingFor = (hz: number): number => Math.min(10_000, 4 * hz);

/** A band of noise, different in each ear. Its curves must repeat with the loop. */
export function wash(random: Random, seconds: number, { hz, q = 0.5, gain = () => 1 }: Wash): Stereo {
  const ceiling: Curve = (time) => ceilingFor(typeof hz === 'number' ? hz : hz(time));
  return perChannel(() => shape(filter(filter(random.noise(seconds), 'band', hz, q), 'low', ceiling), gain));
}

/** Small sounds of mixed sizes, at random times and places. */
export function scatter(random: Random, seconds: number, perSecond: number, make: () => Signal): Stereo {
  const loop = new Loop(seconds);
  for (let n = 0; n < seconds * perSecond; n++) {
    loop.place(make(), random.between(0, seconds), random.size(), random.between(-0.9, 0.9));
  }
  return loop.channels;
}

/** A knock of filtered noise: a drop on a leaf, a spark, a wheel on a rail joint. */
export function tap(random: Random, hz: number, decay: number, q = 1.5): Signal {
  const burst = shape(random.noise(decay * 8), (time) => Math.exp(-time / decay));
  return fade(filter(filter(burst, 'band', hz, q), 'low', ceilingFor(hz)), decay / 8, decay);
}

/** An air bubble in water: smaller ones are higher and die sooner, and each rises in pitch. */
export function bubble(random: Random, lowHz: number, highHz: number): Signal {
  const hz = random.pitch(lowHz, highHz);
  const decay = random.between(5, 13) / hz;
  const rise = random.between(0.02, 0.09) / decay;
  const tone: Curve = (time) => Math.sin(TAU * hz * time * (1 + rise * time)) * Math.exp(-time / decay);
  return fade(generate(decay * 6, tone), 0.001, decay);
}

/** Maps a curve that runs from 0 to 1 onto another range. */
export function span(curve: Curve, low: number, high: number): Curve {
  return (time) => low + (high - low) * curve(time);
}
