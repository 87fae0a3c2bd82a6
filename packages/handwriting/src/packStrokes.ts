import { simplify } from './geometry';
import type { Model } from './model';

/** The watches divide by the same number. */
export const STEPS_A_SIDE = 1000;
/** About a pixel on a watch. */
const TOLERANCE = 0.003;

/** A model made small enough to send to a watch: for each stroke x, y, x, y… as whole numbers. */
export function packStrokes({ strokes }: Model): number[][] {
  return strokes.map(stroke =>
    simplify(stroke, TOLERANCE)
      .flat()
      .map(value => Math.round(value * STEPS_A_SIDE)),
  );
}
