/** What each term means, for someone who has never met it. */
export const GLOSSARY = {
  score: [
    'Sky score',
    'From 0 to 100: how good the hour is for stars. It starts at 100 and loses points to cloud, moonlight, wind, dew and twilight.',
  ],
  cloud: [
    'Cloud levels',
    'Low and mid-level cloud hide the stars outright. High cloud is thin ice: planets shine through it, but it veils faint objects and spoils photos.',
  ],
  transparency: [
    'Transparency',
    'How little haze and moisture dim the sky, which matters most for galaxies and the Milky Way. It is estimated from forecast haze, humidity and high cloud.',
  ],
  seeing: [
    'Seeing',
    'How steady the air is, which sets how sharp the Moon and planets look at high power. It is a rough estimate from the jet stream and the wind at the ground.',
  ],
  dew: [
    'Dew and frost',
    'Under a clear sky, lenses cool below the air. When the air is within a few degrees of its dew point they mist or frost over; a dew shield or heater helps.',
  ],
  darkness: [
    'Darkness',
    'Twilight fades in three stages: civil, nautical and astronomical. The sky is fully dark from astronomical dusk to dawn, when the sun is 18° or more below the horizon.',
  ],
  timeline: [
    'The bar',
    'It runs from sunset to sunrise and darkens with the sky. The coloured line is the best window, the white tick is now, and the pale line under it is when the Moon is up.',
  ],
  rain: [
    'Rain and snow',
    'The chance that any falls during the hour. It costs no points, but from 30% it puts a caution on the hour.',
  ],
  moon: [
    'Moon',
    'While the Moon is up, its light washes out faint stars: the fuller it is, the more. Altitude is its height, from 0° at the horizon to 90° overhead.',
  ],
  faintestStar: [
    'Faintest star',
    "The dimmest star you can expect to see overhead by eye in a clear patch, estimated from the site's Bortle class and the Moon. Higher magnitudes are fainter: 4 is a city sky and 6.5 a truly dark one.",
  ],
  wind: [
    'Wind',
    'Wind shakes telescopes and tripods, and makes it feel colder. It starts to cost points at a moderate breeze.',
  ],
  temperature: [
    'Temperature',
    '"Feels like" adds the effect of wind and humidity. Standing still at night feels colder yet, so dress for less.',
  ],
  models: [
    'Forecast models',
    'The cloud figure is the average of three weather models: European (ECMWF), American (GFS) and German (ICON). The more they agree, the more you can trust it.',
  ],
  outlook: [
    'Outlook',
    'Beyond five days, a cloud forecast is little better than the average for the season. Use it to pick a night to watch, not to commit to one.',
  ],
  jetStream: [
    'Jet stream',
    'The strongest wind at the height where airliners cruise. A fast jet stirs the air, so stars twinkle and fine detail blurs.',
  ],
  aerosol: [
    'Aerosol depth',
    'How much dust, smoke and haze is in the air above you. Under 0.1 is very clean, and over 0.4 is plainly hazy.',
  ],
  extinction: [
    'Extinction',
    'How many magnitudes the air takes from a star overhead, estimated from haze and your height. A star 30° up loses twice as much.',
  ],
  dewMargin: [
    'Dew margin',
    'How far the air is above its dew point. The smaller it is, the sooner optics mist over.',
  ],
  gusts: [
    'Gusts',
    'The strongest burst of wind in the hour. Gusts trail long exposures even when the average wind is light.',
  ],
  skyBrightness: [
    'Sky brightness',
    "The glow of the sky overhead, as a sky quality meter reads it, estimated from the site's Bortle class and the Moon. Higher is darker: 22 is pristine and 18 is a city.",
  ],
  prime: [
    'Prime hours',
    'Hours that are fully dark, with the Moon down and at most 20% cloud: the ones for faint targets.',
  ],
  station: [
    'Weather station',
    'What the nearest airport station saw at its last report. When it is close and recent, its cloud counts for half of the current hour.',
  ],
} as const;

export type Term = keyof typeof GLOSSARY;
