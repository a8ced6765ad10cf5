import type { ModelCloud, WeatherHour } from '@stargazing/core/schemas';
import { highestOf, meanOfModels } from '@stargazing/core/scoring';
import { HOUR_MS, toIso } from '@stargazing/core/time';
import { ProviderError } from '../providerError';
import type { HourlyTable } from './hourlyTable';
import { CLOUD_VARIABLES, JET_VARIABLES, MODEL_IDS, SURFACE_VARIABLES } from './variables';

const [TOTAL, LOW, MID, HIGH] = CLOUD_VARIABLES;

function cloudOf(table: HourlyTable, model?: string): (time: number) => ModelCloud {
  const total = table.column(TOTAL, model);
  const low = table.column(LOW, model);
  const mid = table.column(MID, model);
  const high = table.column(HIGH, model);
  return time => [total(time), low(time), mid(time), high(time)];
}

/** Joins the models' cloud and the best match's weather into our hours. */
export function mergeHours(cloud: HourlyTable, weather: HourlyTable): WeatherHour[] {
  const named = MODEL_IDS.some(model => cloud.has(TOTAL, model));
  if (!named && !cloud.has(TOTAL)) {
    throw new ProviderError('malformed', 'The reply has no cloud cover');
  }
  const models = MODEL_IDS.map(model => cloudOf(cloud, model));
  // When only one model is left its columns lose their suffix, so it cannot be named.
  const unnamed = cloudOf(cloud);
  const jets = JET_VARIABLES.map(variable => weather.column(variable));
  const column = (field: keyof typeof SURFACE_VARIABLES) =>
    weather.column(SURFACE_VARIABLES[field]);
  const [temp, dewPoint, humidity] = [column('temp'), column('dewPoint'), column('humidity')];
  const [windSpeed, windGust] = [column('windSpeed'), column('windGust')];
  const [windDirection, visibility] = [column('windDirection'), column('visibility')];
  const [precipProb, precipitation] = [column('precipProb'), column('precipitation')];
  const weatherCode = column('weatherCode');

  return cloud.times.map(time => {
    const modelCloud = models.map(model => model(time));
    const sources = named ? modelCloud : [unnamed(time)];
    const mean = (level: 0 | 1 | 2 | 3) => meanOfModels(sources.map(source => source[level]));
    // The provider stamps gusts and rain with the end of the hour that they describe.
    const end = time + HOUR_MS;
    return {
      time: toIso(time),
      cloudTotal: mean(0),
      cloudLow: mean(1),
      cloudMid: mean(2),
      cloudHigh: mean(3),
      modelCloud,
      temp: temp(time),
      dewPoint: dewPoint(time),
      humidity: humidity(time),
      windSpeed: windSpeed(time),
      windGust: windGust(end),
      windDirection: windDirection(time),
      jetWind: highestOf(jets.map(jet => jet(time))),
      precipProb: precipProb(end),
      precipitation: precipitation(end),
      weatherCode: weatherCode(time),
      visibility: visibility(time),
      aerosolDepth: null,
    };
  });
}
