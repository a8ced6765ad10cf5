import { NavigationContainer } from '@react-navigation/native';
import { joinWithDots } from '@stargazing/core/format';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AlertDelivery } from '@components/alerts/AlertDelivery';
import { ChatConnection } from '@components/chat/ChatConnection';
import { DoubleTapShield } from '@components/controls/DoubleTapShield';
import { ErrorBoundary } from '@components/feedback/ErrorBoundary';
import { StatusStrip } from '@components/feedback/StatusStrip';
import { RemainingInsets } from '@components/layout/RemainingInsets';
import { RedVeil } from '@components/redLight/RedVeil';
import { APP_NAME } from '@config/release';
import { useSessionUpkeep } from '@hooks/account/useSessionUpkeep';
import { useRedLight } from '@hooks/settings/useRedLight';
import { useTargetsUpkeep } from '@hooks/targets/useTargetsUpkeep';
import { useNavigationTheme } from '@navigation/appearance';
import { linking } from '@navigation/linking';
import { navigationRef, resumeNavigation } from '@navigation/navigationRef';
import { TopStack } from '@navigation/TopStack';
import { nowAndOnReturn, watchConnectivity } from '@services/connectivity';
import { queryClient } from '@services/queryClient';
import { restoreSession } from '@services/account/session';
import { sendSignOuts } from '@services/account/signOut';
import { useSession } from '@store/session';
import { makeStyles, redLightTheme, standardTheme, ThemeContext } from '@theme';

function WhileSignedIn() {
  useSessionUpkeep();
  useTargetsUpkeep();
  return (
    <>
      <ChatConnection />
      <AlertDelivery />
    </>
  );
}

const documentTitle = {
  formatter: (options?: { title?: string }, route?: { name: string }) =>
    joinWithDots(options?.title ?? route?.name, APP_NAME),
};

function Screens() {
  const navigationTheme = useNavigationTheme();
  const isSignedIn = useSession(session => session.profile !== null);
  useEffect(() => nowAndOnReturn(sendSignOuts), []);
  return (
    <>
      <StatusStrip />
      {/* Only the topmost of these takes the top inset. */}
      <RemainingInsets>
        {isSignedIn && <WhileSignedIn />}
        <RemainingInsets>
          <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            linking={linking}
            documentTitle={documentTitle}
            onReady={resumeNavigation}
            onStateChange={resumeNavigation}>
            <TopStack />
          </NavigationContainer>
        </RemainingInsets>
      </RemainingInsets>
    </>
  );
}

function Root() {
  const styles = useStyles();
  const redLight = useRedLight();
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void restoreSession().finally(() => setRestored(true));
    return watchConnectivity();
  }, []);

  return (
    <GestureHandlerRootView style={styles.page}>
      {/* An app cannot tint the status bar, so red light hides it. */}
      <StatusBar barStyle="light-content" hidden={redLight} />
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary>{restored && <Screens />}</ErrorBoundary>
        </QueryClientProvider>
      </SafeAreaProvider>
      <DoubleTapShield />
      <RedVeil />
    </GestureHandlerRootView>
  );
}

export function App() {
  const theme = useRedLight() ? redLightTheme : standardTheme;
  return (
    <ThemeContext value={theme}>
      <Root />
    </ThemeContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
