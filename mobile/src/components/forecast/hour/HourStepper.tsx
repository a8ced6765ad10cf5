import type { Cell } from '@stargazing/core/schemas';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '@hooks/common/useAnnouncement';
import type { OpenHour } from '@hooks/forecast/useHourDetailScreen';
import type { SiteView } from '@utils/forecast/siteView';
import { spacing } from '@theme';
import { scoreStatus } from '@utils/scoreStatus';
import { IconButton } from '@components/controls/IconButton';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

interface HourStepperProps {
  view: SiteView;
  open: OpenHour;
  onStep: (start: string) => void;
}

export function HourStepper({ view, open, onStep }: HourStepperProps) {
  const { format, offsetAt, forecast } = view;
  const { hour, date, previous, next } = open;
  const unit = forecast.tier === 'free' ? 'block' : 'hour';
  const place = `${format.weekday(date)} night, ${format.time(hour.time, offsetAt)}`;
  useAnnouncement(hour.score === null ? place : `${place}, score ${hour.score}`);
  const stepping = (cell: Cell | undefined) => ({
    variant: 'secondary' as const,
    disabled: !cell,
    onPress: () => cell && onStep(cell.start),
    style: styles.button,
  });
  return (
    <Box style={styles.stepper}>
      <IconButton
        repeatable
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        {...stepping(previous)}
      />
      <Text aria-live="polite" variant="figure" tone="strong" align="center" style={styles.place}>
        {place}
        {hour.score !== null && (
          <Text variant="figure" tone={scoreStatus(hour.score)}>
            {`\u00a0·\u00a0${hour.score}`}
          </Text>
        )}
      </Text>
      <IconButton repeatable icon={ChevronRight} label={`Next ${unit}`} {...stepping(next)} />
    </Box>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  button: { width: 56 },
  place: { flex: 1 },
});
