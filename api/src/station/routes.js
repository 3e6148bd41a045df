import { skippedStep, stationEdit } from '@tallyshed/domain/schemas/station';
import * as z from 'zod';
import { changesBetween } from '../audit/record.js';
import { saveEdit } from '../db/rows.js';
import { badInput, checkVersion, notFound } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { mailTest } from '../mail/messages.js';
import { attachUploads } from '../uploads/attach.js';
import { readLogo } from './logo.js';
import { readStation } from './profile.js';
import { announceSetup, auditSetup, lockSetup } from './setup.js';
import { isTimeZone, TIME_ZONES } from './timeZones.js';

const FIELDS = {
  groupName: 'Group name',
  name: 'Station name',
  address: 'Address',
  phone: 'Phone',
  email: 'Email',
  custodianCode: 'Custodian code',
  taxNumber: 'Tax number',
  timeZone: 'Time zone',
  currency: 'Currency',
  taxRatePct: 'Default tax rate',
  overdueHours: 'Hours until overdue',
};

const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
const CURRENCIES = Object.fromEntries(
  Intl.supportedValuesOf('currency').map((code) => [code, currencyNames.of(code)]),
);

async function editStation(call) {
  const { db, body } = call;
  if (body.timeZone && !isTimeZone(body.timeZone))
    throw badInput({ timeZone: 'Choose a time zone, such as Asia/Kolkata.' });
  if (body.currency && !CURRENCIES[body.currency])
    throw badInput({ currency: 'Choose a currency code, such as INR.' });
  const before = await lockSetup(db);
  checkVersion(before.version, body.version);
  if (body.logoUrl) await attachUploads(call, { logoUrl: [body.logoUrl] }, null, [before.logoUrl]);

  const station = await saveEdit(db, 'station', before, body);
  const logos = { [station.logoUrl]: 'new picture', [before.logoUrl]: 'earlier picture', null: null };
  const changes = changesBetween(before, station, { ...FIELDS, logoUrl: ['Logo', logos] });
  await auditSetup(call, {
    entity: 'station',
    entityId: station.id,
    action: 'EDITED',
    summary: 'changed the station profile',
    changes,
  });
  return readStation(db);
}

async function skipStep({ db, body: { step, skipped } }) {
  const others = (await lockSetup(db)).skippedSteps.filter((other) => other !== step);
  await db
    .updateTable('station')
    .set({ skippedSteps: skipped ? [...others, step] : others })
    .execute();
  await announceSetup(db);
  return readStation(db);
}

export function stationRoutes(api, app, parts) {
  const asAdmin = { may: 'administer', reply: replies.station };
  api.get('/station', { ...asAdmin, may: 'seeContainers', summary: 'The station profile' }, ({ db }) =>
    readStation(db),
  );
  api.patch(
    '/station',
    { ...asAdmin, summary: 'Change the station profile', body: stationEdit },
    editStation,
  );
  api.post(
    '/station/checklist',
    { ...asAdmin, summary: 'Skip or resume a set-up step', body: skippedStep },
    skipStep,
  );

  const choices = z.object({ timeZones: z.array(z.string()), currencies: z.record(z.string(), z.string()) });
  api.get(
    '/station/choices',
    { ...asAdmin, summary: 'The time zones and currencies to choose from', reply: choices },
    () => ({
      timeZones: TIME_ZONES,
      currencies: CURRENCIES,
    }),
  );

  const sent = z.object({ to: z.string(), answer: z.string() });
  api.post(
    '/station/test-mail',
    { ...asAdmin, summary: 'Mail yourself, and hear what the mail server says', reply: sent },
    async (call) => ({
      to: call.user.email,
      answer: await mailTest(call),
    }),
  );

  // The sign-in page shows the logo before anyone has a session.
  app.get(
    '/station/logo',
    { schema: { tags: ['station'], summary: 'The station’s logo' } },
    async (_request, reply) => {
      const logo = await readLogo(parts, await readStation(parts.db));
      if (!logo) throw notFound();
      return reply.type('image/png').header('cache-control', 'no-cache').send(logo);
    },
  );
}
