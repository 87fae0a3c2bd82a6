/** Ways in which a hand departs from a stroke, for tests and benchmarks. */
import {
  between,
  boundsOf,
  clamp,
  distance,
  lengthOf,
  type Point,
  type Stroke,
} from '../src/geometry';

export type Random = (least: number, most: number) => number;

/** The same numbers for the same text, so that a part of a set gets the same attempts. */
export function seeded(text: string): Random {
  /* eslint-disable no-bitwise */
  let state = 2166136261;
  for (let i = 0; i < text.length; i++) state = Math.imul(state ^ text.charCodeAt(i), 16777619);
  return (least, most) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return least + ((most - least) * state) / 2 ** 32;
  };
  /* eslint-enable no-bitwise */
}

/** As a touch screen reports it: close points, none off the canvas. */
export function asTouch(stroke: Stroke, gap = 0.02): Stroke {
  const points = [stroke[0]];
  for (let i = 1; i < stroke.length; i++) {
    const steps = Math.ceil(distance(stroke[i - 1], stroke[i]) / gap);
    for (let step = 1; step <= steps; step++) {
      points.push(between(stroke[i - 1], stroke[i], step / steps));
    }
  }
  return points.map(([x, y]) => [clamp(x, 0, 1), clamp(y, 0, 1)]);
}

export function firstPart(stroke: Stroke, share: number): Stroke {
  let left = lengthOf(stroke) * share;
  for (let i = 1; i < stroke.length; i++) {
    const step = distance(stroke[i - 1], stroke[i]);
    if (step > left) return [...stroke.slice(0, i), between(stroke[i - 1], stroke[i], left / step)];
    left -= step;
  }
  return stroke;
}

export function middleOf(stroke: Stroke): Point {
  const half = firstPart(stroke, 0.5);
  return half[half.length - 1];
}

export function reversed(stroke: Stroke): Stroke {
  return [...stroke].reverse();
}

export function shifted(stroke: Stroke, dx: number, dy: number): Stroke {
  return stroke.map(([x, y]) => [x + dx, y + dy]);
}

export function scaled(stroke: Stroke, scale: number, about: Point = [0.5, 0.5]): Stroke {
  return stroke.map(point => between(about, point, scale));
}

/** Clockwise about its middle. */
export function turned(stroke: Stroke, degrees: number): Stroke {
  const [cx, cy] = middleOf(stroke);
  const [cos, sin] = [Math.cos, Math.sin].map(of => of((degrees * Math.PI) / 180));
  return stroke.map(([x, y]) => [
    cx + (x - cx) * cos - (y - cy) * sin,
    cy + (x - cx) * sin + (y - cy) * cos,
  ]);
}

/** Scaled by 0.7 to 1, then moved up to 0.08 along each axis, staying on the canvas. */
export function smallAndOffCentre(strokes: readonly Stroke[], random: Random): Stroke[] {
  const scale = random(0.7, 1);
  const small = strokes.map(stroke => scaled(stroke, scale));
  const { left, top, right, bottom } = boundsOf(small);
  const dx = clamp(random(-0.08, 0.08), -left, 1 - right);
  const dy = clamp(random(-0.08, 0.08), -top, 1 - bottom);
  return small.map(stroke => shifted(stroke, dx, dy));
}

/** A slow finger that skids 0.02 to 0.05 as it lands, then sways and trembles all the way. */
export function byShakyFinger(stroke: Stroke, random: Random): Stroke {
  const [heading, phase] = [random(0, 2 * Math.PI), random(0, 2 * Math.PI)];
  const skid = Math.min(random(0.02, 0.05), lengthOf(stroke) * 0.4);
  const landing = shifted([stroke[0]], skid * Math.cos(heading), skid * Math.sin(heading));
  return asTouch([...landing, ...stroke], 0.006).map(([x, y], i) => [
    x + 0.004 * Math.sin(i / 2 + phase) + random(-0.005, 0.005),
    y + 0.004 * Math.cos(i / 3 + phase) + random(-0.005, 0.005),
  ]);
}
