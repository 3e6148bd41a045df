/** Each stored value beside the words that people read for it. */

export const ROLES = { operator: 'Operator', cha: 'CHA', accounts: 'Accounts', admin: 'Admin' };

export const STATUSES = {
  AT_PORT: 'At port',
  LOADED: 'Loaded',
  IN_TRANSIT: 'In transit',
  IN_YARD: 'In yard',
  CLEARED: 'Cleared',
  DESTUFFED: 'De-stuffed',
  DELIVERED: 'Delivered',
  HOLD: 'On hold',
};

export const SIZE_TYPES = {
  '20GP': '20 ft general',
  '40GP': '40 ft general',
  '40HC': '40 ft high cube',
  '20RF': '20 ft reefer',
  '40RF': '40 ft reefer',
};

export const LOAD_TYPES = { FCL: 'FCL', LCL: 'LCL' };

export const MOVEMENT_TYPES = {
  PORT_LOADING: 'Port loading',
  PORT_TO_CFS: 'Port to CFS',
  GATE_IN: 'Gate-in',
  YARD_SHIFT: 'Yard shift',
  GATE_OUT: 'Gate-out',
};

export const DAMAGE_SIDES = {
  DOORS: 'Doors',
  FRONT: 'Front',
  LEFT: 'Left side',
  RIGHT: 'Right side',
  ROOF: 'Roof',
  FLOOR: 'Floor',
};

export const DAMAGE_KINDS = {
  DENT: 'Dent',
  HOLE: 'Hole',
  CUT: 'Cut',
  BULGE: 'Bulge',
  RUST: 'Rust',
  LEAK: 'Leak',
};

export const FLAG_KINDS = {
  HOLD: 'Customs hold',
  OVERDUE: 'Overdue',
  SEAL_BROKEN: 'Broken seal',
  SEAL_DIFFERENT: 'Different seal',
  DAMAGE: 'Damage',
  SLOT_CLASH: 'Slot clash',
  CHECK_DIGIT: 'Check digit overridden',
};

export const CUSTOMS_STATUSES = {
  FILED: 'Filed',
  ASSESSED: 'Assessed',
  DUTY_PAID: 'Duty paid',
  OUT_OF_CHARGE: 'Out of charge',
  HELD: 'Held',
};

export const CONDITIONS = { GOOD: 'Good', DAMAGED: 'Damaged', SHORT: 'Short' };

export const TARIFF_UNITS = {
  PER_CONTAINER: 'Per container',
  PER_DAY: 'Per day',
  PER_TONNE: 'Per tonne',
  FIXED: 'Fixed',
};

export const INVOICE_STATUSES = { DRAFT: 'Draft', ISSUED: 'Issued', PAID: 'Paid', CANCELLED: 'Cancelled' };

export const BLOCK_KINDS = { GENERAL: 'General', REEFER: 'Reefer' };

export const LIST_KINDS = {
  PORT_TERMINAL: 'Port terminals',
  SHED_LOCATION: 'Shed locations',
  PACKAGE_TYPE: 'Package types',
};

export const AUDITED_RECORDS = {
  container: 'Container',
  movement: 'Movement',
  customsEntry: 'Customs entry',
  destuff: 'De-stuff',
  cargoLine: 'Cargo line',
  delivery: 'Delivery',
  invoice: 'Invoice',
  tariff: 'Tariff',
  station: 'Station',
  yardBlock: 'Yard block',
  list: 'List',
  chaFirm: 'CHA firm',
  user: 'User',
};
