import { expect } from './fixtures.js';

/** Stretches of work that several journeys do through the screens. */

export async function fillContainer(person, { number, loadType = 'FCL' }) {
  await person.fill({
    'Container number': number,
    'Vessel and voyage': 'Coral Meridian 041W',
    'Bill of lading number': `BL-${number}`,
    Consignee: 'Lotus Loom Textiles',
    'Seal number': '004417',
  });
  await person.tap('40HC', loadType);
}

/** Saves the open Movement form, and waits until it has closed. */
export async function saveMovement(person, ...choices) {
  await person.tap(...choices, 'Save');
  await expect(person.page.getByRole('heading', { name: 'Record movement' })).toBeHidden();
}

export const lane = (name) => new RegExp(`^${name}: \\d+$`);

export async function deliver(person, fields) {
  await person.fill({ Recipient: 'Lotus Loom Textiles', 'Vehicle number': 'MH00 AB 1234', ...fields });
  await person.tap('Deliver and issue gate pass');
}

export async function signOut(person, ...confirmation) {
  await person.go('/account');
  await person.tap('Sign out', ...confirmation);
  await person.sees('Continue with company account');
}

export const typesOf = ({ movements }) =>
  movements.filter(({ voidedAt }) => !voidedAt).map(({ type }) => type);
