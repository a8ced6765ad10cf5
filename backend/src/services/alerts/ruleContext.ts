import { siteHoursOf, type RuleContext, type RuleSettings } from '@stargazing/core/alerts';
import type { ForecastSource } from '@stargazing/core/forecast';
import { offsetAtIn } from '../sites/zones';

export const ruleContext = (
  rule: RuleSettings,
  source: ForecastSource | null,
  zones: { site: string; person: string },
  now: number
): RuleContext => ({
  rule,
  forecast: source && siteHoursOf(source, now),
  siteOffsetAt: offsetAtIn(zones.site),
  personOffsetAt: offsetAtIn(zones.person),
  now,
});
