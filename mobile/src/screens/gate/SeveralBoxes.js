import { needsSealCheck } from '@tallyshed/domain/movements';
import { flag } from '@tallyshed/domain/schemas/fields';
import { movementFields } from '@tallyshed/domain/schemas/movements';
import { MOVEMENT_TYPES } from '@tallyshed/domain/vocabulary';
import { counted } from '@tallyshed/domain/words';
import { useState } from 'react';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { Line, Lines } from '../../components/Card';
import { TimeField } from '../../components/fields/DateField';
import { SealField } from '../../components/fields/SealField';
import { FormScreen } from '../../components/Form';
import { Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { confirm } from '../../components/toasts';
import { VisitHeading } from '../../components/VisitCard';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useRecord, useVisits } from '../../hooks/useVisits';
import { useMovementDefaults } from '../../hooks/useYard';
import { NoSuchPage } from '../home/NoSuchPage';
import { PlaceField, TruckFields } from './movementFields';

const sealCheck = z.object({ sealIntact: flag, sealNo: movementFields.shape.sealNo });
const schema = movementFields.extend({ seals: z.array(sealCheck) });

const RECORDED = { icon: 'checkmark-circle', ink: 'good', detail: 'Recorded' };
const PENDING = { icon: 'time', ink: 'warning', detail: 'Pending sync' };
const refusedFor = ({ message, reason = message }) => ({
  icon: 'alert-circle',
  ink: 'danger',
  detail: [...new Set([message, reason])].join(' '),
});
const isSaved = (result) => result === RECORDED || result === PENDING;

function TogetherForm({ type, boxes, navigation }) {
  const record = useRecord('movement');
  const [results, setResults] = useState([]);
  const [showResults, setShowResults] = useState(false);
  const seals = needsSealCheck(type) ? boxes.map(() => ({ sealIntact: null, sealNo: '' })) : [];
  const form = useSavingForm({
    schema,
    values: { ...useMovementDefaults(boxes[0])(type), at: undefined, seals },
    async save({ seals: checked, ...shared }) {
      const next = [];
      for (const [index, box] of boxes.entries()) {
        const send = () =>
          record(box, { ...shared, ...checked[index] }).then(
            (reply) => (reply ? RECORDED : PENDING),
            refusedFor,
          );
        next.push(isSaved(results[index]) ? results[index] : await send());
      }
      if (next.every(isSaved))
        confirm(`${MOVEMENT_TYPES[type]} saved for ${counted(boxes.length, 'box', 'boxes')}`);
      setResults(next);
      setShowResults(true);
    },
  });
  const head = { title: MOVEMENT_TYPES[type], subtitle: counted(boxes.length, 'box', 'boxes') };

  if (showResults) {
    return (
      <Screen
        {...head}
        narrow
        foot={<Button title="Back to the board" kind="primary" onPress={navigation.goBack} />}
      >
        <Lines>
          {boxes.map((box, index) => (
            <Line key={box.id} title={box.number} {...results[index]} />
          ))}
        </Lines>
        {!results.every(isSaved) && (
          <Button title="Change the form and retry the rest" onPress={() => setShowResults(false)} />
        )}
      </Screen>
    );
  }
  return (
    <FormScreen form={form} {...head}>
      <PlaceField type={type} />
      <TruckFields />
      {boxes.map((box, index) => (
        <Stack key={box.id} gap="sm">
          <VisitHeading visit={box} />
          {needsSealCheck(type) && (
            <SealField visit={box} label={`Seal of ${box.number}`} under={`seals.${index}.`} />
          )}
        </Stack>
      ))}
      <TimeField name="at" />
    </FormScreen>
  );
}

/** Port loading or departure for a selection, such as two 20 ft boxes on one trailer. */
export function SeveralBoxes({ params: { type, ids = '' }, navigation }) {
  const visits = useVisits();
  const [boxes] = useState(() => {
    const chosen = ids.split(',').flatMap((id) => visits.find((visit) => visit.id === id) ?? []);
    // Boxes loaded on different trucks each keep their own, unless one is typed for all.
    const sameTruck = chosen.every(({ truckNo }) => truckNo === chosen[0].truckNo);
    return sameTruck ? chosen : chosen.map((box) => ({ ...box, truckNo: null, driver: null }));
  });
  if (!boxes.length || !['PORT_LOADING', 'PORT_TO_CFS'].includes(type))
    return <NoSuchPage navigation={navigation} />;
  return <TogetherForm type={type} boxes={boxes} navigation={navigation} />;
}
