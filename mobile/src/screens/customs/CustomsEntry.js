import { isStepBack } from '@tallyshed/domain/customs';
import { LIMITS } from '@tallyshed/domain/limits';
import { newCustomsEntry } from '@tallyshed/domain/schemas/customs';
import { CUSTOMS_STATUSES } from '@tallyshed/domain/vocabulary';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { optionsOf } from '../../components/Chips';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { DateField } from '../../components/fields/DateField';
import { PhotoField } from '../../components/fields/PhotoField';
import { DecimalField, TextField } from '../../components/fields/TextField';
import { FormScreen, ReasonButton } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { Arrived } from '../../components/Screen';
import { confirm } from '../../components/toasts';
import { VisitHeading } from '../../components/VisitCard';
import { useFormDraft } from '../../hooks/useFormDraft';
import { formValuesOf, useSavingForm } from '../../hooks/useSavingForm';
import { useWrite } from '../../hooks/useServer';
import { useCan, useSetup, useToday } from '../../hooks/useStation';
import { useUploads } from '../../hooks/useUploads';
import { useHistory } from '../../hooks/useVisits';
import { editEntry, fileEntry, voidEntry } from '../../services/customs.js';
import { NoSuchPage } from '../home/NoSuchPage';

function EntryForm({ visit, entry, navigation }) {
  const [write, uploaded, today, { station }] = [useWrite(), useUploads(), useToday(), useSetup()];
  const isAdmin = useCan()('administer');
  const start = entry ?? { containerId: visit.id, beDate: today, status: 'FILED', docUrls: [] };
  const form = useSavingForm({
    schema: newCustomsEntry,
    values: { ...formValuesOf(newCustomsEntry, start), documents: start.docUrls },
    version: entry?.version,
    async save(values, edits) {
      const docUrls = await uploaded(form.getValues('documents'));
      await write(entry ? editEntry(entry.id, { ...edits, docUrls }) : fileEntry({ ...values, docUrls }));
      confirm(`Bill of entry ${values.beNumber} saved`);
      leave();
    },
  });
  // A draft belongs to the version that it was typed over.
  const [draftName] = useState(entry ? `customs-${entry.id}-${entry.version}` : `customs-${visit.id}`);
  const draft = useFormDraft(form, draftName);
  const status = useWatch({ control: form.control, name: 'status' });

  function leave() {
    draft.drop();
    form.finishing.current = true;
    navigation.popTo('Container', { id: visit.id });
  }
  const dateClearance = (chosen) =>
    form.setValue('outOfChargeDate', chosen === 'OUT_OF_CHARGE' ? (entry?.outOfChargeDate ?? today) : '');
  const statuses = optionsOf(CUSTOMS_STATUSES).filter(
    ({ value }) => isAdmin || !isStepBack(entry?.status, value),
  );

  return (
    <FormScreen form={form} title="Customs entry" onAbandon={draft.drop}>
      <VisitHeading visit={visit} />
      <TextField name="beNumber" label="Bill of entry number" code autoFocus={!entry} />
      <DateField name="beDate" label="Bill of entry date" />
      <DecimalField
        name="dutyAmount"
        label="Assessed duty"
        hint={`${station.currency ? `In ${station.currency}. ` : ''}Enter 0 until it is assessed.`}
      />
      <ChoiceField name="status" label="Status" options={statuses} after={dateClearance} />
      {status === 'OUT_OF_CHARGE' && <DateField name="outOfChargeDate" label="Out-of-charge date" />}
      {status === 'HELD' && entry?.status !== 'HELD' && (
        <Notice
          tone="warning"
          title="This puts the container on hold"
          detail="Only a station admin can release it."
        />
      )}
      {isStepBack(entry?.status, status) && <TextField name="reason" label="Reason for moving it back" />}
      <PhotoField
        name="documents"
        label="Documents"
        noun="Document"
        none="No documents attached"
        most={LIMITS.documents}
      />
      {entry && isAdmin && (
        <ReasonButton
          title="Void entry"
          kind="danger"
          detail="A voided entry stays visible, and counts for nothing."
          request={(body) => voidEntry(entry.id, body)}
          done="Entry voided"
          onDone={leave}
        />
      )}
    </FormScreen>
  );
}

export function CustomsEntry({ params: { id, entryId }, navigation }) {
  const read = useHistory(id);
  const entry = read.data?.customsEntries.find((each) => each.id === entryId);
  if (read.data && entryId && !entry) return <NoSuchPage navigation={navigation} />;
  return (
    <Arrived read={read} title="Customs entry">
      {(visit) => <EntryForm visit={visit} entry={entry} navigation={navigation} />}
    </Arrived>
  );
}
