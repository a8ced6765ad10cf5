import { StyleSheet, View } from 'react-native';
import { useDetailLevel } from '@hooks/forecast/useDetailLevel';
import type { DeviceSky, SiteView } from '@utils/forecast/siteView';
import { spacing } from '@theme';
import { Card } from '@components/layout/Card';
import { Text } from '@components/content/Text';
import { useExplain } from '../Explainer';
import { MoonDisc } from '../MoonDisc';

function describeEvents({ format, offsetAt }: SiteView, sky: DeviceSky) {
  const at = (time: number | null, otherwise: string) =>
    time === null ? otherwise : format.time(time, offsetAt);
  const { sunset, sunrise, dusk, dawn, moonrise, moonset, stages, moonUp } = sky;
  const noSunset = !stages.civil ? 'Stays up' : sunrise === null ? 'Stays down' : 'Before noon';
  const rise = { label: 'Moonrise', value: at(moonrise, 'Already up') };
  const set = { label: 'Moonset', value: at(moonset, 'Stays up') };
  const setsFirst = moonrise !== null && moonset !== null && moonset < moonrise;
  const allNight = { label: 'Moon', value: moonUp.length > 0 ? 'Up all night' : 'Down all night' };
  return {
    sunset: at(sunset, noSunset),
    darkness: !stages.night
      ? 'No full darkness'
      : dusk === null && dawn === null
        ? 'Day and night'
        : format.timeRange(stages.night, offsetAt),
    moon:
      moonrise === null && moonset === null
        ? ([allNight] as const)
        : setsFirst
          ? ([set, rise] as const)
          : ([rise, set] as const),
  };
}

function SkyEvent({ label, value, wide }: { label: string; value: string; wide?: boolean }) {
  return (
    <View style={wide ? styles.wide : styles.event}>
      <Text variant="caption" tone="faint">
        {label}
      </Text>
      <Text variant="figure" tone="strong">
        {value}
      </Text>
    </View>
  );
}

export function SunMoonCard({ view, sky }: { view: SiteView; sky: DeviceSky }) {
  const explain = useExplain();
  const { isObserver } = useDetailLevel();
  const events = describeEvents(view, sky);
  const [firstMoonEvent, secondMoonEvent] = events.moon;
  return (
    <Card testID="sun-and-moon" onPress={() => explain('darkness')} style={styles.card}>
      <View style={styles.row}>
        <SkyEvent label="Sunset" value={events.sunset} />
        <SkyEvent
          wide
          label={isObserver ? 'Fully dark (astro dusk–dawn)' : 'Fully dark'}
          value={events.darkness}
        />
      </View>
      <View style={styles.row}>
        {secondMoonEvent && <SkyEvent {...firstMoonEvent} />}
        <View style={[styles.wide, styles.row]}>
          <SkyEvent {...(secondMoonEvent ?? firstMoonEvent)} />
          <View style={styles.phase}>
            <MoonDisc moon={sky.moon} size={28} />
            <Text variant="caption" tone="soft" style={styles.phaseName}>
              {sky.moon.name} {sky.moon.illumination}%
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md, gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  event: { flex: 1 },
  wide: { flex: 2.6 },
  phase: { flex: 1.6, flexDirection: 'row', alignItems: 'center', gap: 6 },
  phaseName: { flex: 1 },
});
