import { isCleared, isHeld } from './visit.js';

/** Drafts and cancelled invoices count for nothing; a box settled before opening counts as paid. */
export function invoiceGateOf(invoices, opening) {
  const standing = invoices.filter(({ status }) => status === 'PAID' || status === 'ISSUED');
  if (standing.some((invoice) => invoice.status === 'ISSUED' && !invoice.creditAllowed)) return 'UNPAID';
  return standing.length || opening?.settled ? 'OPEN' : 'NO_INVOICE';
}

const INVOICE_GATES = {
  NO_INVOICE: 'No invoice has been issued.',
  UNPAID: 'An invoice is unpaid, with no credit allowed.',
  OPEN: 'Paid, or credit allowed.',
};

export function customsGateOf(visit) {
  if (isHeld(visit)) return { open: false, reason: 'Customs has this container on hold.' };
  if (isCleared(visit)) return { open: true, reason: 'Out of charge.' };
  return {
    open: false,
    reason: visit.customsStatus ? 'Customs has not given out-of-charge.' : 'No customs entry is filed.',
  };
}

/** Both gates that cargo must pass to leave, each with its reason. */
export function deliveryGateOf(visit) {
  const customs = customsGateOf(visit);
  const invoice = { open: visit.invoiceGate === 'OPEN', reason: INVOICE_GATES[visit.invoiceGate] };
  return { open: customs.open && invoice.open, customs, invoice };
}
