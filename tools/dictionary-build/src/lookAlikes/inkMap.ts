import { distance, type Stroke } from '@fudemichi/handwriting';

const CELLS = 12;
/** Level, falling, upright and rising. */
const SLOPES = 4;
const BLUR = 0.05;

/** A character seen with half-shut eyes: how much ink of each slope lies in each cell of a grid. */
export type InkMap = Float32Array;

/** How much of the ink at `position` spreads to each cell of a row or column. */
function blurred(position: number): number[] {
  return Array.from({ length: CELLS }, (_, cell) =>
    Math.exp(-((((cell + 0.5) / CELLS - position) / BLUR) ** 2) / 2),
  );
}

export function inkMapOf(strokes: readonly Stroke[]): InkMap {
  const map = new Float32Array(CELLS * CELLS * SLOPES);
  for (const stroke of strokes) {
    for (let i = 1; i < stroke.length; i++) {
      const [from, to] = [stroke[i - 1], stroke[i]];
      const length = distance(from, to);
      const slope = (Math.atan2(to[1] - from[1], to[0] - from[0]) / Math.PI + 1) * SLOPES;
      const columns = blurred((from[0] + to[0]) / 2);
      blurred((from[1] + to[1]) / 2).forEach((inRow, row) =>
        columns.forEach((inColumn, column) => {
          const cell = (row * CELLS + column) * SLOPES;
          const ink = length * inRow * inColumn;
          map[cell + (Math.floor(slope) % SLOPES)] += ink * (1 - (slope % 1));
          map[cell + (Math.ceil(slope) % SLOPES)] += ink * (slope % 1);
        }),
      );
    }
  }
  const total = map.reduce((sum, ink) => sum + ink);
  return map.map(ink => Math.sqrt(ink / total));
}

/** The cosine of two maps: 1 when they are the same. */
export function overlap(a: InkMap, b: InkMap): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}
