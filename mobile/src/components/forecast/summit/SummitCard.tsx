import type { Hour } from '@stargazing/core/schemas';
import { describeSummit, scoreAboveCloud } from '@stargazing/core/verdict';
import { StyleSheet } from 'react-native';
import { Text } from '@components/content/Text';
import { Card } from '@components/layout/Card';
import { Box } from '@components/primitives/Box';
import { spacing } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';
import { CardTitle } from '../Explainer';
import { SummitPicture } from './SummitPicture';

function Row({ label, value }: { label: string; value: string }) {
  return (
    <Box accessible style={styles.row}>
      <Text tone="soft">{label}</Text>
      <Text variant="bodyStrong" tone="strong">
        {value}
      </Text>
    </Box>
  );
}

/** A summit's height against the cloud. Draws nothing for any other site. */
export function SummitCard({ view: { forecast, format }, hour }: { view: SiteView; hour: Hour }) {
  const { elevation, modelGround = 0 } = forecast;
  const { cloudAbove, cloudBelow, cloudTop } = hour;
  if (cloudAbove === null || elevation === null) {
    return null;
  }
  const share = ((cloudTop ?? modelGround) - modelGround) / (elevation - modelGround);
  const score = scoreAboveCloud(hour, elevation);

  return (
    <Card testID="summit">
      <CardTitle title="Your height and the cloud" />
      <Box style={styles.beside}>
        <SummitPicture
          cloudAbove={cloudAbove}
          cloudBelow={cloudBelow ?? 0}
          deckHeight={Math.min(1, Math.max(0, share))}
        />
        <Box style={styles.rows}>
          <Row label="Cloud above" value={format.percent(cloudAbove)} />
          <Row label="You" value={format.height(elevation)} />
          {cloudTop !== null && <Row label="Cloud top" value={format.height(cloudTop)} />}
          <Row label="Cloud below" value={format.percent(cloudBelow)} />
        </Box>
      </Box>
      <Text>{describeSummit(hour, elevation, format)}</Text>
      {score !== null && score > (hour.score ?? 0) && (
        <Text variant="caption" tone="faint">
          The sky above alone would score {score}. Cloud heights are an estimate, so the score
          counts all the cloud.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rows: { flex: 1, gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
