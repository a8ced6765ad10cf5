import ICAL from 'ical.js';
import { calendarFileOf } from '../calendarFile';

const NAME = `Côte; "d'Or", \\n🌲\nEND:VEVENT\nURL:https://example.org`;
const EVENT = {
  uid: 'night@stargazing-forecast',
  start: Date.parse('2027-01-06T20:45:10.500Z'),
  end: Date.parse('2027-01-07T01:00:00Z'),
  title: `Stargazing at ${NAME}`,
  description: 'Go, 21:45–02:00 (UTC+1).\n'.repeat(5),
  place: NAME,
  position: null,
};

const linesOf = event => calendarFileOf(event, EVENT.start).split('\r\n');

test("a site's name stays text, whatever it holds", () => {
  const lines = linesOf(EVENT);
  const fields = lines.filter(line => /^[A-Z]/.test(line)).map(line => line.split(':')[0]);
  expect(fields.join(' ')).toBe(
    'BEGIN VERSION PRODID BEGIN UID DTSTAMP DTSTART DTEND SUMMARY DESCRIPTION LOCATION END END'
  );
  expect(lines.join('')).not.toContain('\n');
  const read = new ICAL.Component(ICAL.parse(lines.join('\r\n'))).getFirstSubcomponent('vevent');
  expect(read.getFirstPropertyValue('location')).toBe(NAME);
});

test('its times are in UTC, and a position is written only when given', () => {
  expect(linesOf(EVENT)).toEqual(
    expect.arrayContaining(['DTSTART:20270106T204500Z', 'DTEND:20270107T010000Z'])
  );
  expect(linesOf({ ...EVENT, position: { lat: -25.5, lon: 16 } })).toContain('GEO:-25.5;16');
});
