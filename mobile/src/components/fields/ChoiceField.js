import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Chip, Chips, toggled } from '../Chips';
import { Icon } from '../Icon';
import { useInputStyles } from '../Input';
import { Labelled } from '../Labelled';
import { Row, Stack } from '../Layout';
import { Opener } from '../Opener';
import { PickSheet } from '../PickSheet';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { useField } from './useField';

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });

/** A field whose `after` hears each new choice. */
function useChoice(name, after) {
  const { value, onChange, error } = useField(name);
  function choose(chosen) {
    onChange(chosen);
    if (chosen !== value) after?.(chosen);
  }
  return { value, error, choose };
}

/** One of a few, all in view. */
export function ChoiceField({ name, label, hint, after, ...props }) {
  const { value, error, choose } = useChoice(name, after);
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Chips label={label} value={value} onChange={choose} {...props} />
    </Labelled>
  );
}

/** Any of a few. */
export function SeveralField({ name, options, ...field }) {
  const { value, onChange, error } = useField(name);
  return (
    <Labelled {...field} error={error}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map(({ value: own, title }) => (
          <Chip
            key={own}
            role="checkbox"
            title={title}
            chosen={value.includes(own)}
            onPress={() => onChange(toggled(value, own))}
          />
        ))}
      </Row>
    </Labelled>
  );
}

function Picked({ label, words, wrong, onPress }) {
  const input = useInputStyles();
  return (
    <Tap
      label={`${label}: ${words ?? 'choose'}`}
      onPress={onPress}
      style={[input.box, styles.row, wrong && input.wrong]}
    >
      <Text grow ink={words ? 'text' : 'muted'} numberOfLines={2}>
        {words ?? 'Choose'}
      </Text>
      <Icon name="chevron-down" ink="muted" />
    </Tap>
  );
}

/** One of many, from a sheet that can be searched. */
export function Picker({ options, value, onChange, ...field }) {
  const words = options.find((option) => option.value === value)?.title ?? (value || undefined);
  return (
    <Labelled {...field}>
      <Opener as={Picked} label={field.label} words={words} wrong={Boolean(field.error)}>
        {(close) => (
          <PickSheet
            title={field.label}
            hint={field.hint}
            options={options}
            value={value}
            onPick={onChange}
            onClose={close}
          />
        )}
      </Opener>
    </Labelled>
  );
}

export function PickField({ name, after, ...props }) {
  const { value, error, choose } = useChoice(name, after);
  return <Picker value={value} error={error} onChange={choose} {...props} />;
}

export function Tick({ label, hint, checked, onChange }) {
  return (
    <Tap
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} size={28} />
      <Stack gap="none" grow>
        <Text kind="strong">{label}</Text>
        {Boolean(hint) && <Text kind="small">{hint}</Text>}
      </Stack>
    </Tap>
  );
}

export function TickField({ name, ...props }) {
  const { value, onChange } = useField(name);
  return <Tick checked={Boolean(value)} onChange={onChange} {...props} />;
}
