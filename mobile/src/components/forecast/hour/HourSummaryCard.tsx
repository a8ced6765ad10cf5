import { joinWithDots } from '@stargazing/core/format';
import { describeBlockHour } from '@stargazing/core/forecast';
import { isDark, scoreBand } from '@stargazing/core/scoring';
import { HOUR_MS, toMs } from '@stargazing/core/time';
import {
  describeHour,
  describeSkyChanges,
  isWeatherInTheWay,
  judgeHour,
  type JudgedHour,
} from '@stargazing/core/verdict';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { StyleSheet } from 'react-native';
import type { OpenHour } from '@hooks/forecast/useHourDetailScreen';
import { useNightSky } from '@hooks/forecast/useNightSky';
import type { SiteView } from '@utils/forecast/siteView';
import { spacing, unbroken } from '@theme';
import { Badge } from '@components/content/Badge';
import { Card } from '@components/layout/Card';
import { Text } from '@components/content/Text';
import { ageAndClock } from '../AgeBanner';
import { CautionBadges } from '../CautionBadges';
import { HeadlineWithScore } from '../HeadlineWithScore';
import { PersonalFitLine } from './PersonalFitLine';

/** The word under the score. A thunderstorm can score 100, and is not called good. */
function captionOf(judged: JudgedHour): string {
  const { score } = judged.shown;
  if (score === null || !isDark(judged)) {
    return score === null ? 'No data' : 'Light';
  }
  const band = scoreBand(score);
  return band !== 'poor' && isWeatherInTheWay(judged) ? 'Caution' : band;
}

export function HourSummaryCard({ view, open }: { view: SiteView; open: OpenHour }) {
  const { forecast, format, offsetAt, tonight, outlookFrom, now } = view;
  const { hour, cell, date, isCurrent } = open;
  const judged = judgeHour(hour, forecast.elevation);
  const span = { start: toMs(hour.time), end: toMs(hour.time) + HOUR_MS };
  const notes = [
    isCurrent ? 'Now' : format.nightName(date, tonight),
    span.end <= now && 'past',
    date >= outlookFrom && 'outlook only',
    ageAndClock(view),
  ];
  const blockNote = describeBlockHour(format, offsetAt, cell, hour, now);
  const sky = useNightSky(view, date);
  const changes = describeSkyChanges(hour, sky, time => format.time(time, offsetAt));

  return (
    <Card testID="hour-summary" style={styles.card}>
      <HeadlineWithScore
        overline={joinWithDots(...notes)}
        sentence={[describeHour(judged), changes, format.clockChange(span, offsetAt)]
          .filter(Boolean)
          .join(' ')}
        score={hour.score}
        caption={captionOf(judged)}>
        <Text variant="section" tone="strong" maxFontSizeMultiplier={1.4} style={unbroken}>
          {format.timeRange(span, offsetAt)}
        </Text>
      </HeadlineWithScore>
      {blockNote && (
        <Text variant="caption" tone="faint">
          {blockNote}
        </Text>
      )}
      <CautionBadges cautions={judged.cautions} />
      {hour.blend && <Badge status="info" icon={RadioTower} label="Checked by a station" />}
      {hour.blend?.blindSpot && (
        <Text variant="caption" tone="faint">
          On the models alone it scores {hour.blend.modelScore}.
        </Text>
      )}
      {forecast.tier === 'premium' && isDark(hour) && <PersonalFitLine view={view} hour={hour} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md, gap: spacing.sm } });
