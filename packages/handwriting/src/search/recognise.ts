import type { Stroke } from '../geometry';
import { sketchOf, type Sketch } from './sketch';

const MOST_CANDIDATES = 12;

function difference(a: string, b: string): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += Math.abs(a.charCodeAt(i) - b.charCodeAt(i));
  return sum;
}

/** The characters that the ink could be, likeliest first. */
export function recognise(index: readonly Sketch[], ink: readonly Stroke[]): string[] {
  const { points } = sketchOf({ literal: '', strokes: ink });
  return index
    .filter(sketch => sketch.points.length === points.length)
    .map(sketch => ({ literal: sketch.literal, cost: difference(points, sketch.points) }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MOST_CANDIDATES)
    .map(({ literal }) => literal);
}
