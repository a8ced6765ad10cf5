import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { looksLikeCoordinates, parseCoordinates } from '..';
import { formatCoordinates, wrapLongitude } from '../../geo';

const near = (lat, lon, digits = 6) => ({
  coordinates: { lat: expect.closeTo(lat, digits), lon: expect.closeTo(lon, digits) },
});

describe('typed coordinates', () => {
  it.each([
    '48.85, 2.35',
    '48.85,2.35',
    '  48.85   2.35 ',
    '48,85 2,35',
    '48,85, 2,35',
    '48,85; 2,35',
    '48,85,2,35',
    '48.85N 2.35E',
    '48.85n2.35e',
    'N48.85 E2.35',
    '2.35E 48.85N',
    '48.85° N, 2.35° E',
    '48.85 north 2.35 east',
    `48°51'N 2°21'E`,
    '48° 51′ 0″ N, 2° 21′ 00.0″ E',
    `48º51’ 2º21’0''`,
    '48 51 N 2 21 E',
    '48:51:00 2:21:00',
    '(+48.85, +2.35)',
    'lat: 48.85, lon: 2.35',
    'lng=2.35 lat=48.85',
    '４８．８５，２．３５',
    'lat=48.85&lon=2.35',
    '48.85N - 2.35E',
    '485100N 0022100E',
    '4851N00221E',
    '4851.000N, 00221.000E',
    'geo:48.85,2.35?z=10',
    'geo:48.85,2.35,120;u=35',
    'geo:0,0?q=48.85,2.35(Hill)',
    'geo:47,2?q=48.85%2C2.35',
    'https://www.google.com/maps/place/Hill/@48.7,2.2,12z/data=!3m1!4b1!8m2!3d48.85!4d2.35!16s',
    'google.com/maps/place/Hill/@48.7,2.2,9z/data=!2sOld!8m2!3d40.1!4d3.1!3m5!8m2!3d48.85!4d2.35',
    'https://www.google.com/maps/search/48.85,+2.35?entry=tts',
    'https://www.google.com/maps/dir/?api=1&origin=40.1,3.1&destination=48.85%2C2.35',
    'Meet here https://maps.google.com/?ll=48.7,2.2&q=48.85,2.35',
    'https://maps.apple.com/?ll=48.85,2.35&q=Hill',
    'https://maps.apple.com/place?coordinate=48.85,2.35&name=Hill',
    'https://www.openstreetmap.org/#map=15/48.85/2.35',
    'https://www.openstreetmap.org/?mlat=48.85&mlon=2.35#map=9/48.7/2.2',
    'https://yandex.com/maps/?ll=2.2%2C48.7&pt=2.35,48.85',
    'https://yandex.ru/maps/?ll=2.35%2C48.85&z=12',
    'https://www.bing.com/maps?cp=48.85~2.35',
    'https://maps.example/place/Paris/@48.85,2.35,12z',
  ])('reads %s as Paris', typed => {
    expect(looksLikeCoordinates(typed)).toBe(true);
    expect(parseCoordinates(typed)).toEqual(near(48.85, 2.35));
  });

  it.each(['-33.5, -70.25', '−33.5, −70.25', '–33,5 –70,25', '- 33.5 - 70.25', `33°30'S 70°15'W`])(
    'reads %s as south and west',
    typed => expect(parseCoordinates(typed)).toEqual(near(-33.5, -70.25))
  );

  it.each(['48.85 -2.35', '48.85, - 2.35', '48,85 -2,35'])('reads %s as west', typed =>
    expect(parseCoordinates(typed)).toEqual(near(48.85, -2.35))
  );

  it('reads degrees, minutes and seconds that run together', () => {
    expect(parseCoordinates('012455N 1040120E')).toEqual(near(1.41528, 104.02222, 4));
  });

  it.each(['8FVC9G8F+6W', '8fvc9g8f+6w Zürich', 'https://plus.codes/8FVC9G8F%2B6W'])(
    'reads the plus code %s',
    typed => expect(parseCoordinates(typed)).toEqual(near(47.36556, 8.52481, 4))
  );

  it('keeps the sign of an angle under one degree', () => {
    expect(parseCoordinates(`51°30' -0°6'`)).toEqual(near(51.5, -0.1));
  });

  it.each([
    ['91, 2', 'Latitude must be a number from -90 to 90'],
    ['48, 181', 'Longitude must be a number from -180 to 180'],
    ['48.85', 'Give a latitude and a longitude'],
    ['48.85,', 'Give a latitude and a longitude'],
    ['', 'Give a latitude and a longitude'],
    ['48.85, 2.35, 7', 'Give just a latitude and a longitude'],
    ['48.85 2.35 7.1 8.2', 'Give just a latitude and a longitude'],
    [`48°61'N 2°21'E`, 'Minutes and seconds must be from 0 to 59'],
    [`48'51°N 2°21'E`, 'Give degrees, then minutes, then seconds'],
    ['48.85N 2.35S', 'one angle as N or S'],
    ['-48.85N 2.35E', 'A minus sign contradicts N'],
    ['48.85N 2.35O', 'east in some languages and west in others'],
    [`8° 24' O`, 'east in some languages and west in others'],
    ['48 51 N', 'Give a latitude and a longitude'],
    ['48.85 - 2.35', 'That dash may be a minus sign'],
    ['48,85 – 2,35', 'That dash may be a minus sign'],
    ['-33.5-70.25', 'That dash may be a minus sign'],
    ['9G8F+6W Zürich', 'A short plus code'],
    ['geo:0,0?q=Hill+Road+3', 'This link holds no position'],
    ['https://maps.app.goo.gl/Xy12Ab', 'This link holds no position'],
    ['https://www.openstreetmap.org/node/240109189', 'This link holds no position'],
    ['https://www.google.com/maps/dir/Paris/Lyon/@47.3,3.5,7z', 'This link is a route'],
    ['https://www.openstreetmap.org/node/123#map=6/50.1/10.2', 'This link holds no position'],
    ['google.com/maps/place/47%C2%B040N+12%C2%B001E/@47.1,12.9,9z', 'This link holds no position'],
    ['8FVC0000+', 'not the plus code of one spot'],
    ['geo:91,2', 'Latitude must be a number from -90 to 90'],
    ['48.8.5, 2.35', "Can't read “48.8.5”"],
  ])('refuses %s and names the cause', (typed, cause) => {
    expect(parseCoordinates(typed)).toEqual({ problem: expect.stringContaining(cause) });
  });

  it.each([
    'Paris',
    'n',
    'Lat Krabang',
    '100 Mile House',
    '25 de Mayo',
    'St.Gallen',
    'Biel/Bienne',
  ])('takes %s for a name', typed => expect(looksLikeCoordinates(typed)).toBe(false));

  it('reads back whatever it formats', () => {
    const degrees = limit => fc.double({ min: -limit, max: limit, noNaN: true });
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lon) => {
        expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual(near(lat, lon, 3));
      }),
      { seed: 1 }
    );
  });

  it('answers any text with a place on Earth or a message', () => {
    const unit = fc.constantFrom(...`0123456789.,-+ °'"NSEWx;`);
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 16 }), typed => {
        const { coordinates, problem } = parseCoordinates(typed);
        return (
          problem?.length > 0 ||
          (Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lon) <= 180)
        );
      }),
      { seed: 1, numRuns: 2000 }
    );
  });
});

it.each([
  [190, -170],
  [-190, 170],
  [540, -180],
  [12, 12],
])('wraps longitude %d to %d', (lon, wrapped) => expect(wrapLongitude(lon)).toBe(wrapped));
