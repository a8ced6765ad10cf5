import { elementProps } from './elementProps';
import type { BoxProps } from './props';

export function Box(props: BoxProps) {
  return <div {...elementProps('box', props)} />;
}
