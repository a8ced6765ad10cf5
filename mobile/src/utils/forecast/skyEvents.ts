import type { NightSky } from '@stargazing/core/sky';
import type { SiteView } from './siteView';

export interface SkyEvent {
  label: string;
  /** A time or a range of times. Without one, the label says it all. */
  time?: string;
}

/** The night's sun and Moon in words, each in the order in which it happens. */
export function skyEventsOf({ format, offsetAt }: SiteView, sky: NightSky) {
  const { sunset, sunrise, dusk, dawn, moonrise, moonset, stages, moonUp } = sky;
  const eventsAt = (...events: [label: string, time: number | null][]): SkyEvent[] =>
    events
      .flatMap(([label, time]) => (time === null ? [] : [{ label, time }]))
      .sort((a, b) => a.time - b.time)
      .map(({ label, time }) => ({ label, time: format.time(time, offsetAt) }));

  function darkness(): SkyEvent {
    if (!stages.night) {
      return { label: 'No full darkness' };
    }
    return dusk === null && dawn === null
      ? { label: 'Fully dark day and night' }
      : { label: 'Fully dark', time: format.timeRange(stages.night, offsetAt) };
  }

  const sunStays = { label: stages.civil ? 'The sun stays down' : 'The sun stays up' };
  const moonStays = { label: moonUp.length > 0 ? 'Up all night' : 'Down all night' };
  const moon = eventsAt(['Moonrise', moonrise], ['Moonset', moonset]);
  return {
    sun: [
      ...(sunset === null && sunrise === null ? [sunStays] : eventsAt(['Sunset', sunset])),
      darkness(),
      ...eventsAt(['Sunrise', sunrise]),
    ],
    moon: moon.length > 0 ? moon : [moonStays],
  };
}
