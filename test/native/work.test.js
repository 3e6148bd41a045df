import AsyncStorage from '@react-native-async-storage/async-storage';
import { MESSAGES } from '@tallyshed/domain/words';
import { screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import * as kit from '../../mobile/src/components/Text';
import { photoFiles } from '../../mobile/src/device/photoFiles';
import { openStandInStation } from '../standIn/station';
import { fill, launch, launchAs, sees, seesNo, stored, tap, wait } from './support/app';
import { phone, pictureAt, temporaryPicture } from './support/phone';

const { Text } = kit;
const drawText = jest.spyOn(kit, 'Text');
const saveItem = AsyncStorage.setItem.getMockImplementation();

let station;
beforeEach(() => {
  station = openStandInStation();
  drawText.mockClear().mockImplementation(Text);
  AsyncStorage.setItem.mockImplementation(saveItem);
});

async function openYardShift() {
  const box = await station.boxAt('IN_YARD');
  await launchAs(station, station.operator, `/containers/${box.id}`);
  await tap('Record movement');
  await fill('Yard slot', 'A-02-03-1');
  return box;
}

const yardShifts = () => station.records.movements.filter(({ type }) => type === 'YARD_SHIFT');
const timeline = () => within(screen.getByLabelText('Timeline'));

async function setAirplaneMode(on) {
  if (on) station.fail('offline');
  else station.recover();
  phone.setConnected(!on);
  await wait();
}

test('acceptance check 10: a yard shift in airplane mode is pending, then syncs onto the timeline', async () => {
  await openYardShift();
  await setAirplaneMode(true);
  await tap('Save');
  expect(timeline().getByText('Pending sync')).toBeOnTheScreen();
  expect(yardShifts()).toEqual([]);

  await setAirplaneMode(false);
  seesNo('Pending sync');
  expect(timeline().getByText(/A-02-03-1/)).toBeOnTheScreen();
  expect(yardShifts()).toMatchObject([{ location: 'A-02-03-1', userId: station.operator.user.id }]);
});

test('acceptance check 11: with camera and photos denied, a movement saves with “No photos attached”', async () => {
  phone.askFor.mockResolvedValue({ granted: false });
  await openYardShift();
  expect(phone.askFor).not.toHaveBeenCalled();
  await tap('Camera');
  sees(/You can still choose from the library/);
  await tap('Library');
  sees(/You can save without photos/);
  await tap('Save');
  sees(/^Yard shift saved .* No photos attached$/);
  expect(yardShifts()).toMatchObject([{ photoUrls: [] }]);
});

test('photos wait under their names alone, outlive a restart, and leave the phone once attached', async () => {
  await openYardShift();
  await setAirplaneMode(true);
  phone.library = [temporaryPicture(600, 800)];
  await tap('Camera', 'Take photo', 'Library', 'Save');
  const names = (await photoFiles.names()).sort();
  expect((await Promise.all(names.map(photoFiles.uriOf))).map(pictureAt)).toEqual([
    { width: 1600, height: 1200, format: 'jpeg' },
    { width: 600, height: 800, format: 'jpeg' },
  ]);
  expect(await stored()).toContain(names[0]);
  expect(await stored()).not.toContain('file:');

  station.recover();
  await launch(station);
  expect(yardShifts().map(({ photoUrls }) => photoUrls.length)).toEqual([2]);
  expect(await photoFiles.names()).toEqual([]);
});

test('a movement that the server refuses stays on its form with the reason', async () => {
  await openYardShift();
  station.fail(422, 'POST /containers/:id/movements');
  await tap('Save');
  sees(MESSAGES.notAllowed);
  expect(screen.getByLabelText('Yard slot')).toHaveDisplayValue('A-02-03-1');
});

test('a full device says so and keeps the form, which saves once there is room', async () => {
  await openYardShift();
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full (code 13 SQLITE_FULL)'));
  await tap('Save');
  sees(/^This device is full/);
  seesNo(/Pending sync/);
  expect(screen.getByLabelText('Yard slot')).toHaveDisplayValue('A-02-03-1');

  AsyncStorage.setItem.mockImplementation(saveItem);
  await tap('Save');
  expect(yardShifts()).toMatchObject([{ location: 'A-02-03-1' }]);
});

describe('editing a container', () => {
  let box;
  beforeEach(async () => {
    box = await station.add();
    await launchAs(station, station.operator, `/containers/${box.id}/edit`);
    await fill('Seal number', 'SL-NEW');
  });

  test('a call that gets no answer for 15 seconds offers a retry', async () => {
    station.fail('timeout', 'PATCH /containers/:id');
    await tap(/^Save/);
    await wait(14_000);
    seesNo('Retry');
    await wait(1000);
    sees('The server did not answer within 15 seconds.');

    station.recover();
    await tap('Retry');
    expect(await station.read(box)).toMatchObject({ sealNo: 'SL-NEW', version: 2 });
  });

  test('the second of two saves is told of the conflict, and can keep both changes', async () => {
    await station.admin.patch(`/containers/${box.id}`, { version: 1, consignee: 'Another consignee' });
    await tap(/^Save/);
    sees(MESSAGES.staleVersion);
    await tap(/^Reload/, /^Save/);
    expect(await station.read(box)).toMatchObject({ sealNo: 'SL-NEW', consignee: 'Another consignee' });
  });
});

test('a crash in one screen shows a way back, and the queue is still sent', async () => {
  await openYardShift();
  await setAirplaneMode(true);
  await tap('Save', 'Back');
  drawText.mockImplementation((props) => {
    if (props.children === 'Sign out') throw new Error('A fault in one screen');
    return Text(props);
  });
  await tap('Account');
  sees('This screen ran into a fault');
  expect(console.error).toHaveBeenCalledTimes(1);
  console.error.mockClear();

  await tap('Go to Home');
  sees('Awaiting customs', /1 waiting/);
  await setAirplaneMode(false);
  expect(yardShifts()).toHaveLength(1);
});

async function openTally(lineCount) {
  const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
  const lines = station.manifest(box, lineCount);
  await launchAs(station, station.operator, `/containers/${box.id}/tally`);
  await tap(/^Shed location/, 'S-01');
  return lines.map(({ marks }) => marks);
}

test('in a tally of 500 lines, confirming one redraws only that line and the totals', async () => {
  const marks = await openTally(500);
  const texts = () => screen.UNSAFE_getAllByType(kit.Text);
  expect(texts().filter(({ props }) => marks.includes(props.children)).length).toBeLessThan(30);

  drawText.mockClear();
  await tap(`Confirm ${marks[2]}`);
  const drawn = drawText.mock.calls.map(([props]) => props);

  let line = screen.getByLabelText(`Undo ${marks[2]}`);
  while (!within(line).queryByText(marks[2])) line = line.parent;
  const expected = [line, screen.getByLabelText('Totals')].flatMap((part) => part.findAllByType(kit.Text));
  expect(drawn.map(({ children }) => children)).toEqual(expected.map(({ props }) => props.children));
  sees('1/500');
});

test('a question over a sheet closes with it, and on iOS is never a second Modal', async () => {
  await openTally(1);
  await tap('Add cargo');
  await fill('Marks', 'EXTRA/1');
  await tap('Close');
  sees('Leave without saving?');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.select({ ios: 1, android: 2 }));
  // So soon, this is the second half of a double tap.
  await tap('Leave');
  sees('Leave without saving?');
  await wait(1000);
  await tap('Leave');
  seesNo('Leave without saving?');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});
