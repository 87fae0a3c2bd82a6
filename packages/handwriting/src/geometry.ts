/** A place on the canvas: x and y run from 0 to 1, and y points down. */
export type Point = readonly [x: number, y: number];

export type Stroke = readonly Point[];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function distance(a: Point, b: Point): number {
  const dx = a[0] - b[0];
  const dy = a[1] - b[1];
  return Math.sqrt(dx * dx + dy * dy);
}

export function lengthOf(stroke: Stroke): number {
  let length = 0;
  for (let i = 1; i < stroke.length; i++) length += distance(stroke[i - 1], stroke[i]);
  return length;
}

/** The same line as `count` evenly spaced points. */
export function resample(stroke: Stroke, count: number): Stroke {
  const step = lengthOf(stroke) / (count - 1);
  const points = [stroke[0]];
  let walked = 0;
  for (let i = 1; i < stroke.length; i++) {
    const from = stroke[i - 1];
    const to = stroke[i];
    const length = distance(from, to);
    while (points.length < count - 1 && points.length * step < walked + length) {
      const share = (points.length * step - walked) / length;
      points.push([from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share]);
    }
    walked += length;
  }
  while (points.length < count) points.push(stroke[stroke.length - 1]);
  return points;
}
