import { touch, useTheme } from '@theme';
import type { SliderTrackProps } from './SliderTrack';

// The library's web slider has no keyboard control and tells screen readers no value.
export function SliderTrack({ label, valueText, onChange, ...props }: SliderTrackProps) {
  const { colors } = useTheme();
  const filled = `${(100 * (props.value - props.min)) / (props.max - props.min)}%`;
  const track = `linear-gradient(to right, ${colors.accent} ${filled}, ${colors.control} ${filled})`;
  const style = {
    height: touch.target,
    margin: 0,
    '--thumb': colors.textStrong,
    cursor: 'pointer',
  };
  return (
    <input
      {...props}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={event => onChange(event.target.valueAsNumber)}
      style={{ ...style, background: `${track} center / 100% 4px no-repeat` }}
    />
  );
}
