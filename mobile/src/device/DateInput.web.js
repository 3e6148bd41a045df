import { StyleSheet } from 'react-native';

/** The browser's own date field, which can be typed into or picked from. */
export function DateInput({ label, value, withTime, onChange, onSubmit, style, textStyle }) {
  const { paddingHorizontal, ...look } = StyleSheet.flatten([style, textStyle]);
  return (
    <input
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={label}
      value={value ?? ''}
      max={withTime ? '2099-12-31T23:59' : '2099-12-31'}
      onChange={({ target }) => onChange(target.value)}
      onKeyDown={({ key }) => key === 'Enter' && onSubmit?.()}
      style={{
        ...look,
        paddingInline: paddingHorizontal,
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
      }}
    />
  );
}
