export const FREE_SESSIONS_A_DAY = 5;

/** A flight west or a late watch result can bring an earlier date back, so a few are kept. */
const DATES_KEPT = 7;

/** The ids of the sessions started on each local date, such as "2027-01-08". */
export type SessionsByDate = Record<string, string[]>;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Making a format takes milliseconds on a phone, so each zone's is kept. */
function dateFormatIn(timeZone: string): Intl.DateTimeFormat {
  const format =
    dateFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormats.set(timeZone, format);
  return format;
}

export function localDate(moment: number, timeZone: string): string {
  const [month, day, year] = dateFormatIn(timeZone).format(moment).split('/');
  return `${year}-${month}-${day}`;
}

/** Counts a session once, however often its start is reported. */
export function countSession(counted: SessionsByDate, date: string, id: string): SessionsByDate {
  if (Object.values(counted).some(ids => ids.includes(id))) return counted;
  const { [date]: sameDay = [], ...otherDays } = counted;
  const latestUsed = Object.entries(otherDays).slice(1 - DATES_KEPT);
  return { ...Object.fromEntries(latestUsed), [date]: [...sameDay, id] };
}

export interface Allowance {
  started: number;
  /** Null when there is no limit. */
  freeLeft: number | null;
}

export function allowanceOn(counted: SessionsByDate, date: string, unlimited: boolean): Allowance {
  const started = counted[date]?.length ?? 0;
  return { started, freeLeft: unlimited ? null : Math.max(0, FREE_SESSIONS_A_DAY - started) };
}
