import { CLOUD_MODELS } from '../schemas';
import { DAY_MS } from '../time';
import type { RecordedHours } from './recording';
import {
  CLEAR_UP_TO_PERCENT,
  LEAD_HOURS,
  TRACK_RECORD_DAYS,
  type LeadRecord,
  type Tally,
} from './schemas';

const emptyTally = (): Tally => ({
  hours: 0,
  forecastClear: 0,
  rightlyClear: 0,
  rightlyCloudy: 0,
  totalError: 0,
});

export const emptyLeadRecords = (): LeadRecord[] =>
  LEAD_HOURS.map(leadHours => ({
    leadHours,
    forecast: emptyTally(),
    models: CLOUD_MODELS.map(emptyTally),
    baseline: { forecast: emptyTally(), likeToday: emptyTally() },
  }));

const isClear = (cloud: number) => cloud <= CLEAR_UP_TO_PERCENT;

function count(tally: Tally, forecast: number | null | undefined, seen: number) {
  if (typeof forecast !== 'number') {
    return;
  }
  tally.hours += 1;
  tally.totalError += Math.abs(forecast - seen);
  if (isClear(forecast)) {
    tally.forecastClear += 1;
    tally.rightlyClear += Number(isClear(seen));
  } else {
    tally.rightlyCloudy += Number(!isClear(seen));
  }
}

/** Adds one place's last 60 days to `leads`, which may already hold other places'. */
export function addToTallies(leads: LeadRecord[], hours: RecordedHours, now: number): void {
  for (const [time, { seen, ...forecasts }] of hours) {
    if (seen === undefined || time > now || time <= now - TRACK_RECORD_DAYS * DAY_MS) {
      continue;
    }
    for (const { leadHours, forecast, models, baseline } of leads) {
      const [ours, ...ofModels] = forecasts[leadHours] ?? [];
      count(forecast, ours, seen);
      models.forEach((tally, index) => count(tally, ofModels[index], seen));

      // The same hour of the last day that was known when the forecast was made.
      const likeToday = hours.get(time - Math.ceil(leadHours / 24) * DAY_MS)?.seen;
      if (ours !== undefined && likeToday !== undefined) {
        count(baseline.forecast, ours, seen);
        count(baseline.likeToday, likeToday, seen);
      }
    }
  }
}
