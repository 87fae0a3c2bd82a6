import { distance, resample } from './geometry';
import { POINTS_A_STROKE, type Model } from './model';
import { standardise } from './standardise';
import type { Writing } from './writing';

/** The look-alike that the finished ink clearly fits better than its own model. */
export function findLookAlike({ model, ink }: Writing, lookAlikes: readonly Model[]): Model | null {
  const drawn = standardise(ink.map(stroke => resample(stroke, POINTS_A_STROKE))).flat();
  const misfit = ({ strokes }: Model): number =>
    standardise(strokes)
      .flat()
      .reduce((sum, point, i) => sum + distance(point, drawn[i]), 0);
  const own = misfit(model);
  return (
    lookAlikes.find(other => other.strokes.length === ink.length && misfit(other) < 0.7 * own) ??
    null
  );
}
