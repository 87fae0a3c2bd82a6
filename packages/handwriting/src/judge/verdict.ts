/** Each reason for refusing a stroke, with the words that the learner sees. */
export const HINTS = {
  tap: 'Draw a short line, not a tap',
  scribble: 'One smooth line',
  backwards: 'Other way round',
  comesLater: 'That stroke comes later',
  alreadyWritten: 'That stroke is already there',
  joined: 'Lift the pen between strokes',
  printedShape: 'Joined in print, but lift the pen by hand',
  tooShort: 'That stroke goes further',
  tooLong: 'That stroke is shorter',
  wrongShape: 'Not quite that shape',
  outOfPlace: 'Not quite that place',
} as const;

export type Reason = keyof typeof HINTS;

export type Verdict = { accepted: true } | { accepted: false; reason: Reason };
