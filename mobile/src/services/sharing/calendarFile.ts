// Imported on demand, to keep the calendar library out of the launch script.
import type { CalendarEvent } from '@stargazing/core/sharing';
import { roundToMinute, toIso } from '@stargazing/core/time';
import ICAL from 'ical.js';

const moment = (name: string, time: number) => [
  name,
  {},
  'date-time',
  `${toIso(roundToMinute(time)).slice(0, 19)}Z`,
];
const text = (name: string, value: string) => [name, {}, 'text', value];

/** An iCalendar file. The library escapes the text, so a site's name cannot add a field. */
export function calendarFileOf(event: CalendarEvent, now: number): string {
  const { uid, start, end, title, description, place, position } = event;
  const fields = [
    text('uid', uid),
    moment('dtstamp', now),
    moment('dtstart', start),
    moment('dtend', end),
    text('summary', title),
    text('description', description),
    text('location', place),
    ...(position ? [['geo', {}, 'float', [position.lat, position.lon]]] : []),
  ];
  const header = [text('version', '2.0'), text('prodid', '-//Stargazing Forecast//EN')];
  return ICAL.stringify(['vcalendar', header, [['vevent', fields, []]]]);
}
