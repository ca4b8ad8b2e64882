import { RATE, type Signal, TAU, fade, toSamples } from './signal';

/** One way in which a struck or plucked body vibrates. It falls to 1/e of `gain` in `decay` seconds. */
export interface Mode {
  hz: number;
  gain: number;
  decay: number;
}

const HIGHEST_HZ = 0.45 * RATE;
const DECAYS_TO_SILENCE = 11;

/** The sum of decaying sine waves, damped over the last third of `seconds`. */
export function ring(modes: readonly Mode[], seconds: number, attack: number): Signal {
  const signal = new Float32Array(toSamples(seconds));
  for (const { hz, gain, decay } of modes) {
    if (hz > HIGHEST_HZ) continue;
    const angle = (TAU * hz) / RATE;
    const loss = Math.exp(-1 / (decay * RATE));
    const pull = 2 * loss * Math.cos(angle);
    const end = Math.min(signal.length, toSamples(decay * DECAYS_TO_SILENCE));
    let previous = 0;
    let current = gain * Math.sin(angle);
    for (let i = 1; i < end; i++) {
      signal[i] = (signal[i] ?? 0) + current;
      const next = pull * current - loss * loss * previous;
      previous = current;
      current = next;
    }
  }
  return fade(signal, attack, seconds / 3);
}

/** A body's modes, each as its frequency over the fundamental's, its gain and its decay. */
export type Body = readonly (readonly [ratio: number, gain: number, decay: number])[];

export function modesOf(body: Body, hz: number): Mode[] {
  return body.map(([ratio, gain, decay]) => ({ hz: hz * ratio, gain, decay }));
}
