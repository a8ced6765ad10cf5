import { OpenLocationCode } from 'open-location-code';
import type { Coordinates } from '../schemas';

export type CoordinatesReading = { coordinates: Coordinates } | { problem: string };

const LINK = /(?:https?:\/\/|\bgeo:|\bwww\.|\b(?:[a-z-]+\.)+[a-z]{2,}\/)\S*/;
const PLUS_CODE =
  /(?:^|[\s/=])([2-9cfghjmpqrvwx][02-9cfghjmpqrvwx]{3,7}\+[2-9cfghjmpqrvwx]{0,7})(?=$|[\s,/&])/;
// Its published types put the methods on the class, but they are on its instances.
const plusCodes = new OpenLocationCode() as typeof OpenLocationCode;

const DEGREES = '(-?\\d+(?:\\.\\d+)?)';
const PAIR = `${DEGREES},[+ ]*${DEGREES}(?![\\d.])`;
const latThenLon = (pattern: string) => ({ pattern: new RegExp(pattern), lonLeads: false });
const lonThenLat = (pattern: string) => ({ pattern: new RegExp(pattern), lonLeads: true });

/** Where links mark a place. */
const PINS = [
  lonThenLat(`yandex\\..*[?&](?:pt|whatshere\\[point\\])=${PAIR}`),
  // The last, since Google keeps the place that was open before this one ahead of it.
  latThenLon(`^.*!3d${DEGREES}!4d${DEGREES}`),
  latThenLon(`[?&]mlat=${DEGREES}&mlon=${DEGREES}`),
  latThenLon(`[?&](?:q|query|coordinate|daddr|destination|marker)=(?:loc:)?${PAIR}`),
  latThenLon(`/(?:place|search)/${PAIR}`),
];

/** Where links give the middle of the map, which is the place only if they mark none. */
const VIEWS = [
  lonThenLat(`yandex\\..*[?&]ll=${PAIR}`),
  latThenLon(`\\blat(?:itude)?=${DEGREES}&(?:.*&)?(?:lon|lng|long|longitude)=${DEGREES}`),
  lonThenLat(`\\b(?:lon|lng|long|longitude)=${DEGREES}&(?:.*&)?lat(?:itude)?=${DEGREES}`),
  // Android writes geo:0,0 when the place follows as a search.
  latThenLon(`geo:(?!0(?:\\.0*)?,0(?:\\.0*)?(?![\\d.]))${PAIR}`),
  latThenLon(`(?:@|[?&](?:ll|center)=)${PAIR}`),
  latThenLon(`[#&]map=[\\d.]+/${DEGREES}/${DEGREES}`),
  latThenLon(`[?&]cp=${DEGREES}~${DEGREES}`),
];

const ROUTE = /\/dir\/|\/directions\b/;
/** A place that the link names but gives no plain pin for, under a view that may be anywhere. */
const UNMARKED_PLACE = /\/(node|way|relation)\/\d+#map=(\d|1[0-3])\/|\/place\/\d+(°|%c2%b0)/;

const unescaped = (link: string) =>
  link.replace(/%[2-7][0-9a-f]/g, escape => String.fromCharCode(parseInt(escape.slice(1), 16)));

function firstPosition(link: string, forms: typeof PINS): CoordinatesReading | undefined {
  for (const { pattern, lonLeads } of forms) {
    const [, first, second] = pattern.exec(link) ?? [];
    if (first && second) {
      const [lat, lon] = lonLeads ? [second, first] : [first, second];
      return { coordinates: { lat: Number(lat), lon: Number(lon) } };
    }
  }
  return undefined;
}

function readPlusCode(text: string): CoordinatesReading | undefined {
  const [, code] = PLUS_CODE.exec(text) ?? [];
  if (!code) {
    return undefined;
  }
  if (plusCodes.isShort(code)) {
    return { problem: 'A short plus code fits many places. Paste the full code, or coordinates' };
  }
  // Zeros pad the code of a whole region.
  if (!plusCodes.isFull(code) || code.includes('0')) {
    return { problem: 'That is not the plus code of one spot' };
  }
  const { latitudeCenter, longitudeCenter } = plusCodes.decode(code);
  return { coordinates: { lat: latitudeCenter, lon: longitudeCenter } };
}

/** Reads a map link or a plus code from lower-case text. Undefined if it holds neither. */
export function readMapLink(text: string): CoordinatesReading | undefined {
  const link = unescaped(text);
  const pin = firstPosition(link, PINS);
  if (!pin && ROUTE.test(link)) {
    return { problem: 'This link is a route. Share the place itself, or type its coordinates' };
  }
  const views = UNMARKED_PLACE.test(link) ? [] : VIEWS;
  const reading = pin ?? readPlusCode(link) ?? firstPosition(link, views);
  if (!reading && LINK.test(link)) {
    return { problem: 'This link holds no position. Open it, and copy the coordinates from there' };
  }
  return reading;
}
