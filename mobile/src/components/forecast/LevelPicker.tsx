import { useDetailLevel } from '@hooks/forecast/useDetailLevel';
import { setPreferences } from '@store/preferences';
import { SegmentedControl } from '@components/controls/SegmentedControl';

const LEVELS = [
  { value: 'casual', label: 'Casual' },
  { value: 'observer', label: 'Observer' },
  { value: 'photographer', label: 'Astrophoto' },
] as const;

export function LevelPicker() {
  return (
    <SegmentedControl
      label="Level of detail"
      options={LEVELS}
      value={useDetailLevel().level}
      onChange={detailLevel => setPreferences({ detailLevel })}
    />
  );
}
