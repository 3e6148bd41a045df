import { Button } from './Button';
import { DatePicker } from './DatePicker';
import { Grid } from './Layout';
import { Sheet } from './Sheet';

/** A list's filter sheet: its own choices as `children`, then a first and a last day. Changes apply at once. */
export function DaysFilter({ labels, filter, onChange, onClose, children }) {
  const clear = () => onChange(Object.fromEntries(Object.keys(filter).map((name) => [name, undefined])));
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
          value={filter[name]}
          onChange={(date) => onChange({ [name]: date || undefined })}
        />
      ))}
    </Sheet>
  );
}
