import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { standardTheme, type Theme } from './colors';

export const ThemeContext = createContext(standardTheme);

export const useTheme = (): Theme => use(ThemeContext);

/** A hook for a value that is made from the theme: once for each theme, not for each render. */
export function makeThemed<Value>(make: (theme: Theme) => Value): () => Value {
  const made = new WeakMap<Theme, Value>();
  return function useThemed() {
    const theme = useTheme();
    const value = made.get(theme) ?? make(theme);
    made.set(theme, value);
    return value;
  };
}

/** `StyleSheet.create` for styles that hold a colour. It returns the hook that reads them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>
): () => Styles {
  return makeThemed(theme => StyleSheet.create(make(theme)));
}
