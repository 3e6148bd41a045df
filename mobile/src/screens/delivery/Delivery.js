import { balanceOf } from '@tallyshed/domain/cargo';
import { judgeDeliveryStart } from '@tallyshed/domain/delivery';
import { newDelivery } from '@tallyshed/domain/schemas/cargo';
import { across } from '@tallyshed/domain/schemas/fields';
import { dotted } from '@tallyshed/domain/words';
import { useContext, useState } from 'react';
import { PickField } from '../../components/fields/ChoiceField';
import { TimeField } from '../../components/fields/DateField';
import { CountField, TextField } from '../../components/fields/TextField';
import { FormContext, useValueOf } from '../../components/fields/useField';
import { FormScreen } from '../../components/Form';
import { Labelled } from '../../components/Labelled';
import { Arrived } from '../../components/Screen';
import { Text } from '../../components/Text';
import { confirm } from '../../components/toasts';
import { VisitHeading } from '../../components/VisitCard';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useFixing, useHistory, useRecord, useVisit } from '../../hooks/useVisits';
import { EntryCard } from '../customs/CustomsSection';
import { DeliveryResult } from './DeliveryResult';
import { Gates } from './DeliverySection';

const lineDelivery = newDelivery.check(
  across('cargoLineId', 'Choose the cargo line.', ({ cargoLineId }) => Boolean(cargoLineId)),
);

const balanceInWords = (line) =>
  `${balanceOf(line)} of ${line.packages} ${line.packageType} left, in ${line.warehouseLoc}`;

function LineFields({ lines, lineValuesOf }) {
  const { setValue } = useContext(FormContext);
  const chosenId = useValueOf('cargoLineId');
  const chosen = lines.find(({ id }) => id === chosenId);
  const options = lines
    .filter((line) => balanceOf(line) || line === chosen)
    .map((line) => ({
      value: line.id,
      title: line.marks,
      detail: dotted(balanceInWords(line), line.houseBl, line.consignee),
    }));
  return (
    <>
      <PickField
        name="cargoLineId"
        label="Cargo line"
        options={options}
        after={(id) => setValue('packages', lineValuesOf(id).packages, { shouldValidate: true })}
      />
      <CountField name="packages" label="Packages" hint={chosen && balanceInWords(chosen)} />
    </>
  );
}

function RecipientField({ visit }) {
  const lineId = useValueOf('cargoLineId');
  const consignee = visit.cargoLines.find(({ id }) => id === lineId)?.consignee ?? visit.consignee;
  return <TextField name="recipient" label="Recipient" autoCapitalize="words" suggestions={[consignee]} />;
}

function DeliveryForm({ visit, start, fixing, onSaved }) {
  const record = useRecord('delivery', fixing);
  const clearances = useHistory(visit.id).data?.customsEntries.filter(({ voidedAt }) => !voidedAt);
  const remaining = visit.cargoLines.filter(balanceOf);
  function lineValuesOf(id) {
    const line = remaining.find((each) => each.id === id) ?? (remaining.length === 1 && remaining[0]);
    return line ? { cargoLineId: line.id, packages: balanceOf(line) } : { cargoLineId: null, packages: null };
  }
  const form = useSavingForm({
    schema: visit.destuffedAt ? lineDelivery : newDelivery,
    values: {
      recipient: '',
      vehicleNo: '',
      at: undefined,
      ...start,
      ...lineValuesOf(start.cargoLineId),
      ...fixing?.body,
    },
    async save(delivery) {
      const reply = await record(visit, delivery);
      if (reply) confirm('Delivery recorded');
      onSaved({ delivery, reply });
    },
  });

  return (
    <FormScreen
      form={form}
      title="Delivery"
      save="Deliver and issue gate pass"
      verdict={judgeDeliveryStart(visit)}
    >
      <VisitHeading visit={visit} />
      <Gates visit={visit} />
      {visit.destuffedAt ? (
        <LineFields lines={visit.cargoLines} lineValuesOf={lineValuesOf} />
      ) : (
        <Labelled label="Leaving">
          <Text>The whole container. This also records its gate-out.</Text>
        </Labelled>
      )}
      <RecipientField visit={visit} />
      <TextField name="vehicleNo" label="Vehicle number" code />
      <TimeField name="at" />
      <Labelled label="Gate pass number">
        <Text ink="muted">Given when the server accepts the delivery.</Text>
      </Labelled>
      {clearances?.map((entry) => (
        <EntryCard key={entry.id} entry={entry} />
      ))}
    </FormScreen>
  );
}

export function Delivery({ params, navigation }) {
  const [fixing, setFixing] = useState(useFixing(params.entryId));
  const [start, setStart] = useState({ cargoLineId: params.lineId });
  const [saved, setSaved] = useState(null);

  function onSaved(result) {
    setFixing(undefined);
    setSaved(result);
  }
  function another() {
    setStart({ recipient: saved.delivery.recipient, vehicleNo: saved.delivery.vehicleNo });
    setSaved(null);
  }
  return (
    <Arrived read={useVisit(params.id, fixing)} title="Delivery">
      {(visit) =>
        saved ? (
          <DeliveryResult visit={visit} {...saved} onAnother={another} navigation={navigation} />
        ) : (
          <DeliveryForm visit={visit} start={start} fixing={fixing} onSaved={onSaved} />
        )
      }
    </Arrived>
  );
}
