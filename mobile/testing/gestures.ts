import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a control that is enabled, then presses it. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Sets a switch or a slider. */
export async function setValue(label: string, value: boolean | number) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', value));
}
