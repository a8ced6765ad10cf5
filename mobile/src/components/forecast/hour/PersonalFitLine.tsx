import type { Formatter } from '@stargazing/core/format';
import { WEEKLY_FIT_ALLOWANCE, type Fit, type Hour } from '@stargazing/core/schemas';
import { usePersonalFit } from '@hooks/premium/usePersonalFit';
import type { SiteView } from '@utils/forecast/siteView';
import { describeError, isUnreachable } from '@services/requestError';
import { makeStyles, spacing } from '@theme';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

export const FIT_RESUMES = 'Personal fit resumes Monday';

/** Rounding can make a figure that is over its limit read the same. */
const overLimit = (name: string, value: string, limit: string) =>
  value === limit
    ? `${name} (just over your limit of ${limit})`
    : `${name} ${value} (your limit ${limit})`;

function describeMiss({ subject, value, limit }: Fit['checks'][number], format: Formatter) {
  switch (subject) {
    case 'cloud':
      return overLimit('cloud', format.percent(value), format.percent(limit));
    case 'moon':
      return overLimit('moonlight', format.percent(value), format.percent(limit));
    case 'wind':
      return overLimit('wind', format.wind(value), format.wind(limit));
    case 'darkness':
      return 'darkness';
  }
}

function describeFit({ fits, checks }: Fit, format: Formatter) {
  const having = (passes: boolean | null) => checks.filter(check => check.passes === passes);
  if (fits === null) {
    return `unknown, with no ${having(null)
      .map(check => check.subject)
      .join(' or ')} forecast.`;
  }
  return fits
    ? 'meets all your thresholds.'
    : `misses on ${having(false)
        .map(check => describeMiss(check, format))
        .join(', ')}.`;
}

export function PersonalFitLine({ view, hour }: { view: SiteView; hour: Hour }) {
  const styles = useStyles();
  const { fit, isRefused, used, error } = usePersonalFit(view, hour);
  const waiting = isUnreachable(error)
    ? 'needs a connection.'
    : error
      ? describeError(error)
      : 'checking…';
  const fits = fit?.fits;
  return (
    <Box testID="personal-fit" aria-live="polite" style={styles.line}>
      {isRefused ? (
        <Text tone="soft">{FIT_RESUMES}</Text>
      ) : (
        <Text tone="soft">
          <Text variant="bodyStrong" tone={fits ? 'good' : fits === false ? 'fair' : 'strong'}>
            Personal fit:
          </Text>{' '}
          {fit ? describeFit(fit, view.format) : waiting}
        </Text>
      )}
      {/* Shown while checking too, so that the page does not jump when the answer comes. */}
      {!isRefused && used !== null && (
        <Text variant="caption" tone="faint">
          {used} of {WEEKLY_FIT_ALLOWANCE} used this week
        </Text>
      )}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { gap: 2, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
