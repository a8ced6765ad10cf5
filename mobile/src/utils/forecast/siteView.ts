import type { AgedForecast } from '@stargazing/core/forecast';
import type { Formatter } from '@stargazing/core/format';
import type { Location } from '@stargazing/core/schemas';
import type { OffsetAt } from '@stargazing/core/time';

/** A site's forecast as it stands now, with what is needed to put it into words. */
export interface SiteView {
  site: Location;
  forecast: AgedForecast;
  tonight: string;
  /** Nights from this date on are only an outlook. */
  outlookFrom: string;
  now: number;
  format: Formatter;
  offsetAt: OffsetAt;
}
