import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../src/App';

/** Launches the app on a device, and waits for its first screen. */
export async function launch(device) {
  await renderAsync(<App services={device} />);
  await screen.findAllByRole('heading');
  return device;
}

export async function relaunch(device) {
  await screen.unmountAsync();
  await launch(device);
}

/** Waits for an enabled control and presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export const choose = name => press(name, 'radio');

export const openTab = name => press(new RegExp(`^${name}(, tab.*)?$`), /^(button|tab)$/);

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const returnToApp = device => act(async () => device.returnToForeground());
