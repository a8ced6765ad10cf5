import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { Toggle, type ToggleProps } from './Toggle';

type SwitchRowProps = ToggleProps & Pick<SettingsRowProps, 'description' | 'icon'>;

export function SwitchRow({ description, icon, ...toggle }: SwitchRowProps) {
  return (
    <SettingsRow label={toggle.label} description={description} icon={icon}>
      <Toggle {...toggle} />
    </SettingsRow>
  );
}
