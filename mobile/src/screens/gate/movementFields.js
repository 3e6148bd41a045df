import { endsInSlot } from '@tallyshed/domain/movements';
import { useContext } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormContext } from '../../components/fields/useField';
import { useSetup } from '../../hooks/useStation';
import { useRecent, useVisits } from '../../hooks/useVisits';
import { SlotField } from '../yard/SlotField';

/** Where a movement of this type happened or ended. */
export function PlaceField({ visit, type, name = 'location' }) {
  const { lists } = useSetup();
  if (endsInSlot(type)) return <SlotField key={type} name={name} visit={visit} />;
  if (type === 'GATE_OUT') return <TextField name={name} label="Going to" />;
  return (
    <TextField name={name} label="Port terminal" autoCapitalize="words" suggestions={lists.PORT_TERMINAL} />
  );
}

/** Picking a recent truck brings its driver along. */
export function TruckFields() {
  const form = useContext(FormContext);
  const visits = useVisits();
  function bringDriver(truckNo) {
    const driver = visits.find((visit) => visit.truckNo === truckNo)?.driver;
    if (driver && !form.getFieldState('driver').isTouched)
      form.setValue('driver', driver, { shouldDirty: true });
  }
  return (
    <>
      <TextField
        name="truckNo"
        label="Truck number"
        optional
        code
        suggestions={useRecent('truckNo')}
        after={bringDriver}
      />
      <TextField
        name="driver"
        label="Driver"
        optional
        autoCapitalize="words"
        suggestions={useRecent('driver')}
      />
    </>
  );
}
