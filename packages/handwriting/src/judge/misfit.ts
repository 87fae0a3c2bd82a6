/** Ways to say how unlike two strokes are. */
import { distance } from '../geometry';
import type { Trace } from './trace';

const { abs, log, max, min, sqrt } = Math;

const WEIGHT = { start: 0.6, shape: 1.2, heading: 0.18, size: 0.07 };
/** Headings are taken over stretches of this many points, which a wobble does not turn. */
const STRETCH = 4;
/** Added to both sizes in a ratio, since a dot may well be twice as long as another. */
const SIZE_SLACK = 0.05;
/** Points may pair this many places apart, since loops and hooks vary in length. */
const ELASTIC_REACH = 5;

/** 0 when the two run the same way all along, 1 at right angles, and 2 when opposed. */
export function headingGap({ points: a }: Trace, { points: b }: Trace): number {
  let sum = 0;
  let stretches = 0;
  for (let to = STRETCH; to < a.length; to += STRETCH - 1) {
    const from = to - STRETCH;
    const along =
      (a[to][0] - a[from][0]) * (b[to][0] - b[from][0]) +
      (a[to][1] - a[from][1]) * (b[to][1] - b[from][1]);
    const lengths = distance(a[from], a[to]) * distance(b[from], b[to]);
    sum += lengths > 0 ? 1 - along / lengths : 1;
    stretches++;
  }
  return sum / stretches;
}

export function sizeRatio(a: Trace, b: Trace): number {
  return (a.size + SIZE_SLACK) / (b.size + SIZE_SLACK);
}

/** The mean distance that is left when one's centre is moved onto the other's. */
function shapeGap(a: Trace, b: Trace): number {
  const shiftX = b.centre[0] - a.centre[0];
  const shiftY = b.centre[1] - a.centre[1];
  let sum = 0;
  for (let i = 0; i < a.points.length; i++) {
    const dx = a.points[i][0] + shiftX - b.points[i][0];
    const dy = a.points[i][1] + shiftY - b.points[i][1];
    sum += sqrt(dx * dx + dy * dy);
  }
  return sum / a.points.length;
}

/** Place, shape, heading and size in one number. Place counts by its `certainty`, from 0 to 1. */
export function misfit(a: Trace, b: Trace, certainty: number): number {
  const placeGap = distance(a.centre, b.centre) + WEIGHT.start * distance(a.points[0], b.points[0]);
  return (
    certainty * placeGap +
    WEIGHT.shape * shapeGap(a, b) +
    WEIGHT.heading * headingGap(a, b) +
    WEIGHT.size * abs(log(sizeRatio(a, b)))
  );
}

/** The mean distance under the best pairing that keeps the points in order (dynamic time warping). */
export function elasticDistance({ points: a }: Trace, { points: b }: Trace): number {
  // totals[j + 1] is the least sum that pairs up to a[i] with up to b[j].
  const totals = new Array<number>(b.length + 1).fill(Infinity);
  totals[0] = 0;
  for (let i = 0; i < a.length; i++) {
    const first = max(0, i - ELASTIC_REACH);
    const last = min(b.length - 1, i + ELASTIC_REACH);
    let beforeBoth = totals[first];
    totals[first] = Infinity;
    for (let j = first; j <= last; j++) {
      const gap = distance(a[i], b[j]);
      // A step along both strokes counts twice, so that every pairing has as many terms.
      const total = min(beforeBoth + 2 * gap, totals[j] + gap, totals[j + 1] + gap);
      beforeBoth = totals[j + 1];
      totals[j + 1] = total;
    }
  }
  return totals[b.length] / (a.length + b.length);
}
