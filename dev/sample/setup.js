import { appointAdmin } from '../../api/src/users/appointAdmin.js';
import { callerFor } from '../caller.js';

/** Sample accounts. They sign in like anyone else, with a code from the development mailbox. */
export const SAMPLE_USERS = {
  admin: { email: 'admin@sample.test', name: 'Sample Admin', role: 'admin' },
  operator: { email: 'operator@sample.test', name: 'Sample Operator', role: 'operator' },
  accounts: { email: 'accounts@sample.test', name: 'Sample Clerk', role: 'accounts' },
  cha: { email: 'cha@sample.test', name: 'Sample Agent A', role: 'cha', firm: 0 },
  otherCha: { email: 'cha-b@sample.test', name: 'Sample Agent B', role: 'cha', firm: 1 },
};

const FIRMS = [
  { name: 'Anchor Clearing (sample)', licenceNo: 'SAMPLE/11/2041' },
  { name: 'Beacon Forwarders (sample)', licenceNo: 'SAMPLE/11/3377' },
];

const PROFILE = {
  groupName: 'Sample Logistics Group',
  name: 'Harbour Road CFS (sample)',
  address: 'Plot 14, Harbour Road\nSample Port 400707',
  phone: '+91 00000 00000',
  email: 'office@sample.test',
  custodianCode: 'SAMPLE1CFS',
  taxNumber: '00SAMPLE0000A1Z0',
  timeZone: 'Asia/Kolkata',
  currency: 'INR',
  taxRatePct: '18',
};

/** Gives an empty station its profile, two CHA firms and an account for each role, and returns a caller for each. */
export async function staffStation(server) {
  const admin = await callerFor(server, await appointAdmin(server.db, SAMPLE_USERS.admin, server.clock()));
  await admin.patch('/station', { ...PROFILE, version: 1 });
  const firms = [];
  for (const firm of FIRMS) firms.push(await admin.post('/cha-firms', firm));

  const staff = { admin, firms };
  for (const [key, { firm, ...user }] of Object.entries(SAMPLE_USERS)) {
    staff[key] ??= await callerFor(
      server,
      await admin.post('/users/invite', { ...user, chaFirmId: firms[firm]?.id }),
    );
  }
  return staff;
}

export async function setTariff(admin, items) {
  return admin.put('/tariffs', { items, version: (await admin.get('/tariffs')).version });
}

export async function layOutStation(admin) {
  await admin.post('/yard-blocks', { code: 'A', kind: 'GENERAL', rows: 3, bays: 5, tiers: 3 });
  await admin.post('/yard-blocks', {
    code: 'B',
    kind: 'GENERAL',
    rows: 4,
    bays: 10,
    tiers: 3,
    closedSlots: ['B-04-10-1', 'B-04-10-2', 'B-04-10-3'],
  });
  await admin.post('/yard-blocks', { code: 'R', kind: 'REEFER', rows: 1, bays: 5, tiers: 2 });
  await admin.post('/list-items', { kind: 'SHED_LOCATION', first: 'S-01', last: 'S-24' });
  const lists = {
    PORT_TERMINAL: ['East Quay Terminal', 'North Terminal'],
    PACKAGE_TYPE: ['Bags', 'Bales', 'Cartons', 'Crates', 'Drums', 'Pallets'],
  };
  for (const [kind, names] of Object.entries(lists)) {
    for (const first of names) await admin.post('/list-items', { kind, first });
  }
}
