import { centreOf, type Stroke } from '../geometry';

/** How far a standard character's points lie from its centre along each axis (root mean square). */
const SPREAD = 0.2;
/** Each axis borrows this much of the other's spread, or 一 would be stretched into a square. */
const BORROWED = 0.15;

/** What an axis is multiplied by, given the variance of the points along it and across it. */
export function standardScale(along: number, across: number): number {
  return SPREAD / Math.sqrt((1 - BORROWED) * along + BORROWED * across + Number.EPSILON);
}

/** The same strokes, centred and at one size, however small or narrow they were written. */
export function standardise(strokes: readonly Stroke[]): Stroke[] {
  const points = strokes.flat();
  const centre = centreOf(points);
  const [varianceX, varianceY] = [0, 1].map(
    axis =>
      points.reduce((sum, point) => sum + (point[axis] - centre[axis]) ** 2, 0) / points.length,
  );
  const scaleX = standardScale(varianceX, varianceY);
  const scaleY = standardScale(varianceY, varianceX);
  return strokes.map(stroke =>
    stroke.map(point => [
      0.5 + (point[0] - centre[0]) * scaleX,
      0.5 + (point[1] - centre[1]) * scaleY,
    ]),
  );
}
