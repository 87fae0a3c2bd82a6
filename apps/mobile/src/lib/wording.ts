import { DAY_MS, HOUR_MS, MINUTE_MS, type Allowance } from '@fudemichi/study';

/** "1,393". Hermes takes milliseconds over each `toLocaleString`. */
export function inFigures(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${inFigures(count)} ${count === 1 ? one : many}`;
}

export function percent(share: number): string {
  return `${Math.round(100 * share)}%`;
}

const SPANS = [
  { millis: 365 * DAY_MS, one: 'a year', many: 'years' },
  { millis: 30 * DAY_MS, one: 'a month', many: 'months' },
  { millis: DAY_MS, one: 'a day', many: 'days' },
  { millis: HOUR_MS, one: 'an hour', many: 'hours' },
  { millis: MINUTE_MS, one: 'a minute', many: 'minutes' },
];

/** So that it is "a day", never "24 hours". */
const NEARLY = 0.95;

/** "8 hours", "a day", "3 months". */
export function roughly(millis: number): string {
  const span = SPANS.find(candidate => millis >= NEARLY * candidate.millis);
  if (!span) return 'a moment';
  const count = Math.round(millis / span.millis);
  return count === 1 ? span.one : `${count} ${span.many}`;
}

export function ago(moment: string, now: number): string {
  const elapsed = now - Date.parse(moment);
  return elapsed < MINUTE_MS ? 'just now' : `${roughly(elapsed)} ago`;
}

export function allowanceInWords({ started, freeLeft }: Allowance): string {
  const today = `${counted(started, 'session')} today`;
  return freeLeft === null ? today : `${today} · ${freeLeft} free left`;
}
