import { RATE, type Stereo, perChannel, sampleAt } from './dsp/signal';
import { feed, ffmpeg } from './ffmpeg';

export const FRAME = 1024;
/** Frames that the encoder sees before the loop: its rate control takes about 16 seconds to settle. */
const LEAD_IN = 750;
const LEAD_OUT = 8;
/** Noise substitution and intensity stereo are off: they shift the level and texture of noise. */
const CODEC = ['-c:a', 'aac', '-aac_pns', '0', '-aac_is', '0', '-cutoff', '11000'];

function splitPackets(adts: Buffer): Buffer[] {
  const packets: Buffer[] = [];
  for (let start = 0; start < adts.length;) {
    const length = (adts.readUIntBE(start + 3, 3) >> 5) & 0x1fff;
    packets.push(adts.subarray(start, start + length));
    start += length;
  }
  return packets;
}

/**
 * Writes an M4A that decodes to exactly one turn of the loop.
 *
 * AAC frames overlap, so a plain encode blends both ends with silence and pads the last frame. Here
 * the loop is encoded between its own end and start, and only its packets are kept. A copy of the last
 * packet goes first as priming, which the edit list tells players to skip, so the decoder starts in
 * the very state in which it ends.
 */
export function encodeLoop(channels: Stereo, kilobits: number, file: string): void {
  const frames = channels[0].length / FRAME;
  if (!Number.isInteger(frames)) throw new Error(`${file} must last a whole number of AAC frames`);
  const extended = perChannel((channel) =>
    new Float32Array((LEAD_IN + frames + LEAD_OUT) * FRAME).map((_, i) =>
      sampleAt(channels[channel], i - LEAD_IN * FRAME),
    ),
  );
  const { bytes } = feed(extended, [...CODEC, '-b:a', `${kilobits}k`, '-f', 'adts'], '-');
  // The encoder's first packet is its own priming.
  const turn = splitPackets(bytes).slice(1 + LEAD_IN, 1 + LEAD_IN + frames);
  const kept = Buffer.concat([...turn.slice(-1), ...turn]);
  const source = ['-itsoffset', `${-FRAME / RATE}`, '-f', 'aac', '-i', '-'];
  ffmpeg([...source, '-c', 'copy', '-movflags', '+faststart'], file, kept);
}
