import { DarkTheme, type Theme } from '@react-navigation/native';
import type {
  NativeStackHeaderProps,
  NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ErrorBoundary } from '@components/feedback/ErrorBoundary';
import { fonts, makeThemed, typography } from '@theme';
import { BrowserHeader } from './BrowserHeader';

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

const browserHeader = ({ options, route, back }: NativeStackHeaderProps) => (
  <BrowserHeader
    title={options.title ?? route.name}
    canGoBack={back !== undefined}
    headerRight={options.headerRight}
  />
);

const screenOptions = ({ theme }: { theme: Theme }): NativeStackNavigationOptions => ({
  ...(Platform.OS === 'web' && { header: browserHeader }),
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
