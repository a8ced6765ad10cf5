import type { Night } from '@stargazing/core/schemas';
import type { NightSky } from '@stargazing/core/sky';
import { HOUR_MS, overlapOf, spanHolds, toSpan, type Span } from '@stargazing/core/time';
import { StyleSheet } from 'react-native';
import { useProfile } from '@hooks/account/useProfile';
import { spacing, unbroken, useTheme } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';
import { skyEventsOf, type SkyEvent } from '@utils/forecast/skyEvents';
import { verdictStatus } from '@utils/scoreStatus';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { Box } from '@components/primitives/Box';
import { Path, Svg } from '@components/primitives/Svg';
import { useExplain } from '../Explainer';
import { MoonDisc } from '../MoonDisc';

const BAR = { width: 1000, height: 12 };

interface SkyTimelineProps {
  view: SiteView;
  night: Night;
  sky: NightSky;
}

/** Sunset to sunrise: the best window over the stages of twilight, and the Moon's hours under them. */
function Bar({ view: { now }, night, sky: { stages, span, moonUp } }: SkyTimelineProps) {
  const { colors, chartColors, statusColors } = useTheme();
  const shown = stages.civil
    ? { start: stages.civil.start - HOUR_MS / 2, end: stages.civil.end + HOUR_MS / 2 }
    : span;
  const xOf = (time: number) => ((time - shown.start) / (shown.end - shown.start)) * BAR.width;
  function stripe(whole: Span | null, top: number, height: number) {
    const part = whole && overlapOf(whole, shown);
    return part ? `M${xOf(part.start)} ${top}H${xOf(part.end)}v${height}H${xOf(part.start)}z` : '';
  }
  const { twilight } = chartColors;
  return (
    <Box aria-hidden>
      <Svg
        width="100%"
        height={BAR.height}
        viewBox={`0 0 ${BAR.width} ${BAR.height}`}
        preserveAspectRatio="none">
        <Path d={stripe(shown, 0, 8)} fill={colors.sun} />
        <Path d={stripe(stages.civil, 0, 8)} fill={colors.control} />
        <Path d={stripe(stages.nautical, 0, 8)} fill={colors.raised} />
        <Path d={stripe(stages.astro, 0, 8)} fill={twilight.nautical} />
        <Path d={stripe(stages.night, 0, 8)} fill={twilight.night} />
        <Path
          d={stripe(night.window && toSpan(night.window), 2.5, 3)}
          fill={statusColors[verdictStatus(night.verdict)]}
        />
        <Path d={moonUp.map(up => stripe(up, 10, 2)).join('')} fill={colors.moon} />
        {spanHolds(shown, now) && (
          <Path d={`M${xOf(now) - 3} 0h6v8h-6z`} fill={colors.textStrong} />
        )}
      </Svg>
    </Box>
  );
}

function Event({ label, time }: SkyEvent) {
  // Times with am and pm fit on a line only a size smaller.
  const look = [unbroken, useProfile().clock === 'h12' ? styles.smallEvent : styles.event];
  return (
    <Text variant="caption" tone="faint" style={look}>
      {time ? `${label} ` : label}
      {time && (
        <Text variant="captionStrong" tone="strong" style={look}>
          {time}
        </Text>
      )}
    </Text>
  );
}

export function SkyTimeline(props: SkyTimelineProps) {
  const explain = useExplain();
  const { sky } = props;
  const { sun, moon } = skyEventsOf(props.view, sky);
  return (
    <Touchable
      testID="sun-and-moon"
      accessibilityHint="Explains the stages of darkness"
      onPress={() => explain('darkness', 'timeline')}
      style={styles.timeline}>
      <Box style={styles.line}>
        {sun.map(event => (
          <Event key={event.label} {...event} />
        ))}
      </Box>
      <Bar {...props} />
      <Box style={styles.line}>
        <Box style={styles.phase}>
          <MoonDisc moon={sky.moon} size={14} />
          <Event label={`${sky.moon.name} ${sky.moon.illumination}%`} />
        </Box>
        {moon.map(event => (
          <Event key={event.label} {...event} />
        ))}
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 6 },
  event: { letterSpacing: -0.25 },
  smallEvent: { fontSize: 11, letterSpacing: -0.3 },
  phase: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
