import { searchKeyOf } from '@tallyshed/domain/search';
import { Chips, namesAsOptions } from '../Chips';
import { Input } from '../Input';
import { Labelled } from '../Labelled';
import { useField } from './useField';

const SUGGESTED = 6;

function Suggestions({ names, typed, onPick }) {
  const wanted = names.includes(typed) ? '' : searchKeyOf(typed);
  const offered = names.filter((name) => searchKeyOf(name).includes(wanted)).slice(0, SUGGESTED);
  return (
    offered.length > 0 && (
      <Chips label="Suggestions" options={namesAsOptions(offered)} value={typed} onChange={onPick} strip />
    )
  );
}

/** `suggestions` are offered as chips, and narrow as the person types. `after` hears each new value. */
export function TextField({
  name,
  label,
  optional,
  hint,
  suggestions,
  read = (typed) => typed,
  after,
  ...props
}) {
  const { value, onChange, onBlur, ref, error, submit } = useField(name);
  const typed = String(value ?? '');
  function change(text) {
    onChange(read(text));
    after?.(read(text));
  }
  return (
    <Labelled label={label} optional={optional} hint={hint} error={error}>
      <Input
        ref={ref}
        label={label}
        value={typed}
        onChangeText={change}
        onBlur={onBlur}
        onSubmitEditing={props.multiline ? undefined : submit}
        // iOS lifts a field above the keyboard only if it does not scroll by itself.
        scrollEnabled={false}
        wrong={Boolean(error)}
        {...props}
      />
      {suggestions && <Suggestions names={suggestions} typed={typed} onPick={change} />}
    </Labelled>
  );
}

// Anything but digits stays as typed, for the schema to explain.
const readCount = (typed) =>
  /^(\d{1,15}|\d{1,3}(,\d{2,3})*,\d{3})$/.test(typed.trim()) ? Number(typed.replaceAll(',', '')) : typed;

export const CountField = (props) => (
  <TextField mono inputMode="numeric" selectTextOnFocus read={readCount} {...props} />
);

export const DecimalField = (props) => <TextField mono inputMode="decimal" selectTextOnFocus {...props} />;

export const EmailField = (props) => <TextField inputMode="email" autoCapitalize="none" {...props} />;
