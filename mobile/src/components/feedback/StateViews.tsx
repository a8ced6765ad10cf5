import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { describeError, isUnreachable } from '@services/requestError';
import { layout, spacing, type Status } from '@theme';
import type { Action } from './Banner';
import { Button } from '@components/controls/Button';
import { Emblem } from '@components/content/Emblem';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action & { icon?: LucideIcon };
  status?: Status;
}

export function EmptyState({ icon, title, message, action, status = 'accent' }: EmptyStateProps) {
  return (
    <Box style={styles.state}>
      <Emblem icon={icon} status={status} size={72} />
      <Box role={status === 'poor' ? 'alert' : undefined} style={styles.words}>
        <Text role="heading" aria-level={2} variant="section" tone="strong" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="soft" align="center">
            {message}
          </Text>
        ) : null}
      </Box>
      {action && <Button {...action} style={styles.action} />}
    </Box>
  );
}

interface RetryProps {
  title?: string;
  onRetry?: () => unknown;
  retrying?: boolean;
}

const retryAction = ({ onRetry, retrying }: RetryProps) =>
  onRetry && { label: 'Retry', onPress: onRetry, busy: retrying };

/** For a screen with nothing saved to show while the server is out of reach. */
export function OfflineState({ title = "Can't reach the server", ...retry }: RetryProps) {
  return (
    <EmptyState
      icon={WifiOff}
      status="neutral"
      title={title}
      message="Check your connection, then try again."
      action={retryAction(retry)}
    />
  );
}

/** For a screen whose data failed to load. It words a lost connection apart from a refusal. */
export function ErrorState({
  error,
  title = 'That did not load',
  ...retry
}: RetryProps & { error: unknown }) {
  if (isUnreachable(error)) {
    return <OfflineState {...retry} />;
  }
  return (
    <EmptyState
      icon={CircleAlert}
      status="poor"
      title={title}
      message={describeError(error)}
      action={retryAction(retry)}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: layout.formWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  words: { alignSelf: 'stretch', gap: spacing.sm },
  action: { minWidth: 160, marginTop: spacing.sm },
});
