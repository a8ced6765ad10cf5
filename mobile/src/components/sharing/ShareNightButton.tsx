import type { Night } from '@stargazing/core/schemas';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Text } from '@components/content/Text';
import { Button, type ButtonProps } from '@components/controls/Button';
import { Toggle } from '@components/controls/Toggle';
import { Banner } from '@components/feedback/Banner';
import { Dialog } from '@components/feedback/Dialog';
import { Box } from '@components/primitives/Box';
import { useShareNight } from '@hooks/targets/useShareNight';
import { makeStyles, radii, spacing } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';

const POSITION_LABEL = "Include the site's position";

interface ShareNightProps {
  view: SiteView;
  night: Night;
}

interface ShareDialogProps extends ShareNightProps {
  visible: boolean;
  onClose: () => void;
  onHidden: () => void;
}

function ShareDialog({ view, night, ...dialog }: ShareDialogProps) {
  const styles = useStyles();
  const sharing = useShareNight(view, night);
  const { share, isSharing: disabled } = sharing;
  const asText: ButtonProps = {
    label: 'Share as text',
    icon: Share,
    disabled,
    onPress: () => share('text'),
  };
  const asCalendarFile: ButtonProps = {
    label: 'Share a calendar file',
    icon: CalendarPlus,
    variant: 'secondary',
    disabled,
    onPress: () => share('calendar'),
  };
  return (
    <Dialog
      {...dialog}
      title="Share this night"
      error={
        sharing.hasFailed
          ? 'That could not be shared. You can select the text above and copy it.'
          : null
      }
      actions={sharing.hasWindow ? [asText, asCalendarFile] : [asText]}
      closeLabel="Close">
      <Text selectable testID="shared-text" style={styles.preview}>
        {sharing.text}
      </Text>
      <Box style={styles.choice}>
        <Text aria-hidden tone="strong" style={styles.label}>
          {POSITION_LABEL}
        </Text>
        <Toggle
          label={POSITION_LABEL}
          value={sharing.includesPosition}
          onChange={sharing.setIncludesPosition}
        />
      </Box>
      {sharing.notice && <Banner message={sharing.notice} />}
    </Dialog>
  );
}

export function ShareNightButton(props: ShareNightProps) {
  // The dialog goes once it has faded, so each share starts afresh, with no position.
  const [stage, setStage] = useState<'gone' | 'open' | 'closing'>('gone');
  return (
    <>
      <Button
        variant="secondary"
        icon={Share}
        label="Share this night"
        onPress={() => setStage('open')}
      />
      {stage !== 'gone' && (
        <ShareDialog
          {...props}
          visible={stage === 'open'}
          onClose={() => setStage('closing')}
          onHidden={() => setStage('gone')}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  preview: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.muted },
  choice: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
}));
