import { HOUR_MS, MINUTE_MS } from '@fudemichi/study';

/** Every zone's offset is a whole number of these. Nepal's is 5 hours and 45 minutes. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/**
 * The next moment at which clocks in the zone show `time` ("HH:mm"). A time that daylight saving
 * skips waits for the next day, and one that it repeats counts once.
 */
export function nextOccurrence(time: string, now: number, timeZone: string): number {
  const clockFace = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  // On Android, Hermes may call the hour after midnight 24, whatever cycle is asked for.
  const showsTime = (moment: number): boolean =>
    clockFace.format(moment).replace(/^24/, '00') === time;

  const pastTheHour = Number(time.slice(-2)) * MINUTE_MS;
  const first = Math.floor(now / HOUR_MS) * HOUR_MS - HOUR_MS + pastTheHour;
  for (let moment = first; moment < now + 48 * HOUR_MS; moment += QUARTER_HOUR_MS) {
    if (moment > now && showsTime(moment) && !showsTime(moment - HOUR_MS)) return moment;
  }
  throw new Error(`"${time}" is not a time of day`);
}
