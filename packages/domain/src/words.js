/** The sentences that the app and the server both show, letter for letter. */
export const MESSAGES = {
  accessNotGranted: 'Access not granted, contact your station admin.',
  notAllowed: 'Not allowed from current status.',
  notFound: 'Not found.',
  staleVersion: 'Updated by someone else, reload.',
  notYourRole: 'Your role does not allow this.',
};

export const groupDigits = (number) =>
  String(number).replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

export const counted = (count, one, many = `${one}s`) => `${groupDigits(count)} ${count === 1 ? one : many}`;

/** "A, B and C", or "A, B and 7 more" past `most`. */
export function listed(items, most = 5) {
  const shown = items.length > most ? [...items.slice(0, most), `${items.length - most} more`] : items;
  return shown.length < 2 ? shown.join('') : `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}`;
}

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const midSentence = (words) => words[0].toLowerCase() + words.slice(1);
