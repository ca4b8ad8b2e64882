/** At this rate an AAC frame lasts exactly 32 ms, so MP4's millisecond clock can mark any frame edge. */
export const RATE = 32_000;
export const TAU = 2 * Math.PI;

export type Signal = Float32Array;
export type Stereo = readonly [left: Signal, right: Signal];
/** A value that changes with time, which is given in seconds. */
export type Curve = (time: number) => number;

export const toSamples = (seconds: number): number => Math.round(seconds * RATE);
export const fromDecibels = (decibels: number): number => 10 ** (decibels / 20);
export const toDecibels = (gain: number): number => 20 * Math.log10(gain);

/** The sample at `index` of a signal that repeats forever in both directions. */
export function sampleAt(signal: Signal, index: number): number {
  const wrapped = index % signal.length;
  return signal[wrapped < 0 ? wrapped + signal.length : wrapped] ?? 0;
}

export function generate(seconds: number, curve: Curve): Signal {
  const signal = new Float32Array(toSamples(seconds));
  for (let i = 0; i < signal.length; i++) signal[i] = curve(i / RATE);
  return signal;
}

/** Multiplies a signal by a curve, in place. */
export function shape(signal: Signal, gain: Curve): Signal {
  for (let i = 0; i < signal.length; i++) signal[i] = (signal[i] ?? 0) * gain(i / RATE);
  return signal;
}

/** Eases from 0 to 1 as `progress` does, and stays level outside that range. */
export function ease(progress: number): number {
  const x = Math.min(1, Math.max(0, progress));
  return x * x * (3 - 2 * x);
}

/** Fades both ends to silence, in place, so that a note can start and stop without a click. */
export function fade(signal: Signal, attack: number, release: number): Signal {
  const end = signal.length / RATE;
  return shape(signal, (time) => ease(time / attack) * ease((end - time) / release));
}

export function rms(signals: readonly Signal[]): number {
  let energy = 0;
  let count = 0;
  for (const signal of signals) {
    for (let i = 0; i < signal.length; i++) energy += (signal[i] ?? 0) ** 2;
    count += signal.length;
  }
  return Math.sqrt(energy / count);
}

export function perChannel(make: (channel: 0 | 1) => Signal): Stereo {
  return [make(0), make(1)];
}
