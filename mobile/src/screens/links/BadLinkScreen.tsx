import Unlink from 'lucide-react-native/icons/unlink';
import { Screen } from '@components/layout/Screen';
import { EmptyState } from '@components/feedback/StateViews';
import type { ScreenProps } from '@navigation/routes';

export function BadLinkScreen({ navigation }: ScreenProps<'BadLink'>) {
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title="This link leads nowhere"
        message="It may be mistyped, or made for another version of the app."
        action={{
          label: 'Go to Locations',
          onPress: () => navigation.popTo('Tabs', { screen: 'LocationsTab' }),
        }}
      />
    </Screen>
  );
}
