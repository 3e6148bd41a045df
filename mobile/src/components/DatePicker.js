import { DateInput } from '../device/DateInput';
import { useNow, useStationTime } from '../hooks/useStation';
import { useInputStyles } from './Input';
import { Labelled } from './Labelled';

/** The device's date or time picker, dressed as a field and starting from the station's present. */
export function DatePicker({ label, optional, hint, error, ...props }) {
  const styles = useInputStyles();
  const wallClock = useStationTime().wallClockOf(useNow());
  return (
    <Labelled label={label} optional={optional} hint={hint} error={error}>
      <DateInput
        label={label}
        start={props.withTime ? wallClock : wallClock.slice(0, 10)}
        style={[styles.box, error && styles.wrong]}
        textStyle={styles.text}
        {...props}
      />
    </Labelled>
  );
}
