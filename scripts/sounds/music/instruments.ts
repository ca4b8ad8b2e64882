import { filter } from '../dsp/filter';
import { type Body, type Mode, modesOf, ring } from '../dsp/modes';
import type { Random } from '../dsp/random';
import { RATE, type Signal, TAU, ease, fade, generate, shape } from '../dsp/signal';

export interface Note {
  hz: number;
  seconds: number;
  /** From 0 to 1. Harder notes are brighter. */
  force: number;
}

export type Instrument = (note: Note, random: Random) => Signal;

interface StringVoice {
  /** Where the string is struck, as a share of its length. */
  point: number;
  /** The frequency in Hz by which overtones have fallen to 1/e. */
  brightness: number;
  /** The fundamental's decay at 220 Hz, in seconds. */
  sustain: number;
  stiffness: number;
  /** How long the string sounds after its written length, in seconds. */
  tail: number;
}

/** Each overtone is a loud, short mode and a slightly detuned, long one, as on coupled strings. */
function stringed({ point, brightness, sustain, stiffness, tail }: StringVoice): Instrument {
  return ({ hz, seconds, force }, random) => {
    const modes = Array.from({ length: 16 }, (_, index): Mode[] => {
      const n = index + 1;
      const overtone = hz * n * Math.sqrt(1 + stiffness * n * n);
      const gain =
        (Math.sin(Math.PI * n * point) / n ** 1.4) * Math.exp((hz - overtone) / (brightness * force));
      const decay = (sustain * (220 / hz) ** 0.4) / (1 + (overtone - hz) / 900);
      return [
        { hz: overtone, gain, decay: decay * 0.3 },
        { hz: overtone * random.between(1.0002, 1.0009), gain: gain * 0.55, decay },
      ];
    });
    const soundboard = [105, 196, 287].map((knock) => ({ hz: knock, gain: 0.03, decay: 0.025 }));
    return ring([...modes.flat(), ...soundboard], seconds + tail, 0.004);
  };
}

export const piano = stringed({ point: 0.12, brightness: 1900, sustain: 2.8, stiffness: 0.0003, tail: 1.2 });
export const guitar = stringed({
  point: 0.19,
  brightness: 3800,
  sustain: 1.5,
  stiffness: 0.00003,
  tail: 0.9,
});
export const harp = stringed({ point: 0.41, brightness: 3000, sustain: 1.9, stiffness: 0.00001, tail: 1.6 });
export const bass = stringed({ point: 0.27, brightness: 450, sustain: 0.9, stiffness: 0, tail: 0.15 });

function struck(body: Body, seconds: number): Instrument {
  return ({ hz }) => ring(modesOf(body, hz), seconds, 0.002);
}

export const kalimba = struck(
  [
    [1, 1, 0.7],
    [2, 0.07, 0.3],
    [5.9, 0.2, 0.05],
    [13.4, 0.04, 0.015],
  ],
  3.5,
);
export const marimba = struck(
  [
    [1, 1, 0.32],
    [3.99, 0.28, 0.09],
    [9.9, 0.06, 0.025],
  ],
  1.8,
);
export const musicBox = struck(
  [
    [1, 1, 0.9],
    [1.003, 0.3, 1.3],
    [3, 0.05, 0.4],
    [6.27, 0.12, 0.16],
  ],
  4.5,
);
export const bell = struck(
  [
    [1, 1, 1],
    [2, 0.22, 0.6],
    [3.01, 0.08, 0.35],
    [4.17, 0.04, 0.18],
  ],
  5,
);

/** Two-operator frequency modulation with a slow tremolo. */
export const electricPiano: Instrument = ({ hz, seconds, force }) => {
  const tone = generate(seconds + 0.35, (time) => {
    const bark = (0.35 + 1.5 * force * Math.exp(-time / 0.35)) * Math.sin(TAU * hz * time);
    return Math.sin(TAU * hz * time + bark) * Math.exp(-time / 1.7) * (1 + 0.12 * Math.sin(TAU * 4.2 * time));
  });
  return fade(tone, 0.004, 0.35);
};

export const flute: Instrument = ({ hz, seconds }, random) => {
  const length = seconds + 0.1;
  const breath = filter(random.noise(length), 'band', hz * 2, 2.5);
  let phase = 0;
  const tone = generate(length, (time) => {
    const vibrato = 0.005 * ease((time - 0.3) / 0.8) * Math.sin(TAU * 4.8 * time);
    phase += (TAU * hz * (1 + vibrato - 0.012 * Math.exp(-time / 0.06))) / RATE;
    const pipe = Math.sin(phase) + 0.24 * Math.sin(2 * phase) + 0.11 * Math.sin(3 * phase);
    const air = (breath[Math.round(time * RATE)] ?? 0) * (0.25 + 0.7 * Math.exp(-time / 0.12));
    return (pipe + air) * (1 + 18 * vibrato) * (0.75 + 0.25 * Math.sin((Math.PI * time) / length));
  });
  return fade(tone, 0.11, Math.min(0.6, length / 3));
};

/** Three detuned voices that swell in and overlap the next chord. */
export const pad: Instrument = ({ hz, seconds }, random) => {
  const modes = [-0.003, 0, 0.003].flatMap((detune) => {
    const voice = hz * (1 + detune * random.between(0.5, 1.2));
    return [1, 2, 3, 4, 5, 6].map((n) => ({ hz: voice * n, gain: (detune ? 0.4 : 1) / n ** 1.6, decay: 60 }));
  });
  return ring(modes, seconds * 1.4, seconds * 0.4);
};

export const kick: Instrument = () => {
  const phase = (time: number): number => TAU * (54 * time - 1.8 * Math.exp(-time / 0.025));
  return fade(
    generate(0.35, (time) => Math.sin(phase(time)) * Math.exp(-time / 0.09)),
    0.003,
    0.1,
  );
};

function brushed(hz: number, decay: number): Instrument {
  return (_note, random) => {
    const hiss = filter(random.noise(decay * 7), 'band', hz, 0.9);
    return fade(
      shape(hiss, (time) => Math.exp(-time / decay)),
      0.004,
      decay,
    );
  };
}

export const snare = brushed(1500, 0.06);
export const shaker = brushed(6000, 0.025);
