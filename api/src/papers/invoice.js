import { periodInWords } from '@tallyshed/domain/billing';
import { moneyInWords } from '@tallyshed/domain/money';
import { TARIFF_UNITS } from '@tallyshed/domain/vocabulary';
import { dotted } from '@tallyshed/domain/words';
import { readInvoice } from '../invoices/routes.js';
import { timeAt } from '../station/profile.js';
import { paper } from './paper.js';
import { boxFacts, facts, signatures, table } from './parts.js';

const COLUMNS = [
  ['Charge', 215],
  ['Unit', 70],
  ['Qty', 55, 'right'],
  ['Rate', 80, 'right'],
  ['Amount', 95, 'right'],
];

function paymentOf(invoice, time) {
  if (invoice.paidAt) return dotted(`Paid ${time.date(invoice.paidAt)}`, invoice.paymentRef);
  return invoice.status === 'ISSUED' && (invoice.creditAllowed ? 'On credit' : 'Due before delivery');
}

export async function invoicePaper(call) {
  const invoice = await readInvoice(call);
  const { station, container } = invoice;
  const time = timeAt(station);
  const money = (amount) => moneyInWords(amount, station.currency);
  const voided = { DRAFT: 'DRAFT: not yet issued', CANCELLED: `CANCELLED: ${invoice.cancelReason}` }[
    invoice.status
  ];

  return paper(
    call,
    station,
    { title: 'Invoice', reference: invoice.number ?? 'Draft', voided },
    async (doc) => {
      facts(doc, {
        'Bill to': invoice.billTo,
        'Invoice date': invoice.issuedAt && time.date(invoice.issuedAt),
        Payment: paymentOf(invoice, time),
        ...boxFacts(container),
        'Gate-in': container.gateInAt && time.dateTime(container.gateInAt),
        Currency: station.currency,
      });
      const rows = invoice.lines.map((line) => [
        [`${line.description} (${line.code})`, periodInWords(line, container.gateInAt, time)],
        TARIFF_UNITS[line.unit],
        line.qty,
        money(line.rate),
        money(line.amount),
      ]);
      const totals = {
        Subtotal: invoice.subtotal,
        [`Tax at ${Number(invoice.taxRatePct)}%`]: invoice.tax,
        Total: invoice.total,
      };
      await table(
        doc,
        COLUMNS,
        rows,
        Object.entries(totals).map(([name, amount]) => ['', '', '', name, money(amount)]),
      );
      signatures(doc, ['For the station', 'Received by']);
    },
  );
}
