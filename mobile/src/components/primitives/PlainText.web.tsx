import { createContext, use, type MouseEventHandler } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { elementProps } from './elementProps';

const IsInTextContext = createContext(false);

function cutToLines({ numberOfLines, style, ...props }: TextProps) {
  const lineCount = { WebkitLineClamp: numberOfLines } as TextStyle;
  return numberOfLines === 1
    ? elementProps('text one-line', { ...props, style })
    : elementProps('text few-lines', { ...props, style: [lineCount, style] });
}

export function PlainText(props: TextProps & { onPress?: MouseEventHandler }) {
  if (use(IsInTextContext)) {
    return <span {...elementProps('', props)} />;
  }
  const attributes = props.numberOfLines ? cutToLines(props) : elementProps('text', props);
  const element = props.onPress ? (
    <button type="button" onClick={props.onPress} {...attributes} />
  ) : (
    <div dir="auto" {...attributes} />
  );
  return typeof props.children === 'object' ? (
    <IsInTextContext value>{element}</IsInTextContext>
  ) : (
    element
  );
}
