import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../mobile/src/navigation/routes';
import { everyScreen, subjectsIn } from '../support/everyScreen';
import { launch, launchAs, sees, seesNo, tap } from './support/app';
import { setWindow } from './support/phone';
import { openSampleStation } from './support/sample';

function expectScreenWith(words) {
  sees(words);
  seesNo('This screen ran into a fault');
}

const SCREENS = everyScreen({}).map(([route, , words], row) => [route, words, row]);

test('every route has a row', () => {
  expect(new Set(SCREENS.map(([route]) => route))).toEqual(new Set(Object.keys(ROUTES)));
});

// 3.571 is the largest of iOS's accessibility sizes. Android stops at 2.
describe.each([1, 3.571])('at font scale %s', (fontScale) => {
  beforeEach(() => setWindow({ fontScale }));

  test('SignIn shows its one button', async () => {
    await launch(await openSampleStation());
    expectScreenWith('Continue with company account');
  });

  test.each(SCREENS)('%s opens from its link and shows “%s”', async (_route, words, row) => {
    const station = await openSampleStation();
    const [, path] = everyScreen(await subjectsIn(station))[row];
    await launchAs(station, station.admin, path);
    expectScreenWith(words);
  });
});

test.each([
  ['operator', ['Home', 'Gate', 'Containers', 'Shed', 'Account']],
  ['cha', ['Home', 'CHA', 'Containers', 'Account']],
  ['accounts', ['Home', 'Containers', 'Invoices', 'Account']],
])('on a tablet, the %s role’s rail opens its own tabs', async (role, tabs) => {
  setWindow({ width: 1180, height: 820 });
  const station = await openSampleStation();
  await launchAs(station, station[role]);
  expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual(tabs);
  await tap(...tabs);
  expectScreenWith('Sign out');
});
