import { type Curve, RATE, type Signal, sampleAt } from './signal';

type Response = 'low' | 'band' | 'high';

const RETUNE_EVERY = 32;

/**
 * A trapezoidal state-variable filter. It first runs over the signal's end, so that it enters the
 * start in the state that it would have on a repeat.
 */
export function filter(input: Signal, response: Response, hz: number | Curve, q = 0.7): Signal {
  const output = new Float32Array(input.length);
  let slope = 0;
  let bandState = 0;
  let lowState = 0;
  for (let i = -Math.min(RATE, input.length); i < input.length; i++) {
    if (i % RETUNE_EVERY === 0 || slope === 0) {
      slope = Math.tan((Math.PI * (typeof hz === 'number' ? hz : hz(i / RATE))) / RATE);
    }
    const sample = i < 0 ? sampleAt(input, i) : (input[i] ?? 0);
    const band = (bandState + slope * (sample - lowState)) / (1 + slope * (slope + 1 / q));
    const low = lowState + slope * band;
    bandState = 2 * band - bandState;
    lowState = 2 * low - lowState;
    if (i >= 0)
      output[i] = response === 'low' ? low : response === 'band' ? band / q : sample - band / q - low;
  }
  return output;
}
