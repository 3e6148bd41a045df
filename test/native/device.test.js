import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { DateInput } from '../../mobile/src/device/DateInput';
import { partOfText, pickList } from '../../mobile/src/device/importFiles';
import { device } from '../../mobile/src/device/parts';
import { pickPictures, shrink } from '../../mobile/src/device/pictures';
import { saveFile } from '../../mobile/src/device/saveFile';
import { onWakeUp } from '../../mobile/src/device/wakeUps';
import { uploadPhoto } from '../../mobile/src/services/fieldWork.js';
import { previewList } from '../../mobile/src/services/imports.js';
import { API_URL } from '../standIn/standIn';
import { tap } from './support/app';
import { phone, pictureAt, temporaryPicture } from './support/phone';

describe('an upload', () => {
  // jest-expo leaves Node's FormData in place. A phone has React Native's, patched and converted by Expo.
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  const { normalizeBodyInitAsync } = jest.requireActual('expo/src/winter/fetch/RequestUtils');
  const onTheWire = async (form) => new TextDecoder().decode((await normalizeBodyInitAsync(form)).body);
  beforeAll(() => void (globalThis.FormData = installFormDataPatch(PhoneFormData)));

  test('of a kept photo carries its name and bytes', async () => {
    const temporary = temporaryPicture(800, 600, 'jpeg');
    const content = new File(temporary).textSync();
    await device.photoFiles.keep(temporary, 'seal.jpg');
    expect(new File(temporary).exists).toBe(false);
    expect(await device.photoFiles.uriOf('seal.jpg')).toContain(Paths.document.uri);

    const sent = await onTheWire(uploadPhoto(await device.photoFiles.open('seal.jpg')).body);
    expect(sent).toContain('content-disposition: form-data; name="file"; filename="seal.jpg"');
    expect(sent).toContain(`\r\n\r\n${content}\r\n`);
    expect(await device.photoFiles.open('gone.jpg')).toBeNull();
  });

  test('of a picked list carries its choices and bytes, as often as it is sent', async () => {
    const picked = new File(Paths.cache, 'picked.csv');
    picked.write('Container\nCSQU3054383');
    phone.documents.mockResolvedValueOnce({
      canceled: false,
      assets: [{ uri: picked.uri, name: 'Vessel list.csv' }],
    });
    const { name, part } = await pickList();
    expect(name).toBe('Vessel list.csv');
    const sent = () =>
      onTheWire(previewList({ kind: 'vessel-list', part, choices: { sheet: 'Boxes' } }).body);
    expect(await sent()).toMatch(/name="sheet"\s+Boxes\s.*name="file"; filename=.*Container\nCSQU3054383/s);

    phone.documents.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickList()).toBeNull();
    expect(await sent()).toContain('CSQU3054383');
  });

  test('of pasted rows is UTF-8, and replaces the list before it', async () => {
    partOfText('An earlier and longer list');
    const { body } = previewList({ kind: 'manifest', part: partOfText('\ufeffMüller ₹') });
    expect(await onTheWire(body)).toContain('\r\n\r\n\ufeffMüller ₹\r\n');
  });

  test('cannot be made of the { uri } part that React Native’s own fetch takes', async () => {
    const { body } = uploadPhoto({ uri: temporaryPicture(800, 600), name: 'seal.jpg', type: 'image/jpeg' });
    await expect(onTheWire(body)).rejects.toThrow('Unsupported FormDataPart');
  });
});

test.each([
  [4000, 3000, 1600, 1200],
  [3000, 4000, 1200, 1600],
  [1601, 1601, 1600, 1600],
  [1600, 900, 1600, 900],
  [320, 240, 320, 240],
])('a HEIC of %i × %i becomes a JPEG of %i × %i', async (wide, high, width, height) => {
  expect(pictureAt(await shrink(temporaryPicture(wide, high), 'jpg'))).toEqual({
    width,
    height,
    format: 'jpeg',
  });
});

test('leaving the library without choosing is not taken for a denial', async () => {
  expect(await pickPictures(5)).toEqual([]);
  phone.askFor.mockResolvedValue({ granted: false });
  expect(await pickPictures(5)).toBeNull();
});

