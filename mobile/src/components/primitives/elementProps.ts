import type { CSSProperties } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import type { AriaProp, SharedProp } from './props';

// react-native-web's StyleSheet is also the function that its own components resolve styles with.
const resolveStyle = StyleSheet as unknown as (
  style: TextProps['style']
) => [classes: string, inline: CSSProperties | null];

/** For the browser twins: the attributes of a plain element. `index.html` holds the base classes. */
export function elementProps(baseClass: string, props: Pick<TextProps, SharedProp>) {
  const [classes, style] = resolveStyle(props.style);
  const attributes: Record<string, unknown> = {
    className: `${baseClass} ${classes}`,
    style,
    role: props.role,
    children: props.children,
    'data-testid': props.testID,
  };
  for (const name in props) {
    if (name.startsWith('aria-')) {
      attributes[name] = props[name as AriaProp];
    }
  }
  return attributes;
}
