import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '@components/content/Text';
import { Button, type ButtonProps } from '@components/controls/Button';
import { Banner } from '@components/feedback/Banner';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { Box } from '@components/primitives/Box';
import { useAlertMail } from '@hooks/alerts/useAlertMail';
import { useNotificationPermission } from '@hooks/alerts/useNotificationPermission';
import { spacing, useTheme } from '@theme';

const WHEN_CLOSED =
  Platform.OS === 'web'
    ? 'A browser shows alerts only while this page is open.'
    : 'With the app closed, your phone may show an alert late, or not at all.';

function whenNotificationsOff(canAsk: boolean): string {
  return canAsk
    ? 'Without notifications, alerts show only while the app is open.'
    : "Alerts show only on this page. Allow notifications in the browser's site settings.";
}

/**
 * How to be reached with the app closed. Mail is offered from the first rule until it is turned
 * down, and for as long as notifications are off.
 */
export function ReachOffer() {
  const { colors } = useTheme();
  const mail = useAlertMail();
  const { areOff, turnOn } = useNotificationPermission();
  const offersMail = mail.isAvailable && !mail.isOn && (areOff || !mail.wasDeclined);
  const isCoveredByMail = mail.isOn && mail.mode === 'mail';
  if (!offersMail && (!areOff || (isCoveredByMail && !turnOn))) {
    return null;
  }
  const actions: (ButtonProps | false | null)[] = [
    offersMail && { label: 'Email me', onPress: () => mail.set(true), busy: mail.isSaving },
    areOff && turnOn && { label: 'Allow notifications', variant: 'plain', onPress: turnOn },
    !areOff && { label: 'No thanks', variant: 'plain', onPress: mail.decline },
  ];
  return (
    <Card>
      <Box style={styles.row}>
        <Icon icon={areOff ? BellOff : Mail} color={areOff ? colors.fair : colors.accentText} />
        <Box style={styles.words}>
          <Text variant="heading" tone="strong">
            {offersMail ? 'Get alerts by email too?' : 'Notifications are off'}
          </Text>
          <Text tone="soft">{areOff ? whenNotificationsOff(turnOn !== null) : WHEN_CLOSED}</Text>
        </Box>
      </Box>
      {offersMail && mail.mode === 'terminal' && (
        <Text variant="caption" tone="faint">
          This server has no SMTP_URL, so it would print them in its terminal.
        </Text>
      )}
      {mail.error && <Banner kind="error" title="Not saved" message={mail.error} />}
      <Box style={styles.actions}>
        {actions.map(action => action && <Button key={action.label} compact {...action} />)}
      </Box>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
