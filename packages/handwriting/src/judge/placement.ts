import { clamp, type Point, type Stroke } from '../geometry';
import type { Model } from '../model';
import { LAST, type Trace } from './trace';

const LEAST_SCALE = 0.5;
/** How firmly the fit holds to each assumption until the ink says otherwise. */
const PULL = { toCentre: 0.6, toUsualScale: 0.15, toSquare: 0.3 };

/** Where the model lies on the canvas: x' = x · scaleX + shiftX, and the same for y. */
export interface Placement {
  scaleX: number;
  scaleY: number;
  shiftX: number;
  shiftY: number;
}

export const AS_THE_GUIDE: Placement = { scaleX: 1, scaleY: 1, shiftX: 0, shiftY: 0 };

export interface Fitting {
  /** The scale to expect before there is any ink. */
  usualScale: number;
  /** What a stroke counts for, beside the one that was written after it. */
  memory: number;
}

/** A point of the model, and where the learner put it. */
interface Anchor {
  model: Point;
  ink: Point;
  weight: number;
}

/** The sums that least squares needs, along one axis. */
interface Spread {
  modelMean: number;
  inkMean: number;
  variance: number;
  covariance: number;
}

export function place(stroke: Stroke, { scaleX, scaleY, shiftX, shiftY }: Placement): Stroke {
  return stroke.map(point => [point[0] * scaleX + shiftX, point[1] * scaleY + shiftY]);
}

function anchorsOf({ strokes, centres }: Model, ink: readonly Trace[], memory: number): Anchor[] {
  const anchors: Anchor[] = [{ model: [0.5, 0.5], ink: [0.5, 0.5], weight: PULL.toCentre }];
  ink.forEach(({ points, centre }, i) => {
    const weight = memory ** (ink.length - 1 - i);
    anchors.push(
      { model: strokes[i][0], ink: points[0], weight },
      { model: centres[i], ink: centre, weight },
      { model: strokes[i][LAST], ink: points[LAST], weight },
    );
  });
  return anchors;
}

function spreadOf(anchors: Anchor[], axis: 0 | 1): Spread {
  const sum = (term: (anchor: Anchor) => number): number =>
    anchors.reduce((total, anchor) => total + anchor.weight * term(anchor), 0);
  const weight = sum(() => 1);
  const modelMean = sum(({ model }) => model[axis]) / weight;
  const inkMean = sum(({ ink }) => ink[axis]) / weight;
  return {
    modelMean,
    inkMean,
    variance: sum(({ model }) => (model[axis] - modelMean) * (model[axis] - modelMean)),
    covariance: sum(({ model, ink }) => (model[axis] - modelMean) * (ink[axis] - inkMean)),
  };
}

/** Fits one axis, keeping the model, which runs from `low` to `high`, on the canvas. */
function fitAxis(
  { modelMean, inkMean, variance, covariance }: Spread,
  evenScale: number,
  low: number,
  high: number,
): { scale: number; shift: number } {
  const best = (covariance + PULL.toSquare * evenScale) / (variance + PULL.toSquare);
  const scale = clamp(best, LEAST_SCALE, 1 / (high - low));
  return { scale, shift: clamp(inkMean - scale * modelMean, -low * scale, 1 - high * scale) };
}

/** Shifts and scales the model to lie as close to the ink as it can. */
export function fitToInk(model: Model, ink: readonly Trace[], fitting: Fitting): Placement {
  const anchors = anchorsOf(model, ink, fitting.memory);
  const across = spreadOf(anchors, 0);
  const down = spreadOf(anchors, 1);
  const evenScale =
    (across.covariance + down.covariance + PULL.toUsualScale * fitting.usualScale) /
    (across.variance + down.variance + PULL.toUsualScale);

  const { left, top, right, bottom } = model.bounds;
  const x = fitAxis(across, evenScale, left, right);
  const y = fitAxis(down, evenScale, top, bottom);
  return { scaleX: x.scale, scaleY: y.scale, shiftX: x.shift, shiftY: y.shift };
}
