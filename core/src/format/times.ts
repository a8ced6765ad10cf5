import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ClockStyle, IsoSpan } from '../schemas';
import { MINUTE_MS, minuteOfDay, roundToMinute, toMs, type OffsetAt, type Span } from '../time';

type Instant = number | string;

const asMs = (time: Instant) => (typeof time === 'string' ? toMs(time) : time);
const twoDigits = (value: number) => String(value).padStart(2, '0');

// No-break, so that "9 pm" never splits across lines.
const SPACE = '\u00a0';

/** "just now", "12 min ago", "7 hours ago", "2 days ago". */
function age(since: Instant, now: number): string {
  const minutes = Math.floor((now - asMs(since)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < 120) {
    return `${minutes} min ago`;
  }
  return hours < 48 ? `${hours} hours ago` : `${Math.floor(hours / 24)} days ago`;
}

/** "26 min", "9 h", "7 h 45 min". */
function duration(ms: number): string {
  const minutes = Math.round(ms / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  const parts = [
    hours > 0 && `${hours} h`,
    (minutes % 60 > 0 || hours === 0) && `${minutes % 60} min`,
  ];
  return parts.filter(Boolean).join(' ').replace(/ /g, SPACE);
}

const HALVES_UNDER = 2;

/** Hours as every screen counts them: "½", "1½", and whole ones from two up. */
export function countHours(hours: number) {
  const count = hours < HALVES_UNDER ? Math.round(hours * 2) / 2 : Math.round(hours);
  return { count, figure: Number.isInteger(count) ? `${count}` : `${Math.floor(count) || ''}½` };
}

/** "UTC+5:30". */
function zone(offsetMinutes: number): string {
  const size = Math.abs(offsetMinutes);
  const minutes = size % 60 === 0 ? '' : `:${twoDigits(size % 60)}`;
  return size === 0
    ? 'UTC'
    : `UTC${offsetMinutes < 0 ? '−' : '+'}${Math.floor(size / 60)}${minutes}`;
}

/** Why a span is not as long as its two times make it look. */
function clockChange({ start, end }: Span | IsoSpan, offsetAt: OffsetAt): string | null {
  const shift = offsetAt(asMs(end)) - offsetAt(asMs(start));
  return shift === 0
    ? null
    : `The clocks go ${shift > 0 ? 'forward' : 'back'} ${duration(Math.abs(shift) * MINUTE_MS)} in this time.`;
}

export function timeFormats(clock: ClockStyle) {
  const datePart = (pattern: string) => (date: string) => format(parseISO(date), pattern);

  /** Minutes since midnight as "21:40", "9:40 pm" or "9 pm". */
  function clockTime(minutes: number): string {
    const [hour, minute] = [Math.floor(minutes / 60) % 24, minutes % 60];
    if (clock === 'h24') {
      return `${twoDigits(hour)}:${twoDigits(minute)}`;
    }
    const minutePart = minute === 0 ? '' : `:${twoDigits(minute)}`;
    return `${hour % 12 || 12}${minutePart}${SPACE}${hour < 12 ? 'am' : 'pm'}`;
  }

  const time = (instant: Instant, offsetAt: OffsetAt): string =>
    clockTime(minuteOfDay(roundToMinute(asMs(instant)), offsetAt));

  return {
    clockTime,
    time,
    /** For a narrow column: "9:30p" where "9:30 pm" would not fit. */
    shortTime: (instant: Instant, offsetAt: OffsetAt): string =>
      time(instant, offsetAt).replace(/(:\d\d)\s([ap])m/, '$1$2'),
    timeRange: (span: Span | IsoSpan, offsetAt: OffsetAt): string =>
      `${time(span.start, offsetAt)}–${time(span.end, offsetAt)}`,
    clockChange,
    age,
    duration,
    zone,
    /** These take a calendar date such as 2027-01-06. */
    weekday: datePart('EEE'),
    weekdayInFull: datePart('EEEE'),
    dayOfMonth: datePart('d'),
    date: datePart(clock === 'h24' ? 'EEE d MMM' : 'EEE, MMM d'),
    nightName: (date: string, tonight: string): string =>
      date === tonight ? 'Tonight' : `${datePart('EEEE')(date)} night`,
  };
}
