import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@components/content/Text';
import { IconButton } from '@components/controls/IconButton';
import { Box } from '@components/primitives/Box';
import { makeStyles, spacing, typography } from '@theme';
import { useAppNavigation } from './routes';

const HEIGHT = 48;

interface BrowserHeaderProps extends Pick<NativeStackNavigationOptions, 'headerRight'> {
  title: string;
  canGoBack: boolean;
}

/** Phones draw their own header. The navigator's browser one is slow, with a small Back button. */
export const BrowserHeader = memo(function BrowserHeaderView(props: BrowserHeaderProps) {
  const { title, canGoBack, headerRight } = props;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const safeArea = {
    height: HEIGHT + top,
    paddingTop: top,
    paddingLeft: spacing.xs + left,
    paddingRight: spacing.xs + right,
  };
  return (
    <Box style={[safeArea, styles.header]}>
      {canGoBack && <IconButton icon={ArrowLeft} label="Go back" onPress={navigation.goBack} />}
      <Text
        role="heading"
        aria-level={1}
        variant="section"
        tone="strong"
        numberOfLines={1}
        style={[styles.title, canGoBack && styles.afterButton]}>
        {title}
      </Text>
      {headerRight?.({ canGoBack })}
    </Box>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.edge,
  },
  title: {
    flex: 1,
    marginLeft: spacing.md,
    marginRight: spacing.xs,
    fontSize: typography.metric.fontSize,
  },
  afterButton: { marginLeft: spacing.sm },
}));
