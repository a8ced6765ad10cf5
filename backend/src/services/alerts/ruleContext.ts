import { siteHoursOf, type RuleContext, type RuleSettings } from '@stargazing/core/alerts';
import type { ForecastSource } from '@stargazing/core/forecast';
import type { Coordinates } from '@stargazing/core/schemas';
import { offsetAtIn } from '../sites/zones';

/** A rule, with where its site is and whose it is. */
type PlacedRule = RuleSettings & Coordinates & { timezone: string; personTimezone: string };

export const ruleContext = (
  rule: PlacedRule,
  source: ForecastSource | null,
  now: number,
  isJustSaved: boolean
): RuleContext => ({
  rule,
  forecast: source && siteHoursOf(source, now),
  site: { lat: rule.lat, lon: rule.lon },
  siteOffsetAt: offsetAtIn(rule.timezone),
  personOffsetAt: offsetAtIn(rule.personTimezone),
  isJustSaved,
  now,
});
