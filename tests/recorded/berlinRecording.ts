import { Body, Equator, Horizon, Illumination, Observer } from 'astronomy-engine';
import { openMeteoRecording } from './recordings';

export const BERLIN = 'all-fields_berlin_2025-07-27';
export const { hourly } = openMeteoRecording(BERLIN);

/** The specification's formula, with nothing from core. */
export function specifiedScore(row, time = new Date(`${hourly.time[row]}Z`)) {
  const site = new Observer(52.52, 13.41, 0);
  const altitudeOf = body => {
    const { ra, dec } = Equator(body, time, site, true, true);
    return Horizon(time, site, ra, dec).altitude;
  };
  const sun = altitudeOf(Body.Sun);
  const moonIllum = Math.round(100 * Illumination(Body.Moon, time).phase_fraction);
  const moon = altitudeOf(Body.Moon) > 0 ? moonIllum / 100 : 0;
  const wind = Math.min(15, Math.max(6, hourly.wind_speed_10m[row] / 3.6));
  const spread = Math.round(10 * (hourly.temperature_2m[row] - hourly.dew_point_2m[row])) / 10;
  return (
    100 *
    (1 - hourly.cloud_cover[row] / 100) ** 1.5 *
    (1 - 0.6 * moon) *
    (1 - (0.5 * (wind - 6)) / 9) *
    (spread < 2 ? 0.8 : 1) *
    (sun > -6 ? 0 : sun > -12 ? 0.7 : 1)
  );
}
