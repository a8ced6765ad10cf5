import { localTime, sourceOf, zoneOf } from '../../__tests__/builders';
import { CATALOGUE } from '../../catalogue';
import { buildForecast } from '../../forecast';
import { createFormatter } from '../../format';
import { nightSky } from '../../sky';
import { minuteOfDay, nightSpan } from '../../time';
import { absenceFinder, describeEntry, planNight, sightListOf } from '..';

export const MUNICH = { lat: 48.14, lon: 11.58, zone: 'Europe/Berlin', brightness: 17.85 };
export const CHERRY_SPRINGS = {
  lat: 41.66,
  lon: -77.82,
  zone: 'America/New_York',
  brightness: 21.54,
};
export const NAMIB = { lat: -25, lon: 16, zone: 'Africa/Windhoek', brightness: 21.7 };
export const TROMSO = { lat: 69.65, lon: 18.96, zone: 'Europe/Oslo', brightness: 20 };

export const format = createFormatter({ units: 'metric', clock: 'h24' });

export const cloud = (percent, level = 'cloudLow') => ({ cloudTotal: percent, [level]: percent });

/** A night, by the real rules, seen from its afternoon. `weather` takes the site's hour of day. */
export function nightAt(site, date, { tier = 'premium', weather = () => ({}), at = '15:00' } = {}) {
  const offsetAt = zoneOf(site.zone);
  const now = localTime(`${date}T${at}`, site.zone);
  const source = sourceOf(site, now, time => weather(minuteOfDay(time, offsetAt) / 60, time));
  const place = { site, siteBrightness: site.brightness, elevation: 40 };
  const { nights } = buildForecast(source, tier, now);
  const aheadOf = night => ({
    night,
    tier,
    now,
    sky: nightSky(site, nightSpan(night.date, offsetAt)),
  });
  const ahead = aheadOf(nights[0]);
  const plan = purpose => planNight(CATALOGUE, place, ahead, purpose);
  const list = (purpose, starred = []) => sightListOf(plan(purpose), starred, { format, offsetAt });
  const prospect = (id, purpose) => plan(purpose).prospects.find(({ target }) => target.id === id);
  return {
    ...ahead,
    place,
    week: () => nights.map(aheadOf),
    offsetAt,
    plan,
    list,
    prospect,
    ids: (purpose, starred) =>
      list(purpose, starred).sights.map(sight => sight.targetId ?? sight.kind),
    entry(id, purpose = 'instrument') {
      const found = prospect(id, purpose);
      const context = { conditions: plan(purpose).conditions, format, offsetAt };
      return describeEntry(found, absenceFinder(site, ahead.sky)(found), context);
    },
  };
}
