import { afterAll, expect, test } from 'vitest';
import { createOpenMeteo } from '../../backend/src/providers/openMeteo/client';
import { readHourlyTable } from '../../backend/src/providers/openMeteo/hourlyTable';
import { mergeHours } from '../../backend/src/providers/openMeteo/mergeHours';
import {
  CLOUD_VARIABLES,
  SURFACE_VARIABLES,
} from '../../backend/src/providers/openMeteo/variables';
import { startScriptedProviders } from '../../backend/tests/support/scriptedProviders';
import { openMeteoRecording } from './recordings';

const providers = await startScriptedProviders();
afterAll(() => providers.close());

function hoursOf(reply) {
  const table = readHourlyTable(reply);
  return mergeHours(table, table);
}

function valuesOf(reply, variable, model) {
  const table = readHourlyTable(reply);
  return table.times.map(table.column(variable, model));
}

function expectWithinRounding(ours, theirs) {
  expect(ours.map(value => value === null)).toEqual(theirs.map(value => value === null));
  expect(Math.max(...ours.map((value, row) => Math.abs(value - theirs[row])))).toBeLessThan(0.051);
}

test('local time labels become UTC, and missing cloud layers stay missing', () => {
  const reply = openMeteoRecording('local-time_germany_2026-03-02');
  const hours = hoursOf(reply);
  expect(hours[0]).toMatchObject({ time: '2026-03-01T23:00:00.000Z', cloudLow: null });
  expect(hours.map(hour => hour.cloudTotal)).toEqual(reply.hourly.cloud_cover);
  expect(hours.map(hour => hour.visibility)).toEqual(reply.hourly.visibility);
});

test.each([0, 1])('England place %i has cloud layers, late rain and no temperature', index => {
  const reply = openMeteoRecording('multi-location-layers_england_2026-07-22')[index];
  const hours = hoursOf(reply);
  expect(hours.map(hour => hour.cloudHigh)).toEqual(reply.hourly.cloud_cover_high);
  expect(hours.map(hour => hour.precipProb)).toEqual([
    ...reply.hourly.precipitation_probability.slice(1),
    null,
  ]);
  expect(hours.every(hour => hour.temp === null && hour.dewPoint === null)).toBe(true);
});

test("each model's columns are told apart, in knots and past a model's horizon", () => {
  const reply = openMeteoRecording('multi-model-gem_okanagan_2026-06-20');
  for (const model of ['gem_global', 'gem_hrdps_continental']) {
    expect(valuesOf(reply, CLOUD_VARIABLES[0], model)).toEqual(
      reply.hourly[`cloud_cover_${model}`]
    );
    expectWithinRounding(
      valuesOf(reply, SURFACE_VARIABLES.windSpeed, model),
      reply.hourly[`wind_speed_10m_${model}`].map(knots => knots && knots * 0.514444)
    );
  }
  expect(valuesOf(reply, CLOUD_VARIABLES[0], 'gem_hrdps_continental').at(-1)).toBeNull();
});

test('Unix times and Fahrenheit are read', () => {
  const reply = openMeteoRecording('unixtime_berlin_2023-04-09');
  expect(readHourlyTable(reply).times[0]).toBe(reply.hourly.time[0] * 1000);
  expectWithinRounding(
    valuesOf(reply, SURFACE_VARIABLES.temp),
    reply.hourly.temperature_2m.map(degrees => ((degrees - 32) * 5) / 9)
  );
});

test("a mountain site's elevation is read, and a reply with no cloud is refused", () => {
  const pyrenees = openMeteoRecording('multi-model-pressure-levels_pyrenees_2026-07-17');
  expect(readHourlyTable(pyrenees).elevation).toBe(1500);
  expect(() => hoursOf(pyrenees)).toThrow('no cloud');
  expect(() => hoursOf(openMeteoRecording('multi-location_2025-12-09')[0])).toThrow('no cloud');
});

test('the recorded 400 is a refusal', async () => {
  const body = JSON.stringify(openMeteoRecording('error-400_bad-variable_2023-10-25'));
  providers.fail({ status: 400, body });
  const client = createOpenMeteo({ url: providers.url, airUrl: providers.url, clock: Date });
  await expect(client.forecast({ lat: 0, lon: 0 })).rejects.toMatchObject({ fault: 'refused' });
});
