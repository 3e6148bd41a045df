import { moneyInWords } from '@tallyshed/domain/money';
import { dotted } from '@tallyshed/domain/words';
import { useState } from 'react';
import { DownloadButton } from '../../components/ActionButton';
import { InvoiceStatus } from '../../components/Badge';
import { Card, Facts, Line, Lines } from '../../components/Card';
import { Chips, namesAsOptions } from '../../components/Chips';
import { ReasonButton } from '../../components/Form';
import { Stack } from '../../components/Layout';
import { Arrived, Screen } from '../../components/Screen';
import { HoldBanner } from '../../components/VisitCard';
import { useRead } from '../../hooks/useServer';
import { useCan, useStationTime } from '../../hooks/useStation';
import { useVisits } from '../../hooks/useVisits';
import { changeInvoice, invoiceDetail } from '../../services/invoices.js';
import { invoicePaper } from '../../services/papers.js';
import { Charges } from './Charges';
import { DraftEditor } from './DraftEditor';
import { MarkPaidButton } from './MarkPaidButton';
import { RaiseButton } from './RaiseButton';

const TABS = namesAsOptions(['Lines', 'Payment']);

const stepTo =
  (status, { id, version }) =>
  (body) =>
    changeInvoice(id, { ...body, version, status });

const CancelButton = ({ invoice }) => (
  <ReasonButton
    title={invoice.number ? 'Cancel invoice' : 'Cancel draft'}
    kind="danger"
    detail={
      invoice.number
        ? 'It keeps its number and counts for nothing. Its charges can be billed again.'
        : 'The draft is put aside, and nothing is billed.'
    }
    request={stepTo('CANCELLED', invoice)}
    done="Cancelled"
  />
);

function Issued({ invoice, heading }) {
  const [tab, setTab] = useState('Lines');
  const [time, can] = [useStationTime(), useCan()];
  const { status, station, container } = invoice;
  const undo = (
    <ReasonButton
      title="Undo payment"
      kind="danger"
      detail="For a payment recorded by mistake. The invoice is unpaid again."
      request={stepTo('ISSUED', invoice)}
      done="Payment undone"
    />
  );
  const offered = {
    Lines: {
      ISSUED: <CancelButton invoice={invoice} />,
      CANCELLED: (
        <RaiseButton
          title="Re-issue as a new invoice"
          kind="primary"
          visit={{ id: invoice.containerId }}
          copyOf={invoice.id}
        />
      ),
    },
    Payment: {
      ISSUED: <MarkPaidButton kind="primary" invoice={invoice} currency={station.currency} />,
      PAID: can('administer') && undo,
    },
  };
  const facts = {
    Lines: {
      'Bill to': invoice.billTo,
      'Issued on': invoice.issuedAt && time.dateTime(invoice.issuedAt),
      'Cancelled because': invoice.cancelReason,
    },
    Payment: {
      Amount: moneyInWords(invoice.total, station.currency),
      Credit: invoice.creditAllowed ? 'Allowed' : 'Not allowed',
      'Paid on': invoice.paidAt ? time.dateTime(invoice.paidAt) : 'Not paid',
      Reference: invoice.paymentRef,
    },
  };
  return (
    <Screen title="Invoice" subtitle={invoice.number} foot={offered[tab][status]} narrow>
      <Stack gap="lg">
        {heading}
        <Chips label="Section" options={TABS} value={tab} onChange={setTab} fill />
        <Card>
          <Facts of={facts[tab]} />
        </Card>
        {tab === 'Lines' && (
          <Charges
            lines={invoice.lines}
            taxRatePct={invoice.taxRatePct}
            currency={station.currency}
            gateInAt={container.gateInAt}
          />
        )}
        <DownloadButton title="Invoice PDF" request={invoicePaper(invoice.id)} />
      </Stack>
    </Screen>
  );
}

function Shown({ fetched, navigation }) {
  // The editor starts afresh from the reply to each of its own saves, which can be ahead of the read.
  const [saved, setSaved] = useState(null);
  const invoice = saved?.version > fetched.version ? saved : fetched;
  const { number, sizeType, loadType, blNumber } = invoice.container;
  const visit = useVisits().find(({ id }) => id === invoice.containerId);
  const heading = (
    <>
      <Lines>
        <Line
          title={number}
          detail={dotted(`${sizeType} ${loadType}`, blNumber)}
          end={<InvoiceStatus status={invoice.status} />}
          onPress={() => navigation.navigate('Container', { id: invoice.containerId })}
        />
      </Lines>
      {visit && <HoldBanner visit={visit} />}
    </>
  );
  if (invoice.status !== 'DRAFT') return <Issued invoice={invoice} heading={heading} />;
  return (
    <DraftEditor key={saved?.version} invoice={invoice} heading={heading} onSaved={setSaved}>
      <CancelButton invoice={invoice} />
    </DraftEditor>
  );
}

export const Invoice = ({ params, navigation }) => (
  <Arrived read={useRead(invoiceDetail(params.id))} title="Invoice">
    {(invoice) => <Shown fetched={invoice} navigation={navigation} />}
  </Arrived>
);
