import { keyOf } from './cells.js';

/** A look-up from the ways that lists spell a value. It gives undefined for any other word. */
function spelled(...spellings) {
  const values = new Map(
    spellings.flatMap(([value, words]) => words.split(', ').map((word) => [keyOf(word), value])),
  );
  return (cell) => values.get(keyOf(cell));
}

export const loadTypeOf = spelled(
  ['FCL', 'FCL, F, full, full container, full container load, FCL/FCL, CY/CY'],
  ['LCL', 'LCL, L, less than container load, LCL/LCL, CFS/CFS, groupage, consol, consolidation'],
);

/** A list's word for "not through customs", which leaves open whether an entry is filed. */
export const NOT_CLEARED = 'NOT_CLEARED';

export const customsStateOf = spelled(
  [
    NOT_CLEARED,
    'no, N, false, pending, not filed, not cleared, uncleared, awaiting, awaiting customs, in yard',
  ],
  ['FILED', 'filed, BE filed, BOE filed, submitted, under assessment'],
  ['ASSESSED', 'assessed, appraised'],
  ['DUTY_PAID', 'duty paid'],
  ['OUT_OF_CHARGE', 'out of charge, OOC, OOC given, OOC done, cleared, customs cleared, yes, Y, true'],
  ['HELD', 'held, hold, on hold, customs hold, detained, seized'],
);

export const isSettledBy = spelled(
  [true, 'yes, Y, true, 1, paid, fully paid, settled'],
  [false, 'no, N, false, 0, unpaid, not paid, part paid, due, pending, outstanding, unsettled, not settled'],
);

export const conditionNamed = spelled(
  ['GOOD', 'good, OK, sound, intact'],
  ['DAMAGED', 'damaged, damage, DMG'],
  ['SHORT', 'short, shortage, short landed'],
);

export const isPackageType = (cell) =>
  /^(\w+ )?(bag|bale|barrel|box|bundle|bdl|carton|ctn|case|coil|crate|drum|drm|package|pkg|pallet|plt|piece|pc|reel|roll|sack|skid|unit)(e?s)?\.?$/i.test(
    cell,
  );
