import { Stack } from './Layout';
import { useFindableWhen } from './Scroller';
import { Text } from './Text';

/** A control with its label above, and its hint or its error below. */
export function Labelled({ label, optional, hint, error, children }) {
  return (
    <Stack ref={useFindableWhen(Boolean(error))} gap="xs">
      <Text kind="label">
        {label}
        {optional && <Text kind="small"> (optional)</Text>}
      </Text>
      {children}
      {Boolean(error || hint) && (
        <Text kind="small" {...(error && { ink: 'danger', role: 'alert' })}>
          {error || hint}
        </Text>
      )}
    </Stack>
  );
}
