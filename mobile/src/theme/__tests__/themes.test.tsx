import { act, renderHook, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { setPreferences } from '@store/preferences';
import { useChosenTheme } from '@store/theme';
import { RIDGE, serverWithForecast } from '@testing/fakeForecast';
import { renderApp } from '@testing/renderApp';
import { createTheme, makeStyles, standardPalette, standardTheme, tint } from '@theme';

const allRed = createTheme(
  Object.fromEntries(Object.keys(standardPalette).map(name => [name, '#AA0000']))
);

function standardColoursOnScreen() {
  const drawn = screen.UNSAFE_root.findAll(node => typeof node.type === 'string')
    .flatMap(({ props }) => Object.values({ ...props, ...StyleSheet.flatten(props.style) }))
    .filter(value => typeof value === 'string')
    .join(' ');
  return Object.values(standardPalette).filter(
    colour => drawn.includes(colour) || drawn.includes(tint(colour, 0).slice(0, -2))
  );
}

afterEach(() => useChosenTheme.setState({ theme: standardTheme }));

test('a change of theme recolours the running app and leaves no colour behind', async () => {
  setPreferences({ detailLevel: 'photographer' });
  await renderApp({ server: serverWithForecast(), path: `sites/${RIDGE.id}` });
  await screen.findByTestId('night-chart');
  expect(standardColoursOnScreen()).toContain(standardPalette.good);

  act(() => useChosenTheme.setState({ theme: allRed }));
  expect(standardColoursOnScreen()).toEqual([]);
  expect(screen.getByTestId('verdict')).toBeOnTheScreen();
});

test('styles are made once for a theme, however many components use them', () => {
  const make = jest.fn(({ colors }) => ({ page: { backgroundColor: colors.page } }));
  const useStyles = makeStyles(make);
  expect(renderHook(useStyles).result.current).toBe(renderHook(useStyles).result.current);
  expect(make).toHaveBeenCalledTimes(1);
});
