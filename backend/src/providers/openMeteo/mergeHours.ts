import type { ModelCloud, WeatherHour } from '@stargazing/core/schemas';
import { highestOf, meanOfModels, missingWeather } from '@stargazing/core/scoring';
import { HOUR_MS, toIso } from '@stargazing/core/time';
import { ProviderError } from '../providerError';
import type { Column, HourlyTable } from './hourlyTable';
import {
  CLOUD_MEASURES,
  CLOUD_VARIABLES,
  isWetCode,
  JET_VARIABLES,
  MODEL_IDS,
  SURFACE_MEASURES,
  SURFACE_VARIABLES,
} from './variables';

const [TOTAL, LOW, MID, HIGH] = CLOUD_VARIABLES;

function cloudOf(table: HourlyTable, model?: string): (time: number) => ModelCloud {
  const total = table.column(TOTAL, model);
  const low = table.column(LOW, model);
  const mid = table.column(MID, model);
  const high = table.column(HIGH, model);
  return time => [total(time), low(time), mid(time), high(time)];
}

/** A dry code describes its instant, but a wet one the hour that ends at its stamp. */
function weatherCodeOf(codeAt: Column, time: number): number | null {
  const [atStart, atEnd] = [codeAt(time), codeAt(time + HOUR_MS)];
  return isWetCode(atStart) || isWetCode(atEnd) ? atEnd : atStart;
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
  const codeAt = weather.column(SURFACE_VARIABLES.weatherCode);
  const surface = SURFACE_MEASURES.map(
    measure => [measure, weather.column(SURFACE_VARIABLES[measure])] as const
  );

  return cloud.times.map(time => {
    const hour = missingWeather(toIso(time));
    hour.modelCloud = models.map(model => model(time));
    const sources = named ? hour.modelCloud : [unnamed(time)];
    CLOUD_MEASURES.forEach((measure, level) => {
      hour[measure] = meanOfModels(sources.map(source => source[level]));
    });
    for (const [measure, valueAt] of surface) {
      hour[measure] = valueAt(time);
    }
    hour.weatherCode = weatherCodeOf(codeAt, time);
    hour.jetWind = highestOf(jets.map(jet => jet(time)));
    return hour;
  });
}
