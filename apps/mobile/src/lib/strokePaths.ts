import { SVG_BOX, type Placement, type Stroke } from '@fudemichi/handwriting';

/** The side of the box that the dictionary's stroke paths are drawn in. */
export const BOX = SVG_BOX;
export const VIEW_BOX = `0 0 ${BOX} ${BOX}`;

/** Several strokes as one path. Each starts from the origin, as it would alone. */
export function joinPaths(paths: readonly string[]): string {
  return paths.map(path => path.replace(/^\s*m/, 'M')).join('');
}

/** The learner's ink as a smooth path in that box: curves from midpoint to midpoint. */
export function inkPath(stroke: Stroke): string {
  'worklet';
  const at = (x: number, y: number): string => `${(x * BOX).toFixed(2)} ${(y * BOX).toFixed(2)}`;
  return stroke
    .map(([x, y], index) => {
      const next = stroke[index + 1];
      if (index === 0) return `M${at(x, y)}`;
      return next ? `Q${at(x, y)} ${at((x + next[0]) / 2, (y + next[1]) / 2)}` : `L${at(x, y)}`;
    })
    .join('');
}

export function placementTransform({ scaleX, scaleY, shiftX, shiftY }: Placement): string {
  const matrix = [scaleX, 0, 0, scaleY, shiftX * BOX, shiftY * BOX];
  return `matrix(${matrix.map(value => value.toFixed(3)).join(' ')})`;
}
