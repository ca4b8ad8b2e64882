import { reverb } from './reverb';
import { type Signal, type Stereo, fromDecibels, perChannel, rms, toDecibels, toSamples } from './signal';

/** A circular stereo recording: whatever runs past its end continues at its start. */
export class Loop {
  readonly channels: Stereo;

  constructor(readonly seconds: number) {
    this.channels = perChannel(() => new Float32Array(toSamples(seconds)));
  }

  /** Adds a sound at `time`. `pan` runs from -1 (left) to 1 (right). */
  place(sound: Signal, time: number, gain = 1, pan = 0): this {
    const angle = ((pan + 1) * Math.PI) / 4;
    this.add(0, sound, toSamples(time), gain * Math.cos(angle));
    this.add(1, sound, toSamples(time), gain * Math.sin(angle));
    return this;
  }

  /** Adds a whole layer at an RMS level, so that a mix reads as a list of levels in decibels. */
  layer(channels: Stereo, decibels: number): this {
    const gain = fromDecibels(decibels) / rms(channels);
    this.add(0, channels[0], 0, gain);
    this.add(1, channels[1], 0, gain);
    return this;
  }

  /** Adds a room's reverberation, at `decibels` relative to what the loop holds so far. */
  room(decay: number, decibels: number): this {
    return this.layer(reverb(this.channels, decay), decibels + toDecibels(rms(this.channels)));
  }

  private add(channel: 0 | 1, sound: Signal, start: number, gain: number): void {
    const target = this.channels[channel];
    let at = ((start % target.length) + target.length) % target.length;
    for (let i = 0; i < sound.length; i++) {
      target[at] = (target[at] ?? 0) + (sound[i] ?? 0) * gain;
      if (++at === target.length) at = 0;
    }
  }
}
