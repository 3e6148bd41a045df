import { moneyInWords } from '@tallyshed/domain/money';
import { across } from '@tallyshed/domain/schemas/fields';
import { tariffRow } from '@tallyshed/domain/schemas/invoices';
import { LOAD_TYPES, SIZE_TYPES, TARIFF_UNITS } from '@tallyshed/domain/vocabulary';
import { counted, dotted } from '@tallyshed/domain/words';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Line, Lines, Section } from '../../components/Card';
import { namesAsOptions, optionsOf } from '../../components/Chips';
import { ChoiceField, SeveralField, TickField } from '../../components/fields/ChoiceField';
import { CountField, DecimalField, TextField } from '../../components/fields/TextField';
import { useValueOf } from '../../components/fields/useField';
import { WriteSheet } from '../../components/Form';
import { Columns } from '../../components/Layout';
import { ConfirmButton } from '../../components/Opener';
import { Arrived, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { confirm } from '../../components/toasts';
import { useRead, useWrite } from '../../hooks/useServer';
import { useCan, useSetup } from '../../hooks/useStation';
import { replaceTariff, tariffList } from '../../services/invoices.js';
import { TariffPreview } from './TariffPreview';

const NEW_ROW = {
  code: '',
  description: '',
  unit: 'PER_CONTAINER',
  rate: '',
  freeDays: 0,
  sizeTypes: [],
  loadType: null,
  suggested: true,
};
const LOADS = [{ value: null, title: 'Both' }, ...optionsOf(LOAD_TYPES)];

const FreeDays = () =>
  useValueOf('unit') === 'PER_DAY' && (
    <CountField name="freeDays" label="Free days" hint="Charging starts the day after these." />
  );

function RowSheet({ tariff: { items, version }, row, onClose }) {
  const write = useWrite();
  const listed = items.some(({ code }) => code === row.code);
  const withRow = (...rows) =>
    listed ? items.flatMap((other) => (other.code === row.code ? rows : other)) : [...items, ...rows];
  const current = items.find(({ code }) => code === row.code) ?? row;
  const hasOwnCode = across(
    'code',
    'Another charge has this code.',
    ({ code }) => code === row.code || !items.some((other) => other.code === code),
  );
  async function remove() {
    await write(replaceTariff({ items: withRow(), version }));
    confirm(`${row.code} removed`);
    onClose();
  }
  return (
    <WriteSheet
      title={listed ? 'Change charge' : 'Add charge'}
      schema={tariffRow.check(hasOwnCode)}
      values={current}
      version={version}
      request={(values, edits) => replaceTariff({ items: withRow(values), version: edits.version })}
      done="Tariff saved"
      onClose={onClose}
    >
      <TextField name="code" label="Charge code" code autoFocus={!listed} />
      <TextField name="description" label="Description" />
      <ChoiceField name="unit" label="Unit" options={optionsOf(TARIFF_UNITS)} />
      <DecimalField name="rate" label="Rate" />
      <FreeDays />
      <SeveralField
        name="sizeTypes"
        label="Sizes"
        hint="With none chosen, it applies to every size."
        options={namesAsOptions(Object.keys(SIZE_TYPES))}
        optional
      />
      <ChoiceField name="loadType" label="Load type" options={LOADS} fill />
      <TickField
        name="suggested"
        label="Suggest on invoices"
        hint="Otherwise the clerk adds it when it applies."
      />
      {listed && (
        <ConfirmButton
          title="Remove charge"
          question={`Remove ${row.code}?`}
          detail="Invoices that already have it do not change."
          yes="Remove"
          onConfirm={remove}
        />
      )}
    </WriteSheet>
  );
}

const termsOf = (row) =>
  dotted(
    row.code,
    TARIFF_UNITS[row.unit],
    row.unit === 'PER_DAY' && counted(row.freeDays, 'free day'),
    row.sizeTypes.join(', '),
    row.loadType,
    !row.suggested && 'Not suggested',
  );

function Rates({ tariff }) {
  const [editing, setEditing] = useState(null);
  const [edits, { station }] = [useCan()('administer'), useSetup()];
  return (
    <Screen
      title="Tariff"
      foot={
        edits && <Button title="Add charge" kind="primary" icon="add" onPress={() => setEditing(NEW_ROW)} />
      }
    >
      {tariff.items.length ? (
        <Columns>
          <Section title="Charges">
            <Lines>
              {tariff.items.map((row) => (
                <Line
                  key={row.code}
                  title={row.description}
                  detail={termsOf(row)}
                  end={<Text kind="figure">{moneyInWords(row.rate, station.currency)}</Text>}
                  onPress={edits ? () => setEditing(row) : undefined}
                />
              ))}
            </Lines>
          </Section>
          <TariffPreview tariff={tariff.items} />
        </Columns>
      ) : (
        <Empty
          icon="pricetags-outline"
          title="No charges yet"
          detail="An admin adds handling, storage and other charges here, and invoices are suggested from them."
        />
      )}
      {editing && <RowSheet tariff={tariff} row={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

export const Tariff = () => (
  <Arrived read={useRead(tariffList())} title="Tariff">
    {(tariff) => <Rates tariff={tariff} />}
  </Arrived>
);
