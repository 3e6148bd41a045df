/** Every screen: its address, its title in a browser tab, and the ability that it needs, if not everyone has it. */

export const TABS = {
  Home: { path: '', title: 'Home', icon: 'home' },
  Gate: { path: 'gate', title: 'Gate', icon: 'swap-horizontal', may: 'handleContainers' },
  Consignments: {
    path: 'consignments',
    title: 'CHA',
    icon: 'document-text',
    may: 'fileCustoms',
    notOnAdminsPhone: true,
  },
  Containers: { path: 'containers', title: 'Containers', icon: 'cube' },
  Shed: {
    path: 'shed',
    title: 'Shed',
    icon: 'file-tray-stacked',
    may: 'handleContainers',
    notOnAdminsPhone: true,
  },
  Invoices: { path: 'invoices', title: 'Invoices', icon: 'receipt', may: 'bill', notOnAdminsPhone: true },
  Admin: { path: 'admin', title: 'Admin', icon: 'settings', may: 'administer' },
  Account: { path: 'account', title: 'Account', icon: 'person' },
};

export const STACKED = {
  AddContainer: { path: 'containers/new', title: 'Add container', may: 'handleContainers' },
  Container: { path: 'containers/:id', title: 'Container' },
  EditContainer: { path: 'containers/:id/edit', title: 'Edit container', may: 'handleContainers' },
  Movement: { path: 'containers/:id/movement', title: 'Record movement', may: 'handleContainers' },
  CustomsEntry: { path: 'containers/:id/customs', title: 'Customs entry', may: 'fileCustoms' },
  Manifest: { path: 'containers/:id/manifest', title: 'Manifest' },
  Cargo: { path: 'containers/:id/cargo', title: 'Cargo lines' },
  Tally: { path: 'containers/:id/tally', title: 'Tally', may: 'handleContainers' },
  TallyReview: { path: 'containers/:id/tally/review', title: 'Review tally', may: 'handleContainers' },
  Delivery: { path: 'containers/:id/delivery', title: 'Delivery', may: 'handleContainers' },
  SeveralBoxes: { path: 'gate/several', title: 'Several boxes', may: 'handleContainers' },
  Import: { path: 'import/:kind', title: 'Import', may: 'handleContainers' },
  Worklist: { path: 'lists/:name', title: 'Containers' },
  Yard: { path: 'yard', title: 'Yard', icon: 'grid', may: 'seeWholeStation' },
  Attention: { path: 'attention', title: 'Needs attention', may: 'seeWholeStation' },
  Registers: { path: 'registers', title: 'Registers', icon: 'download' },
  Invoice: { path: 'invoices/:id', title: 'Invoice', may: 'bill' },
  Tariff: { path: 'tariff', title: 'Tariff', icon: 'pricetags', may: 'bill' },
  Dashboard: { path: 'admin/dashboard', title: 'Dashboard', may: 'administer' },
  StationProfile: { path: 'admin/station', title: 'Station profile', may: 'administer' },
  YardLayout: { path: 'admin/yard', title: 'Yard layout', may: 'administer' },
  YardBlock: { path: 'admin/yard/block', title: 'Yard block', may: 'administer' },
  Lists: { path: 'admin/lists', title: 'Lists', may: 'administer' },
  Firms: { path: 'admin/firms', title: 'CHA firms', may: 'administer' },
  Users: { path: 'admin/users', title: 'Users', may: 'administer' },
  AuditLog: { path: 'admin/audit', title: 'Audit log', may: 'administer' },
  Sync: { path: 'sync', title: 'Sync' },
  NoSuchPage: { path: '*', title: 'Not found' },
};

export const ROUTES = { ...TABS, ...STACKED };

const pathsOf = (routes) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

export const linking = {
  prefixes: ['tallyshed://'],
  // A phone's sign-in link is for the sign-in screen alone.
  filter: (link) => !link.includes('/signed-in'),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { ...pathsOf(TABS), Home: { path: '', alias: ['signed-in'] } } },
      ...pathsOf(STACKED),
    },
  },
};

/** Opens a screen from any other, whether it is a tab or stacked. */
export const open = (navigation, name, params) =>
  TABS[name]
    ? navigation.navigate('Tabs', { screen: name, params }, { pop: true })
    : navigation.navigate(name, params);
