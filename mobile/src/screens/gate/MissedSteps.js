import { isEarlierMinute } from '@tallyshed/domain/elapsed';
import { needsSealCheck } from '@tallyshed/domain/movements';
import { newMovement } from '@tallyshed/domain/schemas/movements';
import { MOVEMENT_TYPES } from '@tallyshed/domain/vocabulary';
import { midSentence } from '@tallyshed/domain/words';
import { useRef, useState } from 'react';
import * as z from 'zod';
import { Section } from '../../components/Card';
import { TimeField } from '../../components/fields/DateField';
import { SealField } from '../../components/fields/SealField';
import { FormSheet } from '../../components/Form';
import { Text } from '../../components/Text';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useNow } from '../../hooks/useStation';
import { useRecord } from '../../hooks/useVisits';
import { useMovementDefaults } from '../../hooks/useYard';
import { PlaceField } from './movementFields';

// The order is checked before any step is recorded, since the first would fix the earliest time of the rest.
const stepsBefore = (lastAt) =>
  z.object({ steps: z.array(newMovement) }).superRefine(({ steps }, context) => {
    steps.forEach(({ at }, index) => {
      const next = steps[index + 1]?.at ?? lastAt;
      if (isEarlierMinute(next, at))
        context.addIssue({
          code: 'custom',
          path: ['steps', index, 'at'],
          message: 'This cannot be later than the step after it.',
        });
    });
  });

/** Offers the steps that nobody recorded before the `following` movement. Each is confirmed, and marked as entered late. */
export function MissedSteps({ visit, types, following, onRecorded, onClose }) {
  const [record, defaultsOf, now] = [useRecord('movement'), useMovementDefaults(visit), useNow()];
  const lastAt = following.at ?? now;
  const recorded = useRef(0);
  // A box leaves from the terminal where it was loaded, so that is asked once.
  const sharesPlace = (type) => type === 'PORT_TO_CFS' && types[0] === 'PORT_LOADING';
  const [values] = useState(() => ({
    steps: types.map((type) => ({
      type,
      location: sharesPlace(type) ? 'As loaded' : defaultsOf(type).location,
      truckNo: following.truckNo,
      driver: following.driver,
      at: lastAt,
      sealIntact: null,
      sealNo: '',
      enteredLate: true,
    })),
  }));

  async function save({ steps }) {
    for (const step of steps.slice(recorded.current)) {
      await record(visit, sharesPlace(step.type) ? { ...step, location: steps[0].location } : step);
      recorded.current++;
    }
    onClose();
    onRecorded();
  }
  return (
    <FormSheet
      form={useSavingForm({ schema: stepsBefore(lastAt), values, save })}
      title="Missing steps"
      save="Confirm and record all"
      onClose={onClose}
    >
      <Text>
        Say when each step really happened. They are marked as entered late, and your{' '}
        {midSentence(MOVEMENT_TYPES[following.type])} follows them.
      </Text>
      {types.map((type, index) => (
        <Section key={type} title={MOVEMENT_TYPES[type]}>
          <TimeField name={`steps.${index}.at`} label={`${MOVEMENT_TYPES[type]} time`} />
          {!sharesPlace(type) && <PlaceField visit={visit} type={type} name={`steps.${index}.location`} />}
          {needsSealCheck(type) && (
            <SealField
              visit={visit}
              label={`Seal at ${midSentence(MOVEMENT_TYPES[type])}`}
              under={`steps.${index}.`}
            />
          )}
        </Section>
      ))}
    </FormSheet>
  );
}
