import { joinWithDots } from '@stargazing/core/format';
import { isStale } from '@stargazing/core/forecast';
import { REFRESH_PROBLEM_WORDS } from '@stargazing/core/refresh';
import { describeError } from '@services/requestError';
import type { SiteView } from '@utils/forecast/siteView';
import { siteTimeNote } from '@utils/siteTime';
import { Banner } from '@components/feedback/Banner';

const describeAge = ({ forecast, format, now }: SiteView) =>
  `Updated ${format.age(forecast.fetchedAt, now)}`;

/** The forecast's age, unless the Stale banner gives it, and whose clock its times are on. */
export const ageAndClock = (view: SiteView): string =>
  joinWithDots(
    !isStale(view.forecast.fetchedAt, view.now) && describeAge(view),
    siteTimeNote(view.offsetAt, view.now, view.format)
  );

interface AgeBannerProps {
  view: SiteView;
  /** Why the last attempt to reach the server failed, if it did. */
  error: unknown;
  onRetry: () => void;
  retrying: boolean;
}

/** Shows only when the forecast is stale, or could not be brought up to date. */
export function AgeBanner({ view, error, onRetry, retrying }: AgeBannerProps) {
  const { fetchedAt, refreshProblem } = view.forecast;
  const stale = isStale(fetchedAt, view.now);
  const problem = error
    ? describeError(error)
    : refreshProblem && REFRESH_PROBLEM_WORDS[refreshProblem];
  return stale || problem ? (
    <Banner
      dense
      kind={stale ? 'warning' : 'info'}
      title={stale ? 'Stale' : undefined}
      message={joinWithDots(describeAge(view), problem)}
      action={{ label: 'Retry', onPress: onRetry, busy: retrying }}
    />
  ) : null;
}
