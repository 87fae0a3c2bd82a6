import { distance, lengthOf, resample, type Stroke } from './geometry';
import { POINTS_A_STROKE } from './model';
import type { Verdict } from './verdict';
import type { Writing } from './writing';

function meanDistance(a: Stroke, b: Stroke): number {
  return a.reduce((sum, point, i) => sum + distance(point, b[i]), 0) / a.length;
}

export function judgeStroke({ model, ink }: Writing, drawn: Stroke): Verdict {
  if (lengthOf(drawn) < 0.015) return { accepted: false, reason: 'tap' };
  const stroke = resample(drawn, POINTS_A_STROKE);
  const expected = model.strokes[ink.length];
  const mean = meanDistance(stroke, expected);
  if (meanDistance([...stroke].reverse(), expected) < mean) {
    return { accepted: false, reason: 'backwards' };
  }
  return mean < 0.12 && distance(stroke[0], expected[0]) <= 0.2
    ? { accepted: true }
    : { accepted: false, reason: 'outOfPlace' };
}
