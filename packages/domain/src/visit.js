/** A visit is one stay of one container: the record that the API calls a container. */

/** The part of a visit that only events change, as it stands before the first. */
export const FRESH_VISIT = {
  status: 'AT_PORT',
  priorStatus: null,
  heldAt: null,
  yardSlot: null,
  gateInAt: null,
  gateOutAt: null,
  lastMovementAt: null,
  lastLocation: null,
  truckNo: null,
  driver: null,
  currentSealNo: null,
  flags: [],
  acknowledged: [],
  customsStatus: null,
  invoiceGate: 'NO_INVOICE',
  settledDays: null,
  destuffEnabled: false,
  destuffedAt: null,
  deliveredAt: null,
  deliveryRequest: null,
  withdrawnAt: null,
  opening: null,
};

/** What a visit's card shows, in any list. */
export const CARD_FIELDS = [
  'id',
  'number',
  'sizeType',
  'loadType',
  'consignee',
  'status',
  'customsStatus',
  'yardSlot',
];

/** What the server's container list gives of each visit. The rest comes with its detail. */
export const LISTED_FIELDS = [
  ...CARD_FIELDS,
  ...['vesselVoyage', 'blNumber', 'chaFirmId', 'sealNo', 'arrivalDate', 'checkDigitReason'],
  ...['gateInAt', 'gateOutAt', 'version', 'updatedAt'],
];

export const isOnSite = (visit) => Boolean(visit.gateInAt) && !visit.gateOutAt;

export const isCleared = (visit) => visit.customsStatus === 'OUT_OF_CHARGE';

/** A released box whose entry is still HELD stays blocked, and must say so. */
export const isHeld = (visit) => visit.status === 'HOLD' || visit.customsStatus === 'HELD';

export const isOpen = (visit) => !visit.withdrawnAt && !(visit.status === 'DELIVERED' && visit.gateOutAt);

/** Where the box is in its journey, whether or not it is on hold. */
export const stageOf = (visit) => (visit.status === 'HOLD' ? visit.priorStatus : visit.status);

export const takesDestuff = (visit) => visit.loadType === 'LCL' || visit.destuffEnabled;

export const expectedSealOf = (visit) => visit.currentSealNo ?? visit.sealNo;
