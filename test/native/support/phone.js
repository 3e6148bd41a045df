import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import { AppState, Dimensions, Linking } from 'react-native';

/** The phone around the app: what it holds, what its owner answers, and the events that it sends. */
export const phone = {};

export function setWindow(size) {
  const window = { width: 360, height: 740, scale: 3, fontScale: 1, ...size };
  Dimensions.set({ window, screen: window });
}

export function resetPhone() {
  const events = new EventEmitter();
  function listen(name, listener) {
    events.on(name, listener);
    return { remove: () => void events.off(name, listener) };
  }
  Linking.addEventListener.mockImplementation(listen);
  AppState.addEventListener.mockImplementation(listen);
  NetInfo.addEventListener.mockImplementation((listener) => listen('network', listener).remove);
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  setWindow();
  Object.assign(phone, {
    keychain: new Map(),
    library: null,
    askFor: jest.fn(async () => ({ granted: true })),
    browser: jest.fn(),
    dialog: jest.fn(),
    documents: jest.fn(),
    share: jest.fn(),
    followLink: (url) => events.emit('url', { url }),
    setConnected: (isConnected) => events.emit('network', { isConnected }),
    bringAppToFront: () => events.emit('change', 'active'),
  });
}

/** A picture here is a file that states its own size and format. */
export function temporaryPicture(width, height, format = 'heic') {
  const file = new File(Paths.cache, `${randomUUID()}.${format}`);
  file.write(JSON.stringify({ width, height, format }));
  return file.uri;
}

export const pictureAt = (uri) => JSON.parse(new File(uri).textSync());
