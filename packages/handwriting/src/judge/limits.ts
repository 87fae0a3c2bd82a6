/** What every accepted stroke keeps to. Distances are shares of the canvas's side. */
import { distance } from '../geometry';
import type { Attempt } from './attempt';
import { elasticDistance, headingGap, sizeRatio } from './misfit';
import { LAST, type Trace } from './trace';
import type { Reason } from './verdict';

const MEAN_DISTANCE = 0.12;
const START_DISTANCE = 0.2;
const END_DISTANCE = 0.3;
/** From where the earlier ink puts the stroke, with more allowed while that is in doubt. */
const CENTRE_DISTANCE = { certain: 0.22, inDoubt: 0.07 };
const WIGGLE = 1.45;
/** About 70°. */
const HEADING_GAP = 0.65;
const SIZE_RATIO = { least: 0.35, most: 2.6 };
/** A shallower bend is a flourish that many hands leave out. Of a deeper one a share must show. */
const BEND = { deep: 0.12, leastShare: 0.2 };

function wiggleOf({ length, size }: Trace): number {
  return length / size;
}

/** How far the stroke swings out from the straight line through its ends. */
function bendOf({ points, size }: Trace): number {
  const [start, end] = [points[0], points[LAST]];
  const span = distance(start, end);
  if (span === 0) return size;
  const areas = points.map(point =>
    Math.abs(
      (point[0] - start[0]) * (end[1] - start[1]) - (point[1] - start[1]) * (end[0] - start[0]),
    ),
  );
  return Math.max(...areas) / span;
}

function isOneLine({ drawn, expected }: Attempt): boolean {
  return wiggleOf(drawn) <= WIGGLE * wiggleOf(expected);
}

function headsTheRightWay({ drawn, expected }: Attempt): boolean {
  return headingGap(drawn, expected) <= HEADING_GAP;
}

function bendsEnough({ drawn, expected }: Attempt): boolean {
  const bend = bendOf(expected);
  return bend < BEND.deep || bendOf(drawn) >= BEND.leastShare * bend;
}

function isLongEnough({ drawn, expected }: Attempt): boolean {
  return sizeRatio(drawn, expected) >= SIZE_RATIO.least;
}

function isShortEnough({ drawn, expected }: Attempt): boolean {
  return sizeRatio(drawn, expected) <= SIZE_RATIO.most;
}

function liesWithTheRest({ drawn, expected, certainty }: Attempt): boolean {
  const limit = CENTRE_DISTANCE.certain + CENTRE_DISTANCE.inDoubt * (1 - certainty);
  return distance(drawn.centre, expected.centre) <= limit;
}

function followsTheModel({ whole, settled }: Attempt): boolean {
  return (
    distance(whole.points[0], settled.points[0]) <= START_DISTANCE &&
    distance(whole.points[LAST], settled.points[LAST]) <= END_DISTANCE &&
    elasticDistance(whole, settled) < MEAN_DISTANCE
  );
}

export function brokenLimit(attempt: Attempt): Reason | null {
  if (!isOneLine(attempt)) return 'scribble';
  if (!headsTheRightWay(attempt) || !bendsEnough(attempt)) return 'wrongShape';
  if (!isLongEnough(attempt)) return 'tooShort';
  if (!isShortEnough(attempt)) return 'tooLong';
  if (!liesWithTheRest(attempt) || !followsTheModel(attempt)) return 'outOfPlace';
  return null;
}
