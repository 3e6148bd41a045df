import { MESSAGES } from '@tallyshed/domain/words';
import { act } from '@testing-library/react-native';
import { openStandInStation } from '../standIn/station';
import { launch, launchAs, sees, stored, tap, wait } from './support/app';
import { phone } from './support/phone';

const [CONTINUE, HOME] = ['Continue with company account', 'Awaiting customs'];

let station;
beforeEach(() => void (station = openStandInStation()));

const linkFor = (email) => station.passSignInPage(phone.browser.mock.lastCall[0], email);

async function signInAs(email) {
  phone.browser.mockImplementation(async () => ({ type: 'success', url: linkFor(email) }));
  await tap(CONTINUE);
}

/** Android gives up on the page as soon as the app comes to the front, as after reading the mail. */
async function leaveThePage() {
  phone.browser.mockResolvedValue({ type: 'dismiss' });
  await tap(CONTINUE);
}

async function follow(link) {
  act(() => void phone.followLink(link));
  await wait();
}

test('signing in leads to Home, keeps the token only in the keychain, and lasts through a restart offline', async () => {
  await launch(station);
  await signInAs('operator@sample.test');
  sees(HOME);
  expect(phone.browser).toHaveBeenCalledWith(
    expect.stringContaining(`${station.apiUrl}/auth/authorize?`),
    'tallyshed://signed-in',
    expect.objectContaining({ preferEphemeralSession: true }),
  );
  const [token] = phone.keychain.values();
  expect(station.records.sessions.get(token)).toBe(station.operator.user);
  expect(await stored()).not.toContain(token);

  station.fail('offline');
  await launch(station);
  sees(HOME, /^Offline/);
});

test('the link signs in after the page was dismissed, and opening it again resumes the same attempt', async () => {
  await launch(station);
  await leaveThePage();
  await leaveThePage();
  const [[first], [second]] = phone.browser.mock.calls;
  expect(second).toBe(first);
  await follow(linkFor('operator@sample.test'));
  sees(HOME);
});

test('the link signs in when it starts the app from cold, and not again after signing out', async () => {
  await launch(station);
  await leaveThePage();
  await launch(station, linkFor('operator@sample.test'));
  sees(HOME);
  const [token] = phone.keychain.values();
  await tap('Account', 'Sign out');
  sees(CONTINUE);
  expect([phone.keychain.size, station.records.sessions.has(token)]).toEqual([0, false]);
});

test('a link that answers another attempt is ignored', async () => {
  await launch(station);
  await leaveThePage();
  await follow(linkFor('admin@sample.test').replace(/state=\w+/, 'state=another'));
  sees(CONTINUE);
  expect(station.records.grants.size).toBe(1);
});

test('a sign-in link that arrives late leaves the person where they are', async () => {
  await launchAs(station, station.operator, '/sync');
  await follow('tallyshed://signed-in?code=used&state=old');
  sees('Everything is sent');
});

test('an unknown account is told that access is not granted', async () => {
  await launch(station);
  await signInAs('stranger@sample.test');
  sees(MESSAGES.accessNotGranted, CONTINUE);
});

test('an account that is deactivated mid-shift returns to Sign-in, and its cache is gone', async () => {
  const box = await station.add();
  await launchAs(station, station.operator);
  expect(await stored()).toContain(box.number);
  station.operator.user.active = false;
  phone.bringAppToFront();
  await wait();
  sees(MESSAGES.accessNotGranted, CONTINUE);
  expect(await stored()).not.toContain(box.number);
});

test('an expired session returns to Sign-in with its work kept, and sends it on signing in again', async () => {
  const box = await station.boxAt('IN_YARD');
  await launchAs(station, station.operator, `/containers/${box.id}/movement`);
  station.fail(401);
  await tap('Save');
  sees('Your session has ended. Sign in again.', '1 entry is waiting on this device');

  station.recover();
  await signInAs('operator@sample.test');
  const { movements } = await station.read(box);
  expect(movements.slice(3)).toMatchObject([{ type: 'YARD_SHIFT', userId: station.operator.user.id }]);
});
