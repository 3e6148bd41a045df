import { isCleared } from './visit.js';

/** Everything that an undelivered load is still waiting for, in the order that it usually comes. */
export const blockersOf = (visit) =>
  [
    !visit.gateInAt && 'gate-in',
    visit.status === 'HOLD' && 'release',
    !isCleared(visit) && 'out-of-charge',
    visit.loadType === 'LCL' && !visit.destuffedAt && 'de-stuffing',
    { NO_INVOICE: 'invoice', UNPAID: 'payment' }[visit.invoiceGate],
  ].filter(Boolean);
