import { describeSiteSky } from '@stargazing/core/darkness';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@components/controls/Button';
import { SwitchRow } from '@components/controls/SwitchRow';
import { Dialog } from '@components/feedback/Dialog';
import { Box } from '@components/primitives/Box';
import type { CompareScreenState } from '@hooks/sites/useCompareScreen';
import { spacing } from '@theme';
import { FEWEST_COMPARED } from '@utils/sites/comparison';

export function SiteChooser({ screen }: { screen: CompareScreenState }) {
  const { choices, summaries, choose } = screen;
  const [isOpen, setIsOpen] = useState(false);
  if (choices.length <= FEWEST_COMPARED) {
    return null;
  }
  return (
    <>
      <Button
        label={`Choose sites (${summaries.length} of ${choices.length})`}
        icon={ListChecks}
        variant="secondary"
        compact
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title="Sites to compare"
        message="Keep two or more."
        closeLabel="Done"
        onClose={() => setIsOpen(false)}>
        <Box style={styles.rows}>
          {choices.map(({ site, isChosen }) => (
            <SwitchRow
              key={site.id}
              label={site.name}
              description={describeSiteSky(site) ?? undefined}
              value={isChosen}
              disabled={isChosen && summaries.length <= FEWEST_COMPARED}
              onChange={value => choose(site.id, value)}
            />
          ))}
        </Box>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });
