import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { Screen } from '@components/layout/Screen';
import { SettingsGroup } from '@components/layout/SettingsGroup';
import { SettingsRow } from '@components/controls/SettingsRow';
import { CREDITS } from '@config/credits';

export function CreditsScreen() {
  return (
    <Screen sky="trails">
      {CREDITS.map(({ title, sources }) => (
        <SettingsGroup key={title} title={title}>
          {sources.map(({ name, use, url }) => (
            <SettingsRow
              key={name}
              role="link"
              label={name}
              description={use}
              endIcon={ExternalLink}
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </SettingsGroup>
      ))}
    </Screen>
  );
}
