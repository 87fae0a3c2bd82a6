import type { Stroke } from './geometry';
import type { Guide, Sheet } from './judge/attempt';
import { judgeStroke } from './judge/judge';
import { traceOfTouch } from './judge/trace';
import type { Reason } from './judge/verdict';
import type { Model } from './model';

const TRIES_A_STROKE = 3;

/** One character, being written. */
export interface Writing extends Sheet {
  /** The accepted strokes, as they were drawn. */
  ink: Stroke[];
  /** Failed tries at the expected stroke. */
  failedTries: number;
  /** The strokes that had to be revealed, numbered from 0. Any makes the character wrong. */
  missedStrokes: number[];
  /** The last try, if it was refused. */
  refusal: { reason: Reason; stroke: Stroke } | null;
}

export function startWriting(model: Model, guide: Guide): Writing {
  return {
    model,
    guide,
    ink: [],
    traces: [],
    revealed: false,
    failedTries: 0,
    missedStrokes: [],
    refusal: null,
  };
}

export function isFinished({ model, ink }: Writing): boolean {
  return ink.length === model.strokes.length;
}

export function triesLeft({ revealed, failedTries }: Writing): number {
  return revealed ? 0 : TRIES_A_STROKE - failedTries;
}

/** Shows the expected stroke, which the learner still has to trace. */
export function revealStroke(writing: Writing): Writing {
  if (writing.revealed || isFinished(writing)) return writing;
  const missedStrokes = [...writing.missedStrokes, writing.ink.length];
  return { ...writing, revealed: true, missedStrokes, refusal: null };
}

export function drawStroke(writing: Writing, drawn: Stroke): Writing {
  if (drawn.length === 0 || isFinished(writing)) return writing;
  const verdict = judgeStroke(writing, drawn);
  if (verdict.accepted) {
    const ink = [...writing.ink, drawn];
    const traces = [...writing.traces, traceOfTouch(drawn)];
    return { ...writing, ink, traces, revealed: false, failedTries: 0, refusal: null };
  }
  // Whoever joins up さ has learnt it from print, and has not forgotten it.
  const failedTries = writing.failedTries + (verdict.reason === 'printedShape' ? 0 : 1);
  const next = failedTries < TRIES_A_STROKE ? writing : revealStroke(writing);
  return { ...next, failedTries, refusal: { reason: verdict.reason, stroke: drawn } };
}
