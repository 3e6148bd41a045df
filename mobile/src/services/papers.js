const download = (path, query) => ({ path, query, file: true });

export const interchangeReceipt = (movementId) => download(`/movements/${movementId}/receipt.pdf`);
export const tallySheet = (containerId) => download(`/containers/${containerId}/tally-sheet.pdf`);
export const gatePass = (deliveryId) => download(`/deliveries/${deliveryId}/gate-pass.pdf`);
export const invoicePaper = (invoiceId) => download(`/invoices/${invoiceId}/invoice.pdf`);

export const gateRegister = (days) => download('/reports/gate-register.csv', days);
export const yardStock = () => download('/reports/yard-stock.csv');
export const shedStock = () => download('/reports/shed-stock.csv');
export const auditFile = (filter) => download('/audit-events.csv', filter);
