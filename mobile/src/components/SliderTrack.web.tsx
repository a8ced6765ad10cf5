import { colors, touch } from '@theme';
import type { SliderTrackProps } from './SliderTrack';

// The library's web slider has no keyboard control and tells screen readers no value.
export function SliderTrack({ label, valueText, onChange, ...props }: SliderTrackProps) {
  return (
    <input
      {...props}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={event => onChange(event.target.valueAsNumber)}
      style={style}
    />
  );
}

const style = { height: touch.target, margin: 0, accentColor: colors.accent, cursor: 'pointer' };
