import {
  goesByTruck,
  isOvertaken,
  missedStepsOf,
  needsSealCheck,
  nextMovementOf,
} from '@tallyshed/domain/movements';
import { newMovement } from '@tallyshed/domain/schemas/movements';
import { MOVEMENT_TYPES } from '@tallyshed/domain/vocabulary';
import { dotted } from '@tallyshed/domain/words';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { optionsOf } from '../../components/Chips';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { TimeField } from '../../components/fields/DateField';
import { PhotoField } from '../../components/fields/PhotoField';
import { SealField } from '../../components/fields/SealField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { Arrived } from '../../components/Screen';
import { confirm } from '../../components/toasts';
import { VisitHeading } from '../../components/VisitCard';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useNow } from '../../hooks/useStation';
import { useFixing, useRecord, useVisit } from '../../hooks/useVisits';
import { useMovementDefaults } from '../../hooks/useYard';
import { movementDraftOf } from '../../offline/drafts.js';
import { DamageField } from './DamageField';
import { MissedSteps } from './MissedSteps';
import { PlaceField, TruckFields } from './movementFields';

const BLANK = {
  at: undefined,
  truckNo: '',
  driver: '',
  sealIntact: null,
  sealNo: '',
  damage: [],
  remark: '',
  photos: [],
};

function MovementForm({ visit, fixing, navigation }) {
  const [record, defaultsOf, now] = [useRecord('movement', fixing), useMovementDefaults(visit), useNow()];
  const [missed, setMissed] = useState(null);
  const [values] = useState(() =>
    fixing
      ? { ...BLANK, ...fixing.body, lateReport: undefined, photos: fixing.photos.map(({ name }) => name) }
      : { ...BLANK, ...defaultsOf(nextMovementOf(visit) ?? 'YARD_SHIFT') },
  );

  const form = useSavingForm({
    schema: newMovement,
    values,
    async save({ truckNo, driver, ...movement }) {
      const photos = form.getValues('photos').map((name) => ({ name }));
      form.setValue('lateReport', undefined);
      const reply = await record(
        visit,
        { ...movement, ...(goesByTruck(movement.type) && { truckNo, driver }) },
        photos,
      );
      draft.drop();
      confirm(
        dotted(
          `${MOVEMENT_TYPES[movement.type]} saved for ${visit.number}`,
          !reply && 'Pending sync',
          !photos.length && 'No photos attached',
        ),
      );
      navigation.goBack();
    },
  });
  const draft = useFormDraft(form, !fixing && movementDraftOf(visit.id));
  const type = useWatch({ control: form.control, name: 'type' });

  function takeDefaults(chosen) {
    const { location, truckNo, driver } = defaultsOf(chosen);
    form.setValue('location', location);
    if (form.getValues('truckNo') === defaultsOf(type).truckNo) {
      form.setValue('truckNo', truckNo);
      form.setValue('driver', driver);
    }
    form.clearErrors();
    form.clearProblem();
  }
  function keepAsLateReport() {
    form.setValue('lateReport', true);
    form.submit();
  }

  const remedy = ['NOT_ALLOWED', 'TIME_OVERTAKEN'].includes(form.problem?.code) && (
    <>
      {missedStepsOf(visit, type).length > 0 && !fixing && (
        <Button title="Record the missing steps" onPress={() => setMissed(missedStepsOf(visit, type))} />
      )}
      {isOvertaken(visit, { type, at: form.getValues('at') || now }, now) && (
        <Button title="Keep as a late report" onPress={keepAsLateReport} />
      )}
    </>
  );

  return (
    <FormScreen form={form} title="Record movement" remedy={remedy} onAbandon={draft.drop}>
      <VisitHeading visit={visit} />
      {draft.resumed && (
        <Notice title="Picked up where you left off" detail="This movement is not saved yet." />
      )}
      <ChoiceField
        name="type"
        label="Movement"
        options={optionsOf(MOVEMENT_TYPES)}
        after={takeDefaults}
        strip
      />
      {needsSealCheck(type) && <SealField visit={visit} />}
      <PlaceField visit={visit} type={type} />
      {goesByTruck(type) && <TruckFields />}
      {!needsSealCheck(type) && !visit.destuffedAt && <SealField visit={visit} optional />}
      <TimeField name="at" />
      <DamageField />
      <TextField name="remark" label="Remark" optional multiline />
      <PhotoField name="photos" />
      {missed && (
        <MissedSteps
          visit={visit}
          types={missed}
          following={form.getValues()}
          onRecorded={form.submit}
          onClose={() => setMissed(null)}
        />
      )}
    </FormScreen>
  );
}

export function Movement({ params, navigation }) {
  const fixing = useFixing(params.entryId);
  return (
    <Arrived read={useVisit(params.id, fixing)} title="Record movement">
      {(visit) => <MovementForm visit={visit} fixing={fixing} navigation={navigation} />}
    </Arrived>
  );
}
