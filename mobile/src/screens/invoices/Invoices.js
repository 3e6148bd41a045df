import { useNavigation } from '@react-navigation/native';
import { moneyInWords } from '@tallyshed/domain/money';
import { INVOICE_STATUSES } from '@tallyshed/domain/vocabulary';
import { counted, dotted } from '@tallyshed/domain/words';
import { memo, useState } from 'react';
import { InvoiceStatus } from '../../components/Badge';
import { Button } from '../../components/Button';
import { TapCard } from '../../components/Card';
import { Chips, optionsOf } from '../../components/Chips';
import { ReasonButton } from '../../components/Form';
import { SearchBox } from '../../components/Input';
import { Row } from '../../components/Layout';
import { List, ListTools } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Empty, NoMatch } from '../../components/States';
import { Text } from '../../components/Text';
import { VisitCard } from '../../components/VisitCard';
import { usePages, useSettled } from '../../hooks/useServer';
import { useSetup, useStationTime } from '../../hooks/useStation';
import { invoiceList, toBillList, waiveStorage } from '../../services/invoices.js';
import { MarkPaidButton } from './MarkPaidButton';
import { RaiseButton } from './RaiseButton';

const VIEWS = [
  { value: undefined, title: 'To bill' },
  ...optionsOf(INVOICE_STATUSES),
  { value: 'ALL', title: 'All' },
];

const ToBillCard = memo(function ToBillCard({ item: visit }) {
  const days = visit.daysToBill > 0 && counted(visit.daysToBill, 'storage day');
  const foot = (
    <>
      <RaiseButton kind="link" visit={visit} draftId={visit.draftId} />
      {days && (
        <ReasonButton
          kind="link"
          title="Waive days"
          detail={`${days} of ${visit.number} will never be billed.`}
          request={(body) => waiveStorage(visit.id, body)}
          done="Storage waived"
        />
      )}
    </>
  );
  return (
    <VisitCard item={visit} foot={foot}>
      <Text>{dotted(visit.invoiceGate === 'NO_INVOICE' && 'No invoice yet', days && `${days} to bill`)}</Text>
    </VisitCard>
  );
});

const InvoiceCard = memo(function InvoiceCard({ item: invoice }) {
  const [navigation, time, { station }] = [useNavigation(), useStationTime(), useSetup()];
  const currency = invoice.currency ?? station.currency;
  const foot = invoice.status === 'ISSUED' && (
    <MarkPaidButton
      kind="link"
      label={`Mark paid: ${invoice.number}`}
      invoice={invoice}
      currency={currency}
    />
  );
  return (
    <TapCard onPress={() => navigation.navigate('Invoice', { id: invoice.id })} foot={foot}>
      <Row spread wrap>
        <Text kind="number">{invoice.number ?? 'Not issued'}</Text>
        <InvoiceStatus status={invoice.status} />
      </Row>
      <Text numberOfLines={2}>{invoice.billTo}</Text>
      <Row spread wrap>
        <Text kind="small">
          {dotted(
            invoice.containerNumber,
            time.date(invoice.issuedAt ?? invoice.createdAt),
            invoice.creditAllowed && 'Credit',
          )}
        </Text>
        <Text kind="figure">{moneyInWords(invoice.total, currency)}</Text>
      </Row>
    </TapCard>
  );
});

export function Invoices({ params, navigation }) {
  const { value: view } = VIEWS.find(({ value }) => value === params.view) ?? {};
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  const pages = usePages(view ? invoiceList({ status: view !== 'ALL' && view, q }) : toBillList({ q }));
  const none = view ? (
    <Empty
      icon="receipt-outline"
      title="No invoices here"
      detail="Raise one from To bill, or from a container."
    />
  ) : (
    <Empty
      icon="checkmark-done-outline"
      title="Nothing to bill"
      detail="A box appears here from its gate-in, and again when storage runs past its last invoice."
    />
  );
  return (
    <Screen
      overline="Accounts"
      title="Invoices"
      actions={
        <Button title="Tariff" icon="pricetags-outline" onPress={() => navigation.navigate('Tariff')} />
      }
      fixed
    >
      <ListTools>
        <SearchBox
          value={typed}
          onChange={setTyped}
          placeholder={view ? 'Invoice, container or consignee' : 'Container, B/L or consignee'}
        />
        <Chips
          label="Status"
          options={VIEWS}
          value={view}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
          strip
        />
      </ListTools>
      <List
        pages={pages}
        Card={view ? InvoiceCard : ToBillCard}
        startsOver={[view, q]}
        empty={q ? <NoMatch detail="Check what you typed, or look under All." /> : none}
      />
    </Screen>
  );
}
