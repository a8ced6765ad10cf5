import { DarkTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { ErrorBoundary } from '@components/feedback/ErrorBoundary';
import { IconButton } from '@components/controls/IconButton';
import { fonts, makeThemed, spacing, typography } from '@theme';
import { useAppNavigation } from './routes';

// Each weight is its own family, so asking for a bolder one would thicken it twice.
const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

export const useNavigationTheme = makeThemed(({ colors }): Theme => ({
  ...DarkTheme,
  colors: {
    primary: colors.accentText,
    background: colors.page,
    card: colors.page,
    text: colors.textStrong,
    border: colors.edge,
    notification: colors.button,
  },
  fonts: {
    regular: face(fonts.regular),
    medium: face(fonts.medium),
    bold: face(fonts.semibold),
    heavy: face(fonts.bold),
  },
}));

// Phones draw their own Back button. The one that browsers get is too small for a thumb.
const BrowserBackButton = memo(function BrowserBackButtonView() {
  const navigation = useAppNavigation();
  return (
    <IconButton icon={ArrowLeft} label="Go back" onPress={navigation.goBack} style={styles.back} />
  );
});

const styles = StyleSheet.create({ back: { marginLeft: spacing.xs, marginRight: spacing.xs } });

const browserHeader = {
  headerLeft: ({ canGoBack }: { canGoBack?: boolean }) => canGoBack && <BrowserBackButton />,
  // Left alone, a long title makes room for only one button.
  headerTitleContainerStyle: { flex: 1 },
  headerRightContainerStyle: { flexGrow: 0, flexBasis: 'auto', paddingRight: spacing.xs },
};

const screenOptions = ({ theme }: { theme: Theme }): NativeStackNavigationOptions => ({
  ...(Platform.OS === 'web' && browserHeader),
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: theme.colors.text,
  headerTitleStyle: { ...face(fonts.bold), fontSize: typography.metric.fontSize },
});

/** The props that every stack shares. A screen that fails leaves its header and the tabs working. */
export const stackDefaults = {
  screenOptions,
  screenLayout: ({ children }: { children: ReactElement }) => (
    <ErrorBoundary>{children}</ErrorBoundary>
  ),
};
