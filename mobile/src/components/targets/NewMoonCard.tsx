import { figure } from '@stargazing/core/format';
import { newMoonSpells } from '@stargazing/core/sky';
import { describeSpell } from '@stargazing/core/targets';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState } from 'react';
import { Text } from '@components/content/Text';
import { SettingsRow } from '@components/controls/SettingsRow';
import { Card } from '@components/layout/Card';
import { Box } from '@components/primitives/Box';
import { makeStyles, spacing } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';

const roundsToNone = (hours: number) => hours < 0.05;
const shown = (hours: number) => (roundsToNone(hours) ? 'None' : `${figure(hours, 1)} h`);
const spoken = (hours: number) => (roundsToNone(hours) ? 'no hours' : `${figure(hours, 1)} hours`);

function SpellTable({ view: { site, tonight, offsetAt } }: { view: SiteView }) {
  const styles = useStyles();
  const spells = useMemo(() => newMoonSpells(site, tonight, offsetAt), [site, tonight, offsetAt]);
  return (
    <Box style={styles.table}>
      <Box aria-hidden style={styles.row}>
        <Text variant="caption" tone="faint" style={styles.dates}>
          Nights
        </Text>
        <Text variant="caption" tone="faint" align="right" style={styles.hours}>
          Fully dark
        </Text>
        <Text variant="caption" tone="faint" align="right" style={styles.hours}>
          Milky Way core
        </Text>
      </Box>
      {spells.map(spell => {
        const dates = describeSpell(spell);
        return (
          <Box
            key={spell.firstNight}
            accessible
            role="group"
            testID="new-moon-spell"
            aria-label={`${dates}: ${spoken(spell.darkHours)} of full darkness, ${spoken(spell.coreHours)} of Milky Way core`}
            style={[styles.row, styles.ruled]}>
            <Text style={styles.dates}>{dates}</Text>
            {[spell.darkHours, spell.coreHours].map((hours, column) => (
              <Text
                key={column}
                variant={roundsToNone(hours) ? 'body' : 'figure'}
                tone={roundsToNone(hours) ? 'faint' : 'strong'}
                align="right"
                style={styles.hours}>
                {shown(hours)}
              </Text>
            ))}
          </Box>
        );
      })}
      <Text variant="caption" tone="faint" style={styles.footnote}>
        Hours are for one night. The core counts while it is 10° up in full darkness.
      </Text>
    </Box>
  );
}

/** The next twelve new-Moon spells, worked out only once the card is opened. */
export function NewMoonCard({ view }: { view: SiteView }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <Card flush>
      <SettingsRow
        icon={CalendarDays}
        label="Next twelve new Moons"
        description="Plan a trip. Astronomy only, no weather"
        aria-expanded={isOpen}
        endIcon={isOpen ? ChevronUp : ChevronDown}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && <SpellTable view={view} />}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  table: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs, paddingVertical: 6 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  dates: { flex: 2.3 },
  hours: { flex: 1 },
  footnote: { marginTop: spacing.sm },
}));
