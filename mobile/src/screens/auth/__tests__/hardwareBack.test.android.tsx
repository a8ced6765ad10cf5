import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { press } from '@testing/gestures';
import { renderApp } from '@testing/renderApp';

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test("Android's Back steps through Onboarding before it closes the app", async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await renderApp({ signedIn: false });
  await press('Continue');
  await pressBack();
  expect(screen.getByText('Is tonight worth it?')).toBeOnTheScreen();
  expect(exit).not.toHaveBeenCalled();
  await pressBack();
  expect(exit).toHaveBeenCalledTimes(1);
});
