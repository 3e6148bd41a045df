import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../mobile/src/App';
import { device } from '../../../mobile/src/device/parts';
import { USER_KEY } from '../../../mobile/src/offline/session.js';
import { createStore } from '../../../mobile/src/offline/store.js';
import { faultsIn } from './faults';

/** Lets time pass on the phone, and checks what it then shows. Its timers are fake, so a slow machine changes nothing. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // React draws only as each turn ends, and what it draws may start a call in turn.
  for (let turn = 0; turn < 6; turn++) await act(() => jest.advanceTimersByTimeAsync(20));
  expect([screen.toJSON()].flat().flatMap(faultsIn)).toEqual([]);
}

/** Starts the app from cold, as index.js does, with the station's `fetch`. What the phone has stored is still there. */
export async function launch({ fetch }, link = null) {
  await cleanupAsync();
  Linking.getInitialURL.mockResolvedValue(link);
  const store = createStore({ ...device, fetch });
  render(<App store={store} />);
  await wait();
  return store;
}

/** The same on a phone where `caller` has signed in, opened by a link to `path`. */
export async function launchAs(station, { token, user }, path = '/') {
  await device.tokenStore.save(token);
  await device.storage.setItem(USER_KEY, JSON.stringify(user));
  return launch(station, `tallyshed:/${path}`);
}

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole(/^(button|radio|checkbox|tab)$/, { name }).at(-1));
    await wait();
  }
}

export async function fill(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export const sees = (...texts) =>
  texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

export const seesNo = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);

/** All that AsyncStorage holds, as text. */
export const stored = async () => (await device.storage.multiGet(await device.storage.getAllKeys())).join();
