import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../src/App';

/** Does something to the app, and lets the frame after it pass. */
async function perform(action) {
  await act(async () => action());
  await act(() => new Promise(requestAnimationFrame));
}

export const tap = element => perform(() => fireEvent.press(element));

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
  await tap(await screen.findByRole(role, { name, disabled: false }));
}

export const choose = name => press(name, 'radio');

export const openTab = name => press(new RegExp(`^${name}(, tab.*)?$`), /^(button|tab)$/);

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await perform(() => fireEvent.changeText(field, text));
}

export const returnToApp = device => perform(device.returnToForeground);
