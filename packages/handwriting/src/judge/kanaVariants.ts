import { centreOf, distance, type Point, type Stroke } from '../geometry';
import type { Model } from '../model';
import type { Trace } from './trace';

const ENDS_IN_RING = [...'ぱぴぷぺぽパピプペポ'];

/** The stroke, numbered from 0, that typefaces run on into the next. */
const JOINED_IN_PRINT: Record<string, number | undefined> = { き: 2, ぎ: 2, さ: 1, ざ: 1, り: 0 };

export function isJoinedInPrint({ literal }: Model, index: number): boolean {
  return JOINED_IN_PRINT[literal] === index;
}

export function isRing({ literal, strokes }: Model, index: number): boolean {
  return index === strokes.length - 1 && ENDS_IN_RING.includes(literal);
}

function isClockwise(ring: Stroke): boolean {
  const area = ring.reduce((sum, from, i) => {
    const to = ring[(i + 1) % ring.length];
    return sum + from[0] * to[1] - to[0] * from[1];
  }, 0);
  return area > 0;
}

/** The model's ゜, begun where the learner began theirs and going the same way round. */
export function ringLike({ points, centre }: Trace, ring: Stroke): Stroke {
  const sameWay = isClockwise(points) === isClockwise(ring) ? ring : [...ring].reverse();
  const [x, y] = centreOf(ring);
  const start: Point = [x + points[0][0] - centre[0], y + points[0][1] - centre[1]];
  const gaps = sameWay.map(point => distance(point, start));
  const first = gaps.indexOf(Math.min(...gaps));
  return [...sameWay.slice(first), ...sameWay.slice(0, first)];
}
