import { checkDigitOf } from '@tallyshed/domain/containerNumber';

/** Made-up boxes and cargo. Each function gives the same value for the same serial. */

const OWNERS = ['SMPU', 'TLYU', 'HRBU', 'QYSU', 'BRTU'];
const VESSELS = ['Coral Meridian 041W', 'Monsoon Trader 118E', 'Northern Petrel 207W'];
const SIZES = ['40HC', '20GP', '40GP', '20GP', '40HC', '40HC', '40RF'];

const TRADES = [
  ['Lotus Loom Textiles', 'LLT', 'Cotton yarn', 'Bales', 96],
  ['Deccan Pump Works', 'DPW', 'Pump spares', 'Crates', 71.5],
  ['Bluefin Home Goods', 'BHG', 'Glass tableware', 'Cartons', 12.4],
  ['Saffron Lane Foods', 'SLF', 'Dried apricots', 'Bags', 25],
  ['Westgate Polymers', 'WGP', 'Resin granules', 'Drums', 110],
  ['Kestrel Auto Parts', 'KAP', 'Brake discs', 'Pallets', 240],
  ['Ninefold Electricals', 'NFE', 'LED panels', 'Cartons', 8.75],
];

const cycle = (values, serial) => values[serial % values.length];
const digits = (serial, length) => String((serial * 73_331 + 204_817) % 10 ** length).padStart(length, '0');

export function sampleNumber(serial) {
  const start = cycle(OWNERS, serial) + digits(serial, 6);
  return start + checkDigitOf(start);
}

export const sampleBox = (serial) => ({
  number: sampleNumber(serial),
  sizeType: cycle(SIZES, serial),
  vesselVoyage: cycle(VESSELS, serial),
  blNumber: `SBL${digits(serial * 7, 7)}`,
  consignee: cycle(TRADES, serial)[0],
  sealNo: `SL${digits(serial * 3, 6)}`,
});

export const sampleTruck = (serial) => ({
  truckNo: `MH00 TS ${digits(serial % 9, 4)}`,
  driver: `Sample driver ${(serial % 9) + 1}`,
});

export function sampleLine(serial) {
  const [consignee, initials, description, packageType, kgEach] = cycle(TRADES, serial);
  const packages = 4 + ((serial * 7) % 23);
  const marks = `${initials}/${100 + serial}`;
  return {
    houseBl: `HBL${digits(serial, 6)}`,
    consignee,
    marks,
    description,
    packages,
    packageType,
    weightKg: (packages * kgEach).toFixed(2),
  };
}
