export { distance, resample, type Point, type Stroke } from './geometry';
export { judgeStroke } from './judge';
export { modelOf, type Model } from './model';
export type { Placement } from './placement';
export { HINTS, type Reason, type Verdict } from './verdict';
export * from './writing';
