import type { MouseEventHandler } from 'react';
import { Pressable } from 'react-native';
import { useLongPress } from '@hooks/common/useLongPress';
import { elementProps } from './elementProps';
import type { PressAreaProps } from './props';

function LongPressArea(props: PressAreaProps) {
  return <Pressable {...props} {...useLongPress(props.onLongPress)} />;
}

export function PressArea(props: PressAreaProps & { onPress?: MouseEventHandler }) {
  const { disabled, onPress, onLongPress } = props;
  // Not the `disabled` attribute, which would take the keyboard's focus from a busy button.
  return onLongPress ? (
    <LongPressArea {...props} />
  ) : (
    <button
      type="button"
      aria-disabled={disabled || undefined}
      onClick={disabled ? undefined : onPress}
      {...elementProps('box', props)}
    />
  );
}
