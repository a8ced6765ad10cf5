import { createContext, use, type MouseEventHandler } from 'react';
import type { TextStyle } from 'react-native';
import { elementProps } from './elementProps';
import type { PlainTextProps } from './props';

const IsInTextContext = createContext(false);

function cutToLines(props: PlainTextProps) {
  const lineCount = { WebkitLineClamp: props.numberOfLines } as TextStyle;
  return props.numberOfLines === 1
    ? elementProps('text one-line', props)
    : elementProps('text few-lines', { ...props, style: [lineCount, props.style] });
}

export function PlainText(props: PlainTextProps & { onPress?: MouseEventHandler }) {
  if (use(IsInTextContext)) {
    return <span {...elementProps('', props)} />;
  }
  const attributes = props.numberOfLines ? cutToLines(props) : elementProps('text', props);
  const element = props.onPress ? (
    <button dir="auto" type="button" onClick={props.onPress} {...attributes} />
  ) : (
    <div dir="auto" {...attributes} />
  );
  return typeof props.children === 'object' ? (
    <IsInTextContext value>{element}</IsInTextContext>
  ) : (
    element
  );
}
