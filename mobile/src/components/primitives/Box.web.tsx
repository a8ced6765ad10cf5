import type { ViewProps } from 'react-native';
import { elementProps } from './elementProps';

export function Box(props: ViewProps) {
  return <div {...elementProps('box', props)} />;
}
