import svgpath from 'svgpath';
import { boundsOf, centreOf, resample, type Bounds, type Point, type Stroke } from './geometry';

/** KanjiVG draws in a box of this size, and the box fills the canvas. */
export const SVG_BOX = 109;
const POINTS_A_CURVE = 8;

export const POINTS_A_STROKE = 32;

/** A character as it should be written. */
export interface Model {
  literal: string;
  /** In stroke order, each of `POINTS_A_STROKE` points. */
  strokes: readonly Stroke[];
  centres: readonly Point[];
  bounds: Bounds;
}

function alongCurve(from: number, first: number, second: number, to: number, t: number): number {
  const s = 1 - t;
  return s * s * s * from + 3 * s * s * t * first + 3 * s * t * t * second + t * t * t * to;
}

/** KanjiVG's paths are one move and then cubic curves. */
function pointsOfPath(path: string): Stroke {
  const points: Point[] = [];
  svgpath(path)
    .abs()
    .unshort()
    .iterate((segment, _index, x, y) => {
      if (segment[0] === 'M') {
        points.push([segment[1] / SVG_BOX, segment[2] / SVG_BOX]);
      } else if (segment[0] === 'C') {
        for (let i = 1; i <= POINTS_A_CURVE; i++) {
          const t = i / POINTS_A_CURVE;
          points.push([
            alongCurve(x, segment[1], segment[3], segment[5], t) / SVG_BOX,
            alongCurve(y, segment[2], segment[4], segment[6], t) / SVG_BOX,
          ]);
        }
      } else {
        throw new Error(`A stroke is made of cubic curves, but this one is not: ${path}`);
      }
    });
  if (points.length < 2) throw new Error(`This is not the path of a stroke: ${path}`);
  return points;
}

export function modelOfLines(literal: string, lines: readonly Stroke[]): Model {
  const strokes = lines.map(line => resample(line, POINTS_A_STROKE));
  return { literal, strokes, centres: strokes.map(centreOf), bounds: boundsOf(strokes) };
}

export function modelOf(literal: string, svgPaths: readonly string[]): Model {
  return modelOfLines(literal, svgPaths.map(pointsOfPath));
}
