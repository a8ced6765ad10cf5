import { act, renderHook, screen } from '@testing-library/react-native';
import { Platform, StatusBar, StyleSheet } from 'react-native';
import { setPreferences } from '@store/preferences';
import { RIDGE, serverWithForecast } from '@testing/fakeForecast';
import { renderApp } from '@testing/renderApp';
import { makeStyles, redLightPalette, standardPalette, tint } from '@theme';

function standardColoursOnScreen() {
  const drawn = screen.UNSAFE_root.findAll(node => typeof node.type === 'string')
    .flatMap(({ props }) => Object.values({ ...props, ...StyleSheet.flatten(props.style) }))
    .filter(value => typeof value === 'string')
    .join(' ');
  return Object.values(standardPalette).filter(
    colour => drawn.includes(colour) || drawn.includes(tint(colour, 0).slice(0, -2))
  );
}

test('red light recolours the running app and leaves no colour behind', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  setPreferences({ detailLevel: 'photographer' });
  await renderApp({ server: serverWithForecast(), path: `sites/${RIDGE.id}` });
  await screen.findByTestId('night-chart');
  expect(standardColoursOnScreen()).toContain(standardPalette.good);

  act(() => setPreferences({ redLight: true }));
  expect(standardColoursOnScreen()).toEqual([]);
  expect(screen.getByTestId('verdict')).toBeOnTheScreen();
  expect(screen.queryByTestId('background-image', { hidden: true })).toBeNull();
  expect(screen.getByTestId('red-veil', { hidden: true })).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(StatusBar).props.hidden).toBe(true);
});

test('red light keeps text at a contrast of 4.5, and a score on its dim box at 3', () => {
  const light = name =>
    0.2126 * ((parseInt(redLightPalette[name].slice(1, 3), 16) / 255 + 0.055) / 1.055) ** 2.4;
  const contrast = (ink, fill) => (light(ink) + 0.05) / (light(fill) + 0.05);
  const texts = ['text', 'textSoft', 'textFaint', 'link', 'good', 'fair', 'poor'];
  const onSurfaces = ['page', 'surface', 'muted', 'strip'].flatMap(fill =>
    texts.map(ink => contrast(ink, fill))
  );
  expect(Math.min(...onSurfaces, contrast('textStrong', 'button'))).toBeGreaterThanOrEqual(4.5);
  expect(contrast('onGoodFill', 'goodFill')).toBeGreaterThanOrEqual(3);
});

test('red light has no green or blue, and its scores dim from good to poor', () => {
  expect(Object.values(redLightPalette).filter(colour => !colour.endsWith('0000'))).toEqual([]);
  const { goodFill, fairFill, poorFill } = redLightPalette;
  expect([goodFill, fairFill, poorFill].sort()).toEqual([poorFill, fairFill, goodFill]);
});

test('styles are made once for a theme, however many components use them', () => {
  const make = jest.fn(({ colors }) => ({ page: { backgroundColor: colors.page } }));
  const useStyles = makeStyles(make);
  expect(renderHook(useStyles).result.current).toBe(renderHook(useStyles).result.current);
  expect(make).toHaveBeenCalledTimes(1);
});
