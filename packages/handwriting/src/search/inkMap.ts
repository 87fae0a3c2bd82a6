import { distance, type Stroke } from '../geometry';

/** Level, falling, upright and rising. */
const SLOPES = 4;
/** How far ink spreads, in cells. */
const BLUR = 0.6;

/** How much of the ink at `position` spreads to each cell of a row or column. */
function blurred(position: number, cells: number): number[] {
  const shares = [];
  for (let cell = 0; cell < cells; cell++) {
    shares.push(Math.exp(-(((cell + 0.5 - position * cells) / BLUR) ** 2) / 2));
  }
  return shares;
}

/**
 * A character seen with half-shut eyes: how much ink of each slope lies in each cell of a square
 * grid. The order and direction of the strokes make no difference to it. Its length is 1.
 */
export function inkMapOf(strokes: readonly Stroke[], cells: number): Float32Array {
  const map = new Float32Array(cells * cells * SLOPES);
  for (const stroke of strokes) {
    for (let i = 1; i < stroke.length; i++) {
      const [from, to] = [stroke[i - 1], stroke[i]];
      const length = distance(from, to);
      const slope = (Math.atan2(to[1] - from[1], to[0] - from[0]) / Math.PI + 1) * SLOPES;
      const [below, above] = [Math.floor(slope) % SLOPES, Math.ceil(slope) % SLOPES];
      const columns = blurred((from[0] + to[0]) / 2, cells);
      blurred((from[1] + to[1]) / 2, cells).forEach((inRow, row) =>
        columns.forEach((inColumn, column) => {
          const cell = (row * cells + column) * SLOPES;
          const ink = length * inRow * inColumn;
          map[cell + below] += ink * (1 - (slope % 1));
          map[cell + above] += ink * (slope % 1);
        }),
      );
    }
  }
  const total = map.reduce((sum, ink) => sum + ink);
  return total === 0 ? map : map.map(ink => Math.sqrt(ink / total));
}
