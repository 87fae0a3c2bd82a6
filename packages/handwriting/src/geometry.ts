/** A place on the canvas: x and y run from 0 to 1, and y points down. */
export type Point = readonly [x: number, y: number];

export type Stroke = readonly Point[];

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// Without a JIT, looking up a global or destructuring a point is slow, so inner loops do neither.
const { sqrt } = Math;

export function distance(a: Point, b: Point): number {
  const dx = a[0] - b[0];
  const dy = a[1] - b[1];
  return sqrt(dx * dx + dy * dy);
}

export function between(from: Point, to: Point, share: number): Point {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function lengthOf(stroke: Stroke): number {
  let length = 0;
  for (let i = 1; i < stroke.length; i++) length += distance(stroke[i - 1], stroke[i]);
  return length;
}

export function centreOf(points: readonly Point[]): Point {
  let x = 0;
  let y = 0;
  for (let i = 0; i < points.length; i++) {
    x += points[i][0];
    y += points[i][1];
  }
  return [x / points.length, y / points.length];
}

export function boundsOf(strokes: readonly Stroke[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const stroke of strokes) {
    for (let i = 0; i < stroke.length; i++) {
      const point = stroke[i];
      if (point[0] < bounds.left) bounds.left = point[0];
      if (point[0] > bounds.right) bounds.right = point[0];
      if (point[1] < bounds.top) bounds.top = point[1];
      if (point[1] > bounds.bottom) bounds.bottom = point[1];
    }
  }
  return bounds;
}

/** The diagonal of the box round a stroke. Unlike its width or height, it is never near 0. */
export function sizeOf(stroke: Stroke): number {
  const { left, top, right, bottom } = boundsOf([stroke]);
  return distance([left, top], [right, bottom]);
}

/** The same line as `count` evenly spaced points. */
export function resample(stroke: Stroke, count: number): Stroke {
  const step = lengthOf(stroke) / (count - 1);
  const points = [stroke[0]];
  let walked = 0;
  for (let i = 1; i < stroke.length; i++) {
    const length = distance(stroke[i - 1], stroke[i]);
    while (points.length < count - 1 && points.length * step < walked + length) {
      points.push(between(stroke[i - 1], stroke[i], (points.length * step - walked) / length));
    }
    walked += length;
  }
  while (points.length < count) points.push(stroke[stroke.length - 1]);
  return points;
}

function distanceToSegment(point: Point, from: Point, to: Point): number {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  const along = (point[0] - from[0]) * dx + (point[1] - from[1]) * dy;
  const squaredLength = dx * dx + dy * dy;
  if (along <= 0) return distance(point, from);
  if (along >= squaredLength) return distance(point, to);
  return Math.abs((point[0] - from[0]) * dy - (point[1] - from[1]) * dx) / sqrt(squaredLength);
}

/** Keeps only the points that bend the line by more than `tolerance` (Douglas–Peucker). */
export function simplify(stroke: Stroke, tolerance: number): Stroke {
  const first = stroke[0];
  const last = stroke[stroke.length - 1];
  let corner = 0;
  let furthest = tolerance;
  for (let i = 1; i < stroke.length - 1; i++) {
    const away = distanceToSegment(stroke[i], first, last);
    if (away > furthest) {
      corner = i;
      furthest = away;
    }
  }
  if (corner === 0) return [first, last];
  return [
    ...simplify(stroke.slice(0, corner + 1), tolerance),
    ...simplify(stroke.slice(corner), tolerance).slice(1),
  ];
}
