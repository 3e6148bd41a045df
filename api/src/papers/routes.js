import { gatePass } from './gatePass.js';
import { interchangeReceipt } from './interchangeReceipt.js';
import { invoicePaper } from './invoice.js';
import { tallySheet } from './tallySheet.js';

export function paperRoutes(api) {
  const pdf = { may: 'seeContainers', produces: 'application/pdf' };
  api.get(
    '/movements/:id/receipt.pdf',
    { ...pdf, summary: 'The equipment interchange receipt of a gate-in or gate-out' },
    interchangeReceipt,
  );
  api.get(
    '/containers/:id/tally-sheet.pdf',
    { ...pdf, summary: 'The tally sheet of a de-stuffed box' },
    tallySheet,
  );
  api.get('/deliveries/:id/gate-pass.pdf', { ...pdf, summary: 'The gate pass of a delivery' }, gatePass);
  api.get('/invoices/:id/invoice.pdf', { ...pdf, may: 'bill', summary: 'An invoice' }, invoicePaper);
}
