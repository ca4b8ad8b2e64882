import { filter } from './dsp/filter';
import { Loop } from './dsp/loop';
import { type Stereo, fromDecibels, perChannel, sampleAt, toSamples } from './dsp/signal';
import { levelOf } from './ffmpeg';

export const TARGET_LUFS = -22;
const LOWEST_HZ = 35;

/** The point just before the first beat where both channels are nearest to zero. */
function quietStart(channels: Stereo): number {
  const height = (index: number): number =>
    channels.reduce(
      (sum, signal) => sum + Math.abs(sampleAt(signal, index - 1)) + Math.abs(sampleAt(signal, index)),
      0,
    );
  const candidates = Array.from({ length: toSamples(0.2) }, (_, n) => -toSamples(0.07) - n);
  return candidates.reduce((best, index) => (height(index) < height(best) ? index : best));
}

/**
 * Removes rumble, sets the loudness, and turns the loop to start near zero, which softens the step
 * on the first play and on players that pause between repeats.
 */
export function master(mix: Loop): Stereo {
  const filtered = perChannel((channel) => filter(mix.channels[channel], 'high', LOWEST_HZ));
  // The meter's range ends at +10 LUFS, so the mix is brought near the target before it is read.
  const clean = new Loop(mix.seconds).layer(filtered, TARGET_LUFS).channels;
  const gain = fromDecibels(TARGET_LUFS - levelOf(clean).lufs);
  const start = quietStart(clean);
  return perChannel((channel) => clean[channel].map((_, i) => gain * sampleAt(clean[channel], start + i)));
}
