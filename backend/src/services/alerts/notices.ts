import { composeNotice, type AlertWindow, type SiteAlert } from '@stargazing/core/alerts';
import type { QuietHours } from '@stargazing/core/alerts';
import { createFormatter } from '@stargazing/core/format';
import type { Coordinates, Profile } from '@stargazing/core/schemas';
import { toMs } from '@stargazing/core/time';
import { offsetAtIn, utcOffsetsIn } from '../sites/zones';

// A run that starts within 48 hours can last until the stored forecast ends.
const WINDOW_DAYS = 10;

export const offsetsAround = (timezone: string, windowStart: string) =>
  utcOffsetsIn(timezone, toMs(windowStart), WINDOW_DAYS);

interface AlertRow extends Coordinates, QuietHours {
  id: string;
  locationId: string;
  locationName: string;
  timezone: string;
  latestWindow: AlertWindow;
  heldUntil: string | null;
  checkedForecastAt: string;
}

export const toSiteAlert = (row: AlertRow): SiteAlert => ({
  id: row.id,
  locationId: row.locationId,
  locationName: row.locationName,
  site: { lat: row.lat, lon: row.lon },
  utcOffsets: offsetsAround(row.timezone, row.latestWindow.start),
  window: row.latestWindow,
  fetchedAt: row.checkedForecastAt,
  heldUntil: row.heldUntil,
  quietStart: row.quietStart,
  quietEnd: row.quietEnd,
});

export const noticeFor = (
  profile: Pick<Profile, 'units' | 'clock' | 'timezone'>,
  alerts: SiteAlert[],
  now: number
) =>
  composeNotice(alerts, {
    format: createFormatter(profile),
    offsetAt: offsetAtIn(profile.timezone),
    now,
  });
