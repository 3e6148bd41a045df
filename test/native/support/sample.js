import { onePage } from '../../standIn/records';
import { API_URL, endpointNameOf, jsonResponse } from '../../standIn/standIn';
import { openStandInStation } from '../../standIn/station';

const daysAgo = (days) => ({ at: new Date(Date.now() - days * 86_400_000).toISOString() });

/** The reads that the stand-in does not answer. */
const fixturesOf = ({ users, visits, timeline, setup }) => ({
  'GET /users': onePage(users),
  'GET /to-bill': onePage(
    visits.filter(({ gateInAt }) => gateInAt).map((visit) => ({ ...visit, draftId: null, daysToBill: 2 })),
  ),
  'GET /audit-events': onePage(
    timeline.map((event) => ({ ...event, changes: null, containerNumber: visits[0].number })),
  ),
  'GET /list-items': onePage(
    Object.entries(setup.lists).map(([kind, [name]]) => ({ id: kind, kind, name, retired: false })),
  ),
  'GET /station/choices': { timeZones: [setup.station.timeZone], currencies: { INR: 'Indian Rupee' } },
});

/** The stand-in with something for every screen to show. */
export async function openSampleStation() {
  const station = openStandInStation();
  const { admin, boxAt, invoice, manifest, records } = station;
  const storage = { code: 'STORAGE', description: 'Storage', unit: 'PER_DAY', rate: '50.00', freeDays: 3 };
  await admin.put('/tariffs', { items: [storage], version: 1 });
  await boxAt('AT_PORT');
  await boxAt('IN_TRANSIT', {}, daysAgo(1));
  await invoice(await boxAt('IN_YARD', {}, { ...daysAgo(40), location: 'A-01-01-1' }), 'DRAFT');
  await invoice(await boxAt('DESTUFFED', {}, daysAgo(6)), 'ISSUED', { creditAllowed: true });
  manifest(await boxAt('CLEARED', { loadType: 'LCL' }), 2);
  await boxAt('DELIVERED', {}, daysAgo(5));
  await boxAt('HOLD', {}, { sealIntact: false });

  async function fetch(url, request) {
    const fixture = fixturesOf(records)[endpointNameOf(request.method, url.replace(API_URL, ''))];
    const response = fixture ? jsonResponse(200, JSON.stringify(fixture)) : await station.fetch(url, request);
    if (!response.ok) console.error(`${url} answered ${response.status}. Does it need a fixture?`);
    return response;
  }
  return { ...station, fetch };
}
