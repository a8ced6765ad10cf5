import { DarkTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '@components/ErrorBoundary';
import { colors, fonts, typography } from '@theme';

// Each weight is its own family, so asking for a bolder one would thicken it twice.
const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

export const navigationTheme: Theme = {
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
};

const screenOptions: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: colors.textStrong,
  headerTitleStyle: { ...face(fonts.bold), fontSize: typography.metric.fontSize },
};

/** The props that every stack shares. A screen that fails leaves its header and the tabs working. */
export const stackDefaults = {
  screenOptions,
  screenLayout: ({ children }: { children: ReactElement }) => (
    <ErrorBoundary>{children}</ErrorBoundary>
  ),
};
