import { invoiceLine } from '@tallyshed/domain/schemas/invoices';
import { TARIFF_UNITS } from '@tallyshed/domain/vocabulary';
import { dotted } from '@tallyshed/domain/words';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { PickField } from '../../components/fields/ChoiceField';
import { DecimalField, TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/Form';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useRead } from '../../hooks/useServer';
import { tariffList } from '../../services/invoices.js';

const OTHER = { code: 'OTHER', description: '', unit: 'FIXED', rate: '' };
const QUANTITIES = { PER_DAY: 'Days', PER_TONNE: 'Tonnes' };

/** Adds or changes one line of a draft. `onChange` gets the lines that take its place: one, or none. */
export function ChargeSheet({ line, onChange, onClose }) {
  const tariff = useRead(tariffList()).data?.items ?? [];
  function finish(...lines) {
    onChange(lines);
    onClose();
  }
  const form = useSavingForm({
    schema: invoiceLine,
    values: line ?? { ...OTHER, qty: '1' },
    save: (checked) => finish(checked),
  });
  const unit = useWatch({ control: form.control, name: 'unit' });

  const rows = tariff.some(({ code }) => code === OTHER.code) ? tariff : [...tariff, OTHER];
  const options = rows.map((row) => ({
    value: row.code,
    title: row.description || 'Another charge',
    detail: row.rate && dotted(row.rate, TARIFF_UNITS[row.unit]),
  }));
  function takeFromTariff(chosen) {
    const row = rows.find(({ code }) => code === chosen);
    for (const field of ['description', 'unit', 'rate']) form.setValue(field, row[field]);
  }
  return (
    <FormSheet
      form={form}
      title={line ? 'Change line' : 'Add line'}
      save="Done"
      beside={line && <Button title="Remove line" kind="danger" onPress={finish} />}
      onClose={onClose}
    >
      {!line && <PickField name="code" label="Charge" options={options} after={takeFromTariff} />}
      <TextField name="description" label="Description" />
      <DecimalField
        name="qty"
        label={QUANTITIES[unit] ?? 'Quantity'}
        hint={unit === 'PER_DAY' && 'Days left out stay on the To bill list.'}
        autoFocus={Boolean(line)}
      />
      <DecimalField name="rate" label="Rate" />
    </FormSheet>
  );
}