describe('the date picker', () => {
  const utc = (wallClock) => new Date(`${wallClock}Z`);

  /** Answers Android's dialogs in turn, or iOS's one calendar with the last answer. Gives what the field was told. */
  async function choose(props, answers) {
    for (const [action, wallClock] of Object.entries(answers))
      phone.dialog.mockResolvedValueOnce({ action, timestamp: utc(wallClock).getTime() });
    const onChange = jest.fn();
    render(<DateInput label="When" onChange={onChange} {...props} />);
    await tap('When');
    if (Platform.OS === 'ios') {
      const calendar = screen.UNSAFE_getAllByProps({ timeZoneName: 'UTC' }).at(-1);
      fireEvent(calendar, 'change', {
        nativeEvent: { timestamp: utc(Object.values(answers).at(-1)).getTime() },
      });
    }
    return onChange.mock.calls.flat();
  }

  test('gives a date that no time zone shifts', async () => {
    expect(await choose({ value: '2031-03-11' }, { dateSetAction: '2031-03-09T12:00' })).toEqual([
      '2031-03-09',
    ]);
  });

  test('asks for the date and then the time on Android, and for both at once on iOS', async () => {
    const answers = { dateSetAction: '2031-03-09T23:45', timeSetAction: '2031-03-09T00:15' };
    expect(await choose({ value: '2031-03-11T23:45', withTime: true }, answers)).toEqual([
      '2031-03-09T00:15',
    ]);
    const android = [
      ['RNCDatePicker', { value: utc('2031-03-11T23:45').getTime(), timeZoneName: 'UTC' }],
      ['RNCTimePicker', { value: utc('2031-03-09T23:45').getTime(), timeZoneName: 'UTC', is24Hour: true }],
    ];
    expect(phone.dialog.mock.calls).toMatchObject(Platform.select({ android, ios: [] }));
  });
});

test.each([
  ['release', 'https://cfs.example.com/api/v1/', 'starts'],
  ['release', 'http://cfs.example.com/api/v1', 'refuses to start'],
  ['release', undefined, 'refuses to start'],
  ['debug', 'http://192.168.1.20:4000/api/v1', 'starts'],
  ['debug', undefined, 'refuses to start'],
])('a %s build given %s %s', (build, apiUrl, outcome) => {
  const flag = jest.replaceProperty(globalThis, '__DEV__', build === 'debug');
  jest.isolateModules(() => {
    const setting = jest.replaceProperty(require('expo-constants').default.expoConfig, 'extra', { apiUrl });
    const { buildProblem } = require('../../mobile/src/device/apiUrl');
    for (const replaced of [flag, setting]) replaced.restore();
    expect(buildProblem).toEqual(outcome === 'starts' ? null : expect.stringContaining('https://'));
  });
});

test('NetInfo probes the station’s own server, and wakes the sender on a change or on coming to the front', async () => {
  const [{ reachabilityUrl, reachabilityTest }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityUrl).toBe(`${API_URL}/health`);
  expect(await reachabilityTest({ status: 200 })).toBe(true);

  const woken = jest.fn();
  const stop = onWakeUp(woken);
  for (const isConnected of [true, false, false, true]) phone.setConnected(isConnected);
  phone.bringAppToFront();
  stop();
  phone.bringAppToFront();
  expect(woken).toHaveBeenCalledTimes(3);
});

test('a paper goes to the share sheet, and the one before it is not left on a shared phone', async () => {
  const bytes = new TextEncoder().encode('%PDF-1.3');
  for (const name of ['INV-2031-00001.pdf', 'GP-2031-00001.pdf'])
    await saveFile({ name, mediaType: 'application/pdf', bytes });
  const [[earlier], [latest, options]] = phone.share.mock.calls;
  expect(new File(earlier).exists).toBe(false);
  expect([new File(latest).name, new File(latest).textSync()]).toEqual(['GP-2031-00001.pdf', '%PDF-1.3']);
  expect(options.mimeType).toBe('application/pdf');
});
