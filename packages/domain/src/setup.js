import { isReadyToInvoice } from './invoices.js';
import { LIMITS } from './limits.js';
import { allow, needs } from './verdict.js';
import { counted } from './words.js';

/** The set-up checklist. Each step is ticked from the station's own data. */
export const SETUP_STEPS = {
  station: ({ station }) => Boolean(station.name) && isReadyToInvoice(station),
  yard: ({ blocks }) => blocks.length > 0,
  shed: ({ lists }) => lists.SHED_LOCATION.length > 0,
  tariff: ({ progress }) => progress.hasTariff,
  firms: ({ firms }) => firms.length > 0,
  team: ({ progress }) => progress.hasTeam,
  stock: ({ progress }) => progress.hasOpeningStock,
};

export const checklistOf = (setup) =>
  Object.entries(SETUP_STEPS).map(([step, isDone]) => {
    const done = isDone(setup);
    return { step, done, skipped: !done && setup.station.skippedSteps.includes(step) };
  });

/** "A-01" to "A-40" gives forty names, padded like the first. */
export function judgeRange(first, last) {
  if (!last) return allow({ names: [first] });
  const [from, to] = [first, last].map((name) => /^(.*?)(\d{1,9})$/.exec(name));
  if (!from) return needs('first', 'A range starts with a name that ends in a number, such as A-01.');
  if (to?.[1].toUpperCase() !== from[1].toUpperCase()) return needs('last', `End with a name like ${first}.`);
  const length = to[2] - from[2] + 1;
  if (length < 1) return needs('last', `End with ${first} or a later one.`);
  if (length > LIMITS.listItems)
    return needs('last', `A list can have up to ${counted(LIMITS.listItems, 'item')}.`);
  const nameAt = (_, index) => from[1] + String(Number(from[2]) + index).padStart(from[2].length, '0');
  return allow({ names: Array.from({ length }, nameAt) });
}
