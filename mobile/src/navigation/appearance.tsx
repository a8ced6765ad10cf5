import { DarkTheme, type NavigationState, type Route, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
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

const IS_BROWSER = Platform.OS === 'web';

// A new style in the options would draw every screen's frame again at each step in a stack.
const headerTitleStyle = { ...face(fonts.bold), fontSize: typography.metric.fontSize };

const screenOptions = ({ theme }: { theme: Theme }): NativeStackNavigationOptions => ({
  headerShown: !IS_BROWSER,
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: theme.colors.text,
  headerTitleStyle,
});

interface LayoutProps {
  options: NativeStackNavigationOptions;
  route: Route<string>;
  navigation: { getState(): NavigationState };
  children: ReactElement;
}

// A screen that fails leaves its header and the tabs working.
const guarded = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

const underBrowserHeader = ({ options, route, navigation, children }: LayoutProps) => (
  <>
    <BrowserHeader
      title={options.title ?? route.name}
      canGoBack={navigation.getState().routes[0]?.key !== route.key}
      headerRight={options.headerRight}
    />
    {guarded({ children })}
  </>
);

/** The props that every stack shares. */
export const stackDefaults = {
  screenOptions,
  screenLayout: IS_BROWSER ? underBrowserHeader : guarded,
};

/** The props of a group of screens that have no header. */
export const headerless = { screenOptions: { headerShown: false }, screenLayout: guarded };
