import { useNow, useStationTime } from '../../hooks/useStation';
import { DatePicker } from '../DatePicker';
import { useField } from './useField';

export function DateField({ name, ...props }) {
  const { value, onChange, error, submit } = useField(name);
  return <DatePicker value={value} onChange={onChange} onSubmit={submit} error={error} {...props} />;
}

/** An instant, shown in station time. Left alone it has no value, and means the moment of saving. */
export function TimeField({ name, label = 'Time' }) {
  const { value, onChange, error, submit } = useField(name);
  const [time, now] = [useStationTime(), useNow()];
  return (
    <DatePicker
      withTime
      label={label}
      hint={value === undefined && 'Now, unless you change it.'}
      error={error}
      value={value === '' ? '' : time.wallClockOf(value ?? now)}
      onChange={(wallClock) => onChange(wallClock && time.instantOf(wallClock))}
      onSubmit={submit}
    />
  );
}
