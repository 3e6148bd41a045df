import { createHash, randomUUID } from 'node:crypto';
import { MESSAGES } from '@tallyshed/domain/words';
import { expect } from 'vitest';
import { idsOf } from '../support/answers.js';
import { uploadPhoto } from '../support/files.js';
import { daysAgo, TARIFF } from '../support/station.js';

const refused = (call, status, code, more) => expect(call).rejects.toMatchObject({ status, code, ...more });

async function signIn(station, email, sentVerifier) {
  const [codeVerifier, redirectUri] = [randomUUID() + randomUUID(), 'tallyshed://signed-in'];
  const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const code = await station.grantFor(email, { code_challenge: challenge, redirect_uri: redirectUri });
  return station
    .as()
    .post('/auth/session', { code, codeVerifier: sentVerifier ?? codeVerifier, redirectUri });
}

/** What the app relies on, as work that is done once at the real server and once at the stand-in. */
export const SCRIPTS = {
  async 'an invited person signs in and out, and a stranger cannot'(station) {
    const email = 'new@sample.test';
    await refused(signIn(station, 'stranger@sample.test'), 403, 'ACCESS_NOT_GRANTED');
    await station.admin.post('/users/invite', { email, name: 'Sample Newcomer', role: 'operator' });
    await refused(signIn(station, 'operator@sample.test', 'another verifier'), 400, 'SIGN_IN_EXPIRED');
    const newcomer = station.as(await signIn(station, email));
    expect(await newcomer.get('/me')).toMatchObject({ email, role: 'operator' });
    await newcomer.post('/auth/logout');
    await refused(newcomer.get('/me'), 401, 'NO_SESSION');
  },

  async 'bad input, the wrong role, another firm and a stale version are refused'({ add, move, ...station }) {
    await refused(add({ number: 'CSQU' }), 400, 'BAD_INPUT', { fields: { number: expect.any(String) } });
    await refused(station.operator.get('/tariffs'), 403, 'FORBIDDEN');
    const box = await add();
    await refused(station.otherCha.get(`/containers/${box.id}`), 404, 'NOT_FOUND');
    await refused(move(box, 'GATE_IN'), 422, 'NOT_ALLOWED', { message: MESSAGES.notAllowed });
    const edit = () => station.operator.patch(`/containers/${box.id}`, { version: 1, sealNo: 'SL-2' });
    expect(await edit()).toMatchObject({ version: 2, sealNo: 'SL-2' });
    await refused(edit(), 409, 'STALE_VERSION', { message: MESSAGES.staleVersion });
  },

  async 'the list is filtered, and the refresh brings only what changed'({ add, move, operator, otherCha }) {
    const [early, late] = [await add({ arrivalDate: '2020-01-01' }), await add({ loadType: 'LCL' })];
    const first = await operator.get('/refresh');
    expect(idsOf(first.visits).sort()).toEqual([early.id, late.id].sort());
    await move(early, 'PORT_LOADING');
    const next = await operator.get(`/refresh?cursor=${first.cursor}`);
    expect(next).toMatchObject({ whole: false, visits: [{ id: early.id, status: 'LOADED' }] });

    const filters = {
      'status=LOADED': early,
      'loadType=LCL': late,
      'from=2020-01-02': late,
      'to=2020-01-01': early,
      [`q=${late.number}`]: late,
    };
    for (const [filter, box] of Object.entries(filters))
      expect(idsOf((await operator.get(`/containers?${filter}`)).items)).toEqual([box.id]);
    expect((await otherCha.get('/containers')).items).toEqual([]);
  },

  async 'a repeated key has one effect, and is refused with other details'({ boxAt, read, operator }) {
    const box = await boxAt('IN_YARD');
    const shift = (location) =>
      operator.post(`/containers/${box.id}/movements`, { type: 'YARD_SHIFT', location }, 'key');
    expect(await shift('A-01-01-1')).toEqual(await shift('A-01-01-1'));
    await refused(shift('A-01-02-1'), 409, 'KEY_REUSED');
    expect((await read(box)).movements).toHaveLength(4);
  },

  async 'an FCL box leaves once it is cleared and paid for'({ deliver, ...station }) {
    const box = await station.boxAt('IN_TRANSIT');
    await station.customs(box, 'FILED');
    await station.customs(box, 'OUT_OF_CHARGE');
    expect((await station.move(box, 'GATE_IN')).container.status).toBe('CLEARED');
    await refused(deliver(box), 422, 'NOT_PAID');
    await station.invoice(box);
    expect((await deliver(box)).container.status).toBe('DELIVERED');
    expect((await station.cha.get(`/containers/${box.id}`)).invoices[0]).not.toHaveProperty('total');
    await refused(deliver(await station.boxAt('HOLD')), 422, 'NOT_ALLOWED');
    expect((await station.admin.get('/dashboard')).trend.at(-1)).toMatchObject({ gateIn: 2, gateOut: 1 });
  },

  async 'an LCL line of 10 is delivered as 6 and 4, and never as 6 and 5'({ boxAt, invoice, deliver, read }) {
    const box = await boxAt('DESTUFFED');
    await invoice(box, 'ISSUED', { creditAllowed: true });
    const take = (packages) => deliver(box, { cargoLineId: box.cargoLines[0].id, packages });
    await take(6);
    await refused(take(5), 422, 'OVER_BALANCE');
    await take(4);
    expect((await read(box)).status).toBe('DELIVERED');
  },

  async 'photos follow their record, from their uploader only'({ boxAt, operator, admin }) {
    const { movements, cargoLines } = await boxAt('DESTUFFED');
    for (const path of [`/movements/${movements[0].id}/photos`, `/cargo-lines/${cargoLines[0].id}/photos`]) {
      const photoUrls = [await uploadPhoto(operator)];
      await refused(admin.post(path, { photoUrls }), 400, 'UNKNOWN_UPLOAD');
      await operator.post(path, { photoUrls });
      expect(await operator.post(path, { photoUrls })).toMatchObject({ photoUrls });
    }
  },

  async 'a draft bills the days past the free ones, and is read-only once issued'({ accounts, ...station }) {
    const box = await station.boxAt('IN_YARD', {}, { at: daysAgo(9.5) });
    const { id, lines } = await station.invoice(box, 'DRAFT');
    expect(lines[1]).toMatchObject({ qty: '7', rate: '50.00', amount: '350.00' });
    const change = (body) => accounts.patch(`/invoices/${id}`, body);
    expect((await change({ version: 1, lines: [lines[1]] })).total).toBe('413.00');
    await refused(change({ version: 1, status: 'ISSUED' }), 409, 'STALE_VERSION');
    await change({ version: 2, status: 'ISSUED' });
    await refused(change({ version: 3, billTo: 'Another party' }), 422, 'READ_ONLY');
    expect(idsOf((await accounts.get('/invoices?status=ISSUED')).items)).toEqual([id]);
    expect((await accounts.get('/invoices?status=DRAFT')).items).toEqual([]);
    await change({ version: 3, status: 'CANCELLED', reason: 'Wrong party' });
    expect((await accounts.get(`/invoices/${id}`)).status).toBe('CANCELLED');
    await refused(station.admin.put('/tariffs', { items: TARIFF, version: 1 }), 409, 'STALE_VERSION');
  },
};
