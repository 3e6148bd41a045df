/** The screen behind each set-up step. */
export const SETUP_SCREENS = {
  station: {
    title: 'Station profile',
    detail: 'Name, time zone, currency and tax',
    icon: 'business-outline',
    to: ['StationProfile'],
  },
  yard: {
    title: 'Yard layout',
    detail: 'Blocks, rows, bays and tiers',
    icon: 'grid-outline',
    to: ['YardLayout'],
  },
  shed: {
    title: 'Shed and lists',
    detail: 'Locations, terminals, package types',
    icon: 'list-outline',
    to: ['Lists'],
  },
  tariff: {
    title: 'Tariff',
    detail: 'Charges, rates and free days',
    icon: 'pricetags-outline',
    to: ['Tariff'],
  },
  firms: {
    title: 'CHA firms',
    detail: 'The agents who clear cargo here',
    icon: 'briefcase-outline',
    to: ['Firms'],
  },
  team: { title: 'Users', detail: 'Invite the team, and set roles', icon: 'people-outline', to: ['Users'] },
  stock: {
    title: 'Opening stock',
    detail: 'Boxes and cargo already on site',
    icon: 'cloud-upload-outline',
    to: ['Import', { kind: 'opening-stock' }],
  },
};
