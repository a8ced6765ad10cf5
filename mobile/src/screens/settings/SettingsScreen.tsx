import { WIND_UNITS, windUnitOf } from '@stargazing/core/format';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import Ruler from 'lucide-react-native/icons/ruler';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet } from 'react-native';
import { Badge } from '@components/content/Badge';
import { Dialog } from '@components/feedback/Dialog';
import { DisplayNameDialog } from '@components/account/DisplayNameDialog';
import { ReportsRow } from '@components/chat/ReportsRow';
import { RedLightRow } from '@components/redLight/RedLightRow';
import { StoredPositionSettings } from '@components/account/StoredPositionSettings';
import { Screen } from '@components/layout/Screen';
import { SegmentedControl } from '@components/controls/SegmentedControl';
import { SettingsGroup } from '@components/layout/SettingsGroup';
import { SettingsRow } from '@components/controls/SettingsRow';
import { SwitchRow } from '@components/controls/SwitchRow';
import { Text } from '@components/content/Text';
import { APP_NAME, APP_VERSION } from '@config/release';
import { useProfileAndDisplaySettings } from '@hooks/settings/useProfileAndDisplaySettings';
import type { ScreenProps } from '@navigation/routes';

const UNITS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const WINDS = (['kmh', 'mph', 'ms', 'knots'] as const).map(value => ({
  value,
  label: WIND_UNITS[value].name,
}));

const CLOCKS = [
  { value: 'h24', label: '24h' },
  { value: 'h12', label: '12h' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const settings = useProfileAndDisplaySettings();
  const { profile, isPremium, planName, choose, dialog, openDialog, closeDialog } = settings;

  return (
    <Screen sky="trails">
      <SettingsGroup>
        <SettingsRow
          icon={UserRound}
          label={profile.displayName}
          description={profile.email}
          aria-label={`Change display name: ${profile.displayName}, ${profile.email}`}
          endIcon={Pencil}
          onPress={() => openDialog('rename')}
        />
      </SettingsGroup>

      <SettingsGroup
        title="Display"
        footer={
          settings.choicesAwaitNetwork
            ? 'Saved on this device. Your account gets it when you are back online.'
            : undefined
        }>
        <SwitchRow
          icon={Moon}
          label="Dark mode"
          description="Hides the background images"
          value={profile.darkMode}
          onChange={darkMode => choose({ darkMode })}
        />
        <RedLightRow />
        <SettingsRow icon={Ruler} label="Units">
          <SegmentedControl
            label="Units"
            options={UNITS}
            value={profile.units}
            onChange={units => choose({ units })}
            style={styles.choice}
          />
        </SettingsRow>
        <SettingsRow icon={Wind} label="Wind">
          <SegmentedControl
            label="Wind unit"
            options={WINDS}
            value={windUnitOf(profile)}
            onChange={windUnit => choose({ windUnit })}
          />
        </SettingsRow>
        <SettingsRow icon={Clock} label="Clock">
          <SegmentedControl
            label="Clock"
            options={CLOCKS}
            value={profile.clock}
            onChange={clock => choose({ clock })}
            style={styles.choice}
          />
        </SettingsRow>
      </SettingsGroup>

      <SettingsGroup title="Premium">
        <SettingsRow
          icon={Sparkles}
          label="Subscription"
          onPress={() => navigation.navigate('Subscription')}>
          {planName && <Badge label={planName} status={isPremium ? 'good' : 'neutral'} />}
        </SettingsRow>
        <SettingsRow
          icon={SlidersHorizontal}
          label="Personal thresholds"
          description={isPremium ? 'Cloud, moon, wind and darkness' : 'Part of Premium'}
          endIcon={isPremium ? undefined : Lock}
          onPress={() => navigation.navigate(isPremium ? 'Thresholds' : 'Paywall')}
        />
      </SettingsGroup>

      <SettingsGroup title="More">
        <SettingsRow
          icon={UserX}
          label="Blocked people"
          value={profile.blockedIds.length > 0 ? String(profile.blockedIds.length) : undefined}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        {profile.isModerator && <ReportsRow onPress={() => navigation.navigate('Reports')} />}
        <SettingsRow
          icon={BookOpen}
          label="Credits"
          description="Where the data comes from"
          onPress={() => navigation.navigate('Credits')}
        />
      </SettingsGroup>

      <StoredPositionSettings />

      <SettingsGroup title="Account">
        <SettingsRow
          icon={LogOut}
          label="Sign out"
          endIcon={null}
          onPress={() => openDialog('signOut')}
        />
        <SettingsRow
          icon={Trash}
          label="Delete account"
          danger
          endIcon={null}
          onPress={() => openDialog('delete')}
        />
      </SettingsGroup>

      <Text variant="caption" tone="soft" align="center">
        {APP_NAME} {APP_VERSION}
      </Text>

      <DisplayNameDialog visible={dialog === 'rename'} onClose={closeDialog} />
      <Dialog
        visible={dialog === 'signOut'}
        title="Sign out?"
        message="Your sites and alert rules stay in your account. This device stops getting alerts, and forgets its saved forecasts, starred targets and any unsent messages."
        actions={[{ label: 'Sign out of this device', onPress: settings.signOut }]}
        onClose={closeDialog}
      />
      <Dialog
        visible={dialog === 'delete'}
        title="Delete your account?"
        message="This removes your profile, email, sites, alert rules and Premium for good. Your chat messages stay, under the name “Deleted user”."
        error={settings.deleteFailure}
        actions={[
          {
            label: 'Delete for good',
            variant: 'danger',
            onPress: settings.deleteAccount,
            busy: settings.deleting,
          },
        ]}
        onClose={closeDialog}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ choice: { minWidth: 152 } });
