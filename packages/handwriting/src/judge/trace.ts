import {
  centreOf,
  distance,
  lengthOf,
  resample,
  sizeOf,
  type Point,
  type Stroke,
} from '../geometry';
import { POINTS_A_STROKE } from '../model';

export const LAST = POINTS_A_STROKE - 1;

/** Any smaller movement is the finger trembling. */
const TREMOR = 0.015;
const SKID = { length: 0.04, mostOfStroke: 0.3 };

/** A stroke as the judge sees it: evenly spaced points, measured once. */
export interface Trace {
  points: Stroke;
  centre: Point;
  size: number;
  length: number;
}

export function measure(points: Stroke): Trace {
  return { points, centre: centreOf(points), size: sizeOf(points), length: lengthOf(points) };
}

export function traceOf(line: Stroke): Trace {
  return measure(resample(line, POINTS_A_STROKE));
}

export function traceOfTouch(touch: Stroke): Trace {
  const steady = [touch[0]];
  for (let i = 1; i < touch.length - 1; i++) {
    if (distance(steady[steady.length - 1], touch[i]) >= TREMOR) steady.push(touch[i]);
  }
  return traceOf([...steady, touch[touch.length - 1]]);
}

/** The stroke less its very start, where a finger may slide as it lands. */
export function withoutSkid({ points, length }: Trace): Trace {
  const share = Math.min(SKID.length / length, SKID.mostOfStroke);
  return traceOf(points.slice(Math.round(share * LAST)));
}
