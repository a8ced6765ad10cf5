import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRedLight } from '@hooks/settings/useRedLight';
import { OnboardingScreen } from '@screens/auth/OnboardingScreen';
import { SignInScreen } from '@screens/auth/SignInScreen';
import { BadLinkScreen } from '@screens/links/BadLinkScreen';
import { PaywallScreen } from '@screens/premium/PaywallScreen';
import { usePreferences } from '@store/preferences';
import { useSession } from '@store/session';
import { headerless, stackDefaults } from './appearance';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const { Navigator, Group, Screen } = createNativeStackNavigator<StackRoutes>();

/** Picks Onboarding, Sign-in or the tabs. A link that is opened signed out resumes after sign-in. */
export function TopStack() {
  const signedIn = useSession(session => session.profile !== null);
  const onboarded = usePreferences(preferences => preferences.onboarded);
  const redLight = useRedLight();
  // The home bar and Android's buttons are white, and an app cannot tint them.
  const screenOptions: typeof stackDefaults.screenOptions = props => ({
    ...stackDefaults.screenOptions(props),
    autoHideHomeIndicator: redLight,
    navigationBarHidden: redLight,
  });
  return (
    <Navigator
      {...stackDefaults}
      screenOptions={screenOptions}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled">
      {signedIn ? (
        <>
          <Group {...headerless}>
            <Screen name="Tabs" component={Tabs} />
          </Group>
          <Screen name="Paywall" component={PaywallScreen} options={{ title: 'Premium' }} />
          <Screen name="BadLink" component={BadLinkScreen} options={{ title: 'Link not found' }} />
        </>
      ) : (
        <Group {...headerless}>
          {onboarded ? (
            <Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
          ) : (
            <Screen name="Onboarding" component={OnboardingScreen} options={{ title: 'Welcome' }} />
          )}
        </Group>
      )}
    </Navigator>
  );
}
