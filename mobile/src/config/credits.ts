export const CREDITS = [
  {
    title: 'Weather',
    sources: [
      {
        name: 'Open-Meteo.com',
        use: 'Forecasts from ECMWF, NOAA, DWD and other weather services, and aerosol data from Copernicus (CAMS). We change the data: we average models, blend in station reports and work out scores.',
        url: 'https://open-meteo.com/',
      },
      {
        name: 'CC BY 4.0',
        use: 'The licence of the Open-Meteo and GeoNames data.',
        url: 'https://creativecommons.org/licenses/by/4.0/',
      },
      {
        name: 'NOAA Aviation Weather Center',
        use: 'Reports from weather stations worldwide. Public domain.',
        url: 'https://aviationweather.gov/',
      },
    ],
  },
  {
    title: 'Places',
    sources: [
      {
        name: 'GeoNames',
        use: 'Place names, filtered and packed for search on your device. CC BY 4.0.',
        url: 'https://www.geonames.org/',
      },
      {
        name: 'NASA Earth Observatory',
        use: 'Earth at Night, 2012, by way of NASA WorldWind (Apache License 2.0). With GeoNames towns, it gives our estimate of how dark a sky is.',
        url: 'https://earthobservatory.nasa.gov/features/NightLights',
      },
      {
        name: 'Globe at Night',
        use: "Volunteers' sky-meter readings, gathered by NSF NOIRLab, to which that estimate was fitted. CC BY 4.0.",
        url: 'https://globeatnight.org/',
      },
      {
        name: 'Natural Earth',
        use: 'Map outlines. Public domain.',
        url: 'https://www.naturalearthdata.com/',
      },
      {
        name: 'OpenStreetMap',
        use: 'Time zone boundaries, © OpenStreetMap contributors. Open Database License.',
        url: 'https://www.openstreetmap.org/copyright',
      },
    ],
  },
  {
    title: 'Sky and design',
    sources: [
      {
        name: 'Astronomy Engine',
        use: 'Positions of the Sun, Moon and planets, by Don Cross. MIT License.',
        url: 'https://github.com/cosinekitty/astronomy',
      },
      {
        name: 'd3-celestial',
        use: 'Positions, sizes and magnitudes of deep-sky objects. © 2015 Olaf Frohn. BSD 3-Clause License.',
        url: 'https://github.com/ofrohn/d3-celestial/blob/master/LICENSE',
      },
      {
        name: 'ical.js',
        use: 'Writes calendar files. Mozilla Public License 2.0.',
        url: 'https://github.com/kewisch/ical.js',
      },
      {
        name: 'Inter',
        use: 'The typeface, by Rasmus Andersson. SIL Open Font License 1.1.',
        url: 'https://rsms.me/inter/',
      },
      { name: 'Lucide', use: 'The icons. ISC License.', url: 'https://lucide.dev/' },
    ],
  },
];
