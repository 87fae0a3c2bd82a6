/**
 * Finds the pen among the touches on the canvas. A phone does not say which touch is a palm,
 * but a palm rests and a pen travels. These run on the UI thread.
 */
import type { Point, Stroke } from '@fudemichi/handwriting';

/** A touch that has gone this share of the canvas is writing, and later touches are ignored. */
const WRITING_AFTER = 0.05;

export interface Touch {
  id: number;
  point: Point;
}

export interface Trail {
  id: number;
  points: Point[];
  /** The farthest that it has been from where it landed. */
  reach: number;
}

export function penTrail(trails: Trail[]): Trail | undefined {
  'worklet';
  return trails.reduce(
    (farthest, trail) => (trail.reach > farthest.reach ? trail : farthest),
    trails[0],
  );
}

export function touchDown(trails: Trail[], { id, point }: Touch): Trail[] {
  'worklet';
  if (trails.some(trail => trail.reach > WRITING_AFTER)) return trails;
  return [...trails, { id, points: [point], reach: 0 }];
}

export function touchMove(trails: Trail[], { id, point }: Touch): Trail[] {
  'worklet';
  return trails.map(trail => {
    if (trail.id !== id) return trail;
    const [x, y] = trail.points[0];
    const reach = Math.max(trail.reach, Math.hypot(point[0] - x, point[1] - y));
    return { id, points: [...trail.points, point], reach };
  });
}

/** Lifting the pen gives a stroke, and rules out every touch that was down beside it. */
export function touchUp(trails: Trail[], touch: Touch): { trails: Trail[]; stroke: Stroke | null } {
  'worklet';
  const pen = penTrail(touchMove(trails, touch));
  if (pen?.id === touch.id && pen.reach > 0) return { trails: [], stroke: pen.points };
  return { trails: trails.filter(trail => trail.id !== touch.id), stroke: null };
}
