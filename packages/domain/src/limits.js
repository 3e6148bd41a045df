const MB = 1024 * 1024;

export const LIMITS = {
  photos: 5,
  documents: 10,
  photoEdge: 1600,
  uploadBytes: 10 * MB,
  tallyLines: 2000,
  packages: 1_000_000,
  invoiceLines: 200,
  tariffRows: 200,
  importBytes: 20 * MB,
  importUnpackedBytes: 200 * MB,
  importRows: 50_000,
  importColumns: 200,
  listItems: 2000,
  blockRows: 30,
  blockBays: 60,
  blockTiers: 6,
  storageDays: 36_500,
  minutesAhead: 10,
  minutesToVoid: 15,
};

export const inMegabytes = (bytes) => `${bytes / MB} MB`;
