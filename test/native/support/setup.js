import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { phone, resetPhone } from './phone';

/** The native halves that jest-expo leaves empty. Each library's own JavaScript runs wherever it can. */

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: { scheme: 'tallyshed', extra: { apiUrl: require('../../standIn/standIn').API_URL } },
  },
}));

jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-secure-store', () => {
  const { phone } = require('./phone');
  const real = jest.requireActual('expo-secure-store');
  return {
    ...real,
    getItemAsync: async (key) => phone.keychain.get(key) ?? null,
    // The real function refuses a key that a keychain would.
    setItemAsync: (key, value) =>
      real.setItemAsync(key, value).then(() => void phone.keychain.set(key, value)),
    deleteItemAsync: async (key) => void phone.keychain.delete(key),
  };
});

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: (...request) => require('./phone').phone.browser(...request),
}));

jest.mock('expo-sharing', () => ({ shareAsync: (...request) => require('./phone').phone.share(...request) }));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: () => require('./phone').phone.documents() }));

jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const { phone, temporaryPicture } = require('./phone');
  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: temporaryPicture(4000, 3000) }),
    }));
    useEffect(() => void onCameraReady(), [onCameraReady]);
    return null;
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: () => phone.askFor('camera') } };
});

jest.mock('expo-image-picker', () => {
  const { phone } = require('./phone');
  return {
    requestMediaLibraryPermissionsAsync: () => phone.askFor('library'),
    // iOS may report a picture's size as 0.
    launchImageLibraryAsync: async () => ({
      assets: phone.library?.map((uri) => ({ uri, width: 0, height: 0 })) ?? null,
    }),
  };
});

jest.mock('expo-image-manipulator', () => {
  const { pictureAt, temporaryPicture } = require('./phone');
  const imageOf = ({ width, height }) => ({
    width,
    height,
    release() {},
    saveAsync: async ({ format }) => ({ uri: temporaryPicture(width, height, format) }),
  });
  const contextOf = (size) => ({
    release() {},
    renderAsync: async () => imageOf(size),
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      return contextOf({ width: width ?? size.width * scale, height: height ?? size.height * scale });
    },
  });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: (uri) => contextOf(pictureAt(uri)) },
  };
});

for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[name] = { open: (options) => phone.dialog(name, options) };

// Node's own json() makes its objects outside Jest's sandbox, where libraries no longer take them for plain ones.
globalThis.Response = class extends Response {
  json = async () => JSON.parse(await this.text());
};

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2031-03-11T08:00:00Z'), doNotFake: ['nextTick', 'queueMicrotask'] });
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockReset().mockImplementation();
  resetPhone();
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
  expect([...console.error.mock.calls, ...console.warn.mock.calls].map((call) => format(...call))).toEqual(
    [],
  );
});
