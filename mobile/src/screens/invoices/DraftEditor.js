import { isReadyToInvoice } from '@tallyshed/domain/invoices';
import { percent } from '@tallyshed/domain/schemas/fields';
import { invoiceDraft } from '@tallyshed/domain/schemas/invoices';
import { useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { TickField } from '../../components/fields/ChoiceField';
import { DecimalField, TextField } from '../../components/fields/TextField';
import { useField, useValueOf } from '../../components/fields/useField';
import { FormScreen } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/Sheet';
import { confirm } from '../../components/toasts';
import { formValuesOf, useSavingForm } from '../../hooks/useSavingForm';
import { useWrite } from '../../hooks/useServer';
import { useSetup } from '../../hooks/useStation';
import { changeInvoice } from '../../services/invoices.js';
import { Charges } from './Charges';
import { ChargeSheet } from './ChargeSheet';

function DraftLines({ gateInAt }) {
  const { value: lines, onChange } = useField('lines');
  const { station } = useSetup();
  const [index, setIndex] = useState(null);
  const taxRatePct = percent.safeParse(useValueOf('taxRatePct')).data ?? station.taxRatePct;
  const replace = (changed) => onChange([...lines.slice(0, index), ...changed, ...lines.slice(index + 1)]);
  return (
    <Section
      title="Lines"
      action={<Button kind="link" icon="add" title="Add line" onPress={() => setIndex(lines.length)} />}
    >
      <Charges
        lines={lines}
        taxRatePct={taxRatePct}
        currency={station.currency}
        gateInAt={gateInAt}
        onLine={setIndex}
      />
      {index !== null && (
        <ChargeSheet line={lines[index]} onChange={replace} onClose={() => setIndex(null)} />
      )}
    </Section>
  );
}

export function DraftEditor({ invoice, heading, onSaved, children }) {
  const [write, { station }] = [useWrite(), useSetup()];
  const [asking, setAsking] = useState(false);
  const goal = useRef('DRAFT');
  const form = useSavingForm({
    schema: invoiceDraft,
    values: formValuesOf(invoiceDraft, invoice),
    version: invoice.version,
    async save(_values, edits) {
      const saved = await write(changeInvoice(invoice.id, { ...edits, status: goal.current }));
      confirm(saved.number ? `${saved.number} issued` : 'Draft saved');
      onSaved(saved);
    },
  });
  function saveAs(status) {
    goal.current = status;
    return form.submit();
  }
  const saveDraft = () => saveAs('DRAFT');

  // Enter saves the draft; only the question can issue it. A retry repeats whichever was tried.
  return (
    <FormScreen
      form={{ ...form, submit: saveDraft, retry: form.submit }}
      title="Draft invoice"
      save="Issue"
      onSave={() => setAsking(true)}
      beside={<Button title="Save draft" onPress={saveDraft} />}
    >
      {heading}
      {!isReadyToInvoice(station) && (
        <Notice
          tone="warning"
          title="This cannot be issued yet"
          detail="An admin must choose the time zone, currency and tax rate in the station profile."
        />
      )}
      <DraftLines gateInAt={invoice.container.gateInAt} />
      <TextField
        name="billTo"
        label="Bill to"
        hint="The name, and the address or tax number if the invoice needs them."
        multiline
      />
      <DecimalField name="taxRatePct" label="Tax rate in %" />
      <TickField
        name="creditAllowed"
        label="Allow credit"
        hint="The cargo may leave before this invoice is paid."
      />
      {children}
      {asking && (
        <ConfirmSheet
          title="Issue this invoice?"
          detail="It gets its number and becomes read-only. After that it can only be paid or cancelled."
          yes="Issue invoice"
          kind="primary"
          onConfirm={() => saveAs('ISSUED')}
          onClose={() => setAsking(false)}
        />
      )}
    </FormScreen>
  );
}
