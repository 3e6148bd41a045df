import { checkDigitWarning, tidyNumber } from '@tallyshed/domain/containerNumber';
import { IDENTITY_FIELDS, isIdentityLocked, isLoadTypeFixed } from '@tallyshed/domain/corrections';
import { containerForm } from '@tallyshed/domain/schemas/containers';
import { LOAD_TYPES, SIZE_TYPES } from '@tallyshed/domain/vocabulary';
import { namesAsOptions, optionsOf } from '../../components/Chips';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { DateField } from '../../components/fields/DateField';
import { FirmField } from '../../components/fields/FirmField';
import { TextField } from '../../components/fields/TextField';
import { useValueOf } from '../../components/fields/useField';
import { FormScreen } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { Arrived } from '../../components/Screen';
import { confirm } from '../../components/toasts';
import { formValuesOf, useSavingForm } from '../../hooks/useSavingForm';
import { useWrite } from '../../hooks/useServer';
import { useCan, useToday } from '../../hooks/useStation';
import { useRecent, useVisit } from '../../hooks/useVisits';
import { addContainer, editContainer } from '../../services/containers.js';

function CheckDigit() {
  const warning = checkDigitWarning(tidyNumber(useValueOf('number')));
  if (!warning) return null;
  return (
    <>
      <Notice
        tone="warning"
        title={warning}
        detail="Look at the box again. If it really reads this way, say why."
      />
      <TextField name="checkDigitReason" label="Reason for keeping this number" />
    </>
  );
}

function IdentityReason({ visit }) {
  const typed = useValueOf(IDENTITY_FIELDS);
  const changed = IDENTITY_FIELDS.some((field, index) => typed[index] !== visit[field]);
  return (
    changed && (
      <TextField
        name="reason"
        label="Reason for the change"
        hint="Papers already quote the number, B/L and load type."
      />
    )
  );
}

function Fields({ visit }) {
  const isAdmin = useCan()('administer');
  const guarded = Boolean(visit) && isIdentityLocked(visit);
  const locked = guarded && !isAdmin && { readOnly: true, hint: 'Only an admin can change this now.' };
  const fixed =
    visit && isLoadTypeFixed(visit)
      ? { readOnly: true, hint: 'Fixed once a box is de-stuffed or delivered.' }
      : locked;
  return (
    <>
      <TextField
        name="number"
        label="Container number"
        hint="4 letters and 7 digits."
        code
        autoFocus={!visit}
        {...locked}
      />
      <CheckDigit />
      <ChoiceField
        name="sizeType"
        label="Size and type"
        options={namesAsOptions(Object.keys(SIZE_TYPES))}
        hint={SIZE_TYPES[useValueOf('sizeType')]}
        fill
      />
      {fixed ? (
        <TextField name="loadType" label="Load type" {...fixed} />
      ) : (
        <ChoiceField name="loadType" label="Load type" options={optionsOf(LOAD_TYPES)} fill />
      )}
      <TextField
        name="vesselVoyage"
        label="Vessel and voyage"
        autoCapitalize="words"
        suggestions={useRecent('vesselVoyage', 'createdAt')}
      />
      <TextField name="blNumber" label="Bill of lading number" code {...locked} />
      <TextField name="consignee" label="Consignee" autoCapitalize="words" />
      <FirmField none="No firm yet" hint="Of the CHAs, only this firm sees the container." optional />
      <TextField name="sealNo" label="Seal number" code />
      <DateField name="arrivalDate" label="Arrival date" />
      {guarded && isAdmin && <IdentityReason visit={visit} />}
    </>
  );
}

const valuesOf = (visit) => ({ ...formValuesOf(containerForm, visit), chaFirmId: visit.chaFirmId ?? null });

export function AddContainer({ navigation }) {
  const write = useWrite();
  const form = useSavingForm({
    schema: containerForm,
    values: valuesOf({ arrivalDate: useToday() }),
    async save(values) {
      const { id, number } = await write(addContainer(values));
      confirm(`${number} added`);
      navigation.replace('Container', { id });
    },
  });
  return (
    <FormScreen form={form} title="Add container">
      <Fields />
    </FormScreen>
  );
}

function EditForm({ visit, navigation }) {
  const write = useWrite();
  const form = useSavingForm({
    schema: containerForm,
    values: valuesOf(visit),
    version: visit.version,
    async save(_values, edits) {
      await write(editContainer(visit.id, edits));
      confirm('Container saved');
      navigation.popTo('Container', { id: visit.id });
    },
  });
  return (
    <FormScreen form={form} title="Edit container" subtitle={visit.number}>
      <Fields visit={visit} />
    </FormScreen>
  );
}

export const EditContainer = ({ params, navigation }) => (
  <Arrived read={useVisit(params.id)} title="Edit container">
    {(visit) => <EditForm visit={visit} navigation={navigation} />}
  </Arrived>
);
