const BOX = [
  'number',
  'sizeType',
  'loadType',
  'vesselVoyage',
  'blNumber',
  'consignee',
  'chaFirmId',
  'sealNo',
];
const BOX_NEEDS = BOX.filter((field) => field !== 'chaFirmId');
const BOX_EXTRAS = ['boxType', 'height', 'voyage', 'checkDigitReason'];
const STAY = ['arrivalDate', 'gateInAt', 'yardSlot', 'daysBilled'];
const GATES = ['settled', 'customsStatus', 'beNumber', 'beDate', 'dutyAmount', 'outOfChargeDate'];
const STANDING_BOX = [...BOX, ...STAY, ...GATES, 'destuffedAt', 'gateOutAt'];
const GOODS = ['marks', 'description', 'packages', 'packageType', 'weightKg'];

/**
 * The lists that can be imported. `template` is the columns that we suggest, and `extras` the others that are read.
 * `ofBox` is what the rows of one box need say only once. `settable` can be given once for all rows.
 */
export const IMPORT_KINDS = {
  'vessel-list': {
    title: 'Vessel list',
    may: 'handleContainers',
    template: [...BOX, 'arrivalDate'],
    extras: BOX_EXTRAS,
    required: [...BOX_NEEDS, 'arrivalDate'],
    ofBox: [...BOX, ...BOX_EXTRAS, 'arrivalDate'],
    settable: [...BOX.slice(1), 'arrivalDate'],
  },
  manifest: {
    title: 'Manifest',
    may: 'handleContainers',
    template: ['houseBl', 'consignee', ...GOODS],
    extras: ['number'],
    required: ['marks', 'packages', 'packageType', 'weightKg'],
    ofBox: [],
    settable: ['consignee', 'marks', 'packageType'],
  },
  'opening-stock': {
    title: 'Opening stock',
    may: 'administer',
    template: [...STANDING_BOX, 'houseBl', ...GOODS, 'condition', 'warehouseLoc'],
    extras: [...BOX_EXTRAS, 'gateInTime'],
    required: [...BOX_NEEDS, 'gateInAt'],
    // No line is taken for cleared or paid because another line of its box is.
    ofBox: [...STANDING_BOX.filter((field) => !GATES.includes(field)), ...BOX_EXTRAS, 'gateInTime'],
    settable: [...BOX.slice(1), 'settled'],
  },
};

export const fieldsOf = (kind) => [...IMPORT_KINDS[kind].template, ...IMPORT_KINDS[kind].extras];

export const ROW_STATES = { READY: 'Ready', THERE: 'Already there', ATTENTION: 'Needs attention' };

export const DATE_ORDERS = { DMY: 'Day first', MDY: 'Month first' };

export const DECIMAL_MARKS = { '.': 'Decimal point', ',': 'Decimal comma' };

/** A column's letters, as a spreadsheet shows them. */
export const columnLetters = (index) =>
  (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
