import { useState } from 'react';
import { Button } from './Button';
import { DatePicker } from './DatePicker';
import { Grid } from './Layout';
import { Sheet } from './Sheet';

/** A list's filter sheet: its own choices as `children`, then a first and a last day. Changes apply at once. */
export function DaysFilter({ labels, filter, onChange, onClose, children }) {
  // A day whose year is half typed is no filter yet, but must stay in its field.
  const [days, setDays] = useState(filter);
  function change(changes) {
    setDays({ ...days, ...changes });
    onChange(changes);
  }
  const clear = () =>
    change(Object.fromEntries(Object.keys({ ...filter, ...days }).map((name) => [name, undefined])));
  const foot = (
    <Grid>
      <Button title="Clear filters" onPress={clear} />
      <Button title="Show results" kind="primary" onPress={onClose} />
    </Grid>
  );
  return (
    <Sheet title="Filters" onClose={onClose} foot={foot}>
      {children}
      {Object.entries(labels).map(([name, label]) => (
        <DatePicker
          key={name}
          label={label}
          value={days[name]}
          onChange={(date) => change({ [name]: date || undefined })}
        />
      ))}
    </Sheet>
  );
}
