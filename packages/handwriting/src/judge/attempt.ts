import { distance, type Point, type Stroke } from '../geometry';
import type { Model } from '../model';
import { isJoinedInPrint, isRing, ringLike } from './kanaVariants';
import { headingGap } from './misfit';
import { AS_THE_GUIDE, fitToInk, place, type Fitting, type Placement } from './placement';
import { measure, traceOfTouch, withoutSkid, type Trace } from './trace';

/** People write smaller than the guide when there is none. */
const UNGUIDED_SCALE = 0.82;
/** A part of a character drifts as one, so the latest strokes say most about the next. */
const MEMORY = 0.55;
/** How far the first stroke's place is in doubt. Each accepted stroke lessens that. */
const DOUBT = 0.65;
/** The start was a skid if the rest, without it, heads the right way by this much more. */
const SKID_GAIN = 0.02;
/** A stroke is not mistaken for one whose centre is further off. */
const NEARBY = 0.25;

export type Guide = 'outline' | 'firstStroke' | 'none';

/** What is on the canvas when a stroke is drawn. */
export interface Sheet {
  model: Model;
  guide: Guide;
  /** The accepted strokes, as the judge sees them. */
  traces: readonly Trace[];
  /** Whether the expected stroke is being shown. */
  revealed: boolean;
}

/** A drawn stroke and all that it is compared with, each where it lies on the canvas. */
export interface Attempt {
  /** The stroke from where the finger landed. */
  whole: Trace;
  /** The same, less any skid. */
  drawn: Trace;
  /** Where the earlier ink puts the expected stroke. */
  expected: Trace;
  /** Where it lies once the drawn stroke has had its say in the fit. */
  settled: Trace;
  /** The accepted strokes nearby. */
  written: Trace[];
  /** The next stroke, and then any later ones nearby. */
  later: Trace[];
  /** How sure the model's place is, from 0 to 1. */
  certainty: number;
  joinedInPrint: boolean;
}

function isUnderGuide({ guide, traces }: Sheet): boolean {
  return guide === 'outline' || (guide === 'firstStroke' && traces.length === 0);
}

function fittingFor({ model, guide, traces }: Sheet): Fitting {
  return {
    usualScale: guide === 'none' ? UNGUIDED_SCALE : 1,
    memory: traces.length < model.strokes.length ? MEMORY : 1,
  };
}

/** Where the model lies: under its guide, or else wherever the learner is writing. */
export function placementOf(sheet: Sheet): Placement {
  if (isUnderGuide(sheet)) return AS_THE_GUIDE;
  return fitToInk(sheet.model, sheet.traces, fittingFor(sheet));
}

export function attemptOf(sheet: Sheet, touch: Stroke): Attempt {
  const { model, traces } = sheet;
  const index = traces.length;
  const isShown = sheet.revealed || isUnderGuide(sheet);
  const placement = placementOf(sheet);

  const whole = traceOfTouch(touch);
  const stroke = isRing(model, index)
    ? ringLike(whole, model.strokes[index])
    : model.strokes[index];
  const expected = measure(place(stroke, placement));
  const trimmed = withoutSkid(whole);
  const skidded = headingGap(trimmed, expected) + SKID_GAIN < headingGap(whole, expected);
  const drawn = skidded ? trimmed : whole;
  const refitted = isShown ? placement : fitToInk(model, [...traces, drawn], fittingFor(sheet));

  const isNearby = (centre: Point): boolean => distance(centre, drawn.centre) < NEARBY;
  const centres = place(model.centres, placement);
  const later = model.strokes.filter(
    (_, i) => i === index + 1 || (i > index && isNearby(centres[i])),
  );

  return {
    whole,
    drawn,
    expected,
    settled: measure(place(stroke, refitted)),
    written: traces.filter(trace => isNearby(trace.centre)),
    later: later.map(each => measure(place(each, placement))),
    certainty: isShown ? 1 : 1 - DOUBT / (index + 1),
    joinedInPrint: isJoinedInPrint(model, index),
  };
}
