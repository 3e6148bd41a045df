import { ActivityIndicator } from 'react-native';
import { corner, space, themed, useColors } from '../theme';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

const useStyles = themed((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    borderRadius: corner.card,
    borderWidth: 1,
  },
  worded: { paddingHorizontal: space.md, paddingVertical: space.sm },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderColor: colors.outline },
  danger: { backgroundColor: colors.card, borderColor: colors.tones.danger.text },
  link: { borderColor: 'transparent', paddingHorizontal: 0 },
  plain: { borderColor: 'transparent' },
  disabled: { backgroundColor: colors.sunken, borderColor: colors.border },
  centred: { textAlign: 'center' },
}));

const INKS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
  link: 'accent',
  plain: 'text',
  disabled: 'muted',
};

/** Given a `verdict` that refuses, the button is disabled and says why. */
export function Button({ title, icon, kind = 'secondary', verdict, busy, style, ...props }) {
  const [styles, colors] = [useStyles(), useColors()];
  const refused = verdict?.ok === false;
  const disabled = refused || props.disabled;
  const look = disabled ? 'disabled' : kind;
  const button = (
    <Tap
      label={title}
      {...props}
      disabled={disabled}
      aria-busy={busy}
      style={[styles.button, styles.worded, styles[look], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INKS[look]] ?? colors.text} />
      ) : (
        icon && <Icon name={icon} ink={INKS[look]} />
      )}
      <Text kind="strong" ink={INKS[look]} style={styles.centred}>
        {title}
      </Text>
    </Tap>
  );
  if (!refused) return button;
  return (
    <Stack gap="xs">
      {button}
      <Text kind="small" style={styles.centred}>
        {verdict.reason}
      </Text>
    </Stack>
  );
}

export function IconButton({ icon, kind = 'plain', color, style, ...props }) {
  const styles = useStyles();
  return (
    <Tap {...props} style={[styles.button, styles[kind], style]}>
      <Icon name={icon} size={24} ink={INKS[kind]} color={color} />
    </Tap>
  );
}
