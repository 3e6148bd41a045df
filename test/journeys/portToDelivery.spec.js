import { pdfPages } from '../support/files.js';
import { expect, test } from './fixtures.js';
import { deliver, fillContainer, saveMovement, signOut, typesOf } from './work.js';

const [FCL, LCL] = ['CSQU3054383', 'GYOU4047990'];

test('an FCL box and an LCL box go from the port to delivery, by the screens alone', async ({
  station,
  arrive,
}) => {
  const person = await arrive(station, null);
  async function as(role, work) {
    await person.signIn(`${role}@sample.test`, station.mailer.messages);
    await person.sees('Awaiting customs');
    for (const number of [FCL, LCL]) await work(number);
    await signOut(person);
  }

  await as('operator', async (number) => {
    await person.go('/containers');
    await person.tap('New container');
    await fillContainer(person, { number, loadType: number === FCL ? 'FCL' : 'LCL' });
    await person.tap(/^CHA firm/, /^Anchor Clearing/, 'Save');
    await expect(person.summary).toContainText('At port');
    await person.tap('Record movement');
    await person.fill({
      'Port terminal': 'East Quay',
      'Truck number': 'MH00 TS 0001',
      Driver: 'Sample driver',
    });
    await saveMovement(person, 'Seal intact');
    await person.tap('Record movement');
    await saveMovement(person);
    await person.tap('Record movement');
    await person.fill({ 'Yard slot': `A-${number.slice(-2)}` });
    await saveMovement(person, 'Seal intact');
    await expect(person.summary).toContainText('In yard');
  });

  await as('cha', async (number) => {
    await person.find(number);
    await person.tap('File customs entry');
    await person.fill({ 'Bill of entry number': '7714420', 'Assessed duty': '1,250.50' });
    await person.tap('Save', 'Update customs entry', 'Out of charge', 'Save');
    await expect(person.summary).toContainText('Cleared');
  });

  await as('accounts', async (number) => {
    await person.find(number);
    await person.tap('Create invoice', 'Issue', 'Issue invoice');
    await person.sees('₹19.94', '₹130.69');
    await person.tap('Payment', 'Mark paid');
    await person.fill({ Reference: 'NEFT 0042' });
    await person.tap('Record payment');
    await person.sees('Paid', 'NEFT 0042');
  });

  await as('operator', async (number) => {
    await person.find(number);
    if (number === LCL) {
      await person.tap('Start de-stuff', 'Add cargo');
      await person.fill({
        Marks: 'LLT/1',
        'Packages received': 10,
        'Shed location': 'S-01',
        'Package type': 'Bales',
        'Weight in kg': 960,
      });
      await person.tap('Confirm line', 'Review', 'Seal intact', 'Complete de-stuff');
      await expect(person.summary).toContainText('De-stuffed');
    }
    await person.tap('Deliver');
    await deliver(person);
    const [pass] = await pdfPages(await person.download('Gate pass'));
    expect(pass).toMatch(new RegExp(`GP-\\d{4}-0000${number === FCL ? 1 : 2}.*${number}`));
    await person.tap('Open the container');
    await expect(person.summary).toContainText('Delivered');
  });

  const [lcl, fcl] = await Promise.all((await station.admin.get('/containers')).items.map(station.read));
  expect([fcl.status, lcl.status]).toEqual(['DELIVERED', 'DELIVERED']);
  expect(typesOf(fcl)).toEqual(['PORT_LOADING', 'PORT_TO_CFS', 'GATE_IN', 'GATE_OUT']);
  expect(lcl.cargoLines).toMatchObject([
    { marks: 'LLT/1', packages: 10, deliveredPackages: 10, weightKg: '960.00' },
  ]);
  expect(lcl.customsEntries).toMatchObject([{ dutyAmount: '1250.50', status: 'OUT_OF_CHARGE' }]);
});
