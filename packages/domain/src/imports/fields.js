const field = (label, type = 'text') => ({ label, type });

/** What a column can hold. The label heads the template's column, and the type says how its cells are read. */
export const FIELDS = {
  number: field('Container number', 'containerNumber'),
  checkDigitReason: field('Check digit reason'),
  sizeType: { ...field('Size and type', 'sizeType'), parts: ['boxType', 'height'] },
  boxType: field('Type (beside a size)'),
  height: field('Height'),
  loadType: field('Load type', 'loadType'),
  vesselVoyage: { ...field('Vessel and voyage'), parts: ['voyage'] },
  voyage: field('Voyage'),
  blNumber: field('B/L number', 'reference'),
  consignee: field('Consignee'),
  chaFirmId: field('CHA firm', 'firm'),
  sealNo: field('Seal number', 'reference'),
  arrivalDate: field('Arrival date', 'date'),

  gateInAt: { ...field('Gate-in', 'instant'), parts: ['gateInTime'] },
  gateInTime: field('Gate-in time'),
  yardSlot: field('Yard slot', 'slot'),
  daysBilled: field('Storage days billed', 'count'),
  settled: field('Settled', 'settled'),
  customsStatus: field('Customs status', 'customsStatus'),
  beNumber: field('Bill of entry number', 'reference'),
  beDate: field('Bill of entry date', 'date'),
  dutyAmount: field('Assessed duty', 'money'),
  outOfChargeDate: field('Out-of-charge date', 'date'),
  destuffedAt: field('De-stuffed on', 'instant'),
  gateOutAt: field('Empty gate-out', 'instant'),

  houseBl: field('House B/L', 'reference'),
  marks: field('Marks'),
  description: field('Description'),
  packages: field('Packages', 'count'),
  packageType: field('Package type'),
  weightKg: field('Weight in kg', 'weight'),
  condition: field('Condition', 'condition'),
  warehouseLoc: field('Shed location'),
};

/** Why a row is not ready, or what is worth knowing about one that is. */
export const causesOf = ({ problems, note }) =>
  problems.length
    ? problems.map(({ field, message }) =>
        field && field !== 'checkDigitReason' ? `${FIELDS[field].label}: ${message}` : message,
      )
    : [note].filter(Boolean);
