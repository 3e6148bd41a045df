/** The sample station's records that the screens below are opened on. */
export async function subjectsIn({ admin }) {
  const { visits, setup } = await admin.get('/refresh');
  const { items: invoices } = await admin.get('/invoices');
  const visit = (status, wanted = () => true) =>
    visits.find((each) => each.status === status && wanted(each)).id;
  return {
    onRoad: visit('IN_TRANSIT'),
    held: visit('HOLD'),
    ready: visit('CLEARED', ({ manifestLines }) => manifestLines.length),
    inShed: visit('DESTUFFED', ({ invoiceGate }) => invoiceGate === 'OPEN'),
    atPort: visits.filter(({ status }) => status === 'AT_PORT').map(({ id }) => id),
    draft: invoices.find(({ status }) => status === 'DRAFT').id,
    issued: invoices.find(({ status }) => status === 'ISSUED').id,
    block: setup.blocks[0].id,
  };
}

/** Each screen as `[route, address, words that show once it has loaded]`. Tests fail when a route has no row. */
export const everyScreen = ({ onRoad, held, ready, inShed, atPort, draft, issued, block }) => [
  ['Home', '/', 'Latest activity'],
  ['Gate', '/gate', 'Overdue'],
  ['Consignments', '/consignments', 'Every CHA firm'],
  ['Containers', '/containers', 'Tracking'],
  ['Shed', '/shed', 'Start de-stuff'],
  ['Shed', '/shed?view=stock', 'CSV'],
  ['Invoices', '/invoices', 'Create invoice'],
  ['Invoices', '/invoices?view=ISSUED', 'Mark paid'],
  ['Admin', '/admin', 'Oversight'],
  ['Account', '/account', 'Sign out'],
  ['AddContainer', '/containers/new', 'Container number'],
  ['Container', `/containers/${inShed}`, 'Tally sheet'],
  ['Container', `/containers/${held}`, 'Interchange receipt'],
  ['EditContainer', `/containers/${ready}/edit`, 'Container number'],
  ['Movement', `/containers/${onRoad}/movement`, 'Seal intact'],
  ['CustomsEntry', `/containers/${onRoad}/customs`, 'Assessed duty'],
  ['Manifest', `/containers/${ready}/manifest`, 'Add line'],
  ['Cargo', `/containers/${inShed}/cargo`, 'Add a missed line'],
  ['Tally', `/containers/${ready}/tally`, 'Confirm'],
  ['TallyReview', `/containers/${ready}/tally/review`, 'Seal as found'],
  ['Delivery', `/containers/${inShed}/delivery`, 'Customs gate open'],
  ['SeveralBoxes', `/gate/several?type=PORT_LOADING&ids=${atPort}`, 'Port terminal'],
  ['Import', '/import/vessel-list', 'Choose a file'],
  ['Worklist', '/lists/awaitingCustoms', 'On hold'],
  ['Yard', '/yard', 'Long stay'],
  ['Attention', '/attention', 'Acknowledge'],
  ['Registers', '/registers', 'Gate register'],
  ['Invoice', `/invoices/${draft}`, 'Save draft'],
  ['Invoice', `/invoices/${issued}`, 'Cancel invoice'],
  ['Tariff', '/tariff', 'Price a sample box'],
  ['Dashboard', '/admin/dashboard', 'Containers by status'],
  ['StationProfile', '/admin/station', 'Station name'],
  ['YardLayout', '/admin/yard', 'Block A'],
  ['YardBlock', `/admin/yard/block?id=${block}`, 'Remove block'],
  ['Lists', '/admin/lists', 'S-01'],
  ['Firms', '/admin/firms', 'Active'],
  ['Users', '/admin/users', 'Sample Clerk'],
  ['AuditLog', '/admin/audit', 'Sample Operator added the container.'],
  ['Sync', '/sync', 'Everything is sent'],
  ['NoSuchPage', '/nowhere', 'Not found.'],
];
