import { modelOf, SVG_BOX } from '@fudemichi/handwriting';
import svgpath from 'svgpath';

/** About the share of the box that a whole kanji takes. */
const FILLED = 0.78;
/** A lone dot would otherwise become a long slash. */
const LARGEST_SCALE = 2.2;

/** Centres strokes that were part of a kanji, and enlarges them without changing their shape. */
export function fitToBox(strokes: readonly string[]): string[] {
  const points = modelOf('', strokes).strokes.flat();
  const [across, down] = [0, 1].map(axis => {
    const values = points.map(point => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, size: high - low };
  });
  const scale = Math.min(LARGEST_SCALE, FILLED / Math.max(across.size, down.size));

  return strokes.map(stroke =>
    svgpath(stroke)
      .translate(-across.middle * SVG_BOX, -down.middle * SVG_BOX)
      .scale(scale)
      .translate(SVG_BOX / 2, SVG_BOX / 2)
      .round(2)
      .toString(),
  );
}
