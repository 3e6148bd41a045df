import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme';

export const DOUBLE_TAP_MS = 400;

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.55 },
});

/** Anything that can be tapped: big enough for a gloved thumb, and visibly pressed. */
export function Tap({ role = 'button', label, onPress, style, ...props }) {
  // A browser presses only buttons with the space bar.
  function onKeyDown(event) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      onKeyDown={role === 'button' ? undefined : onKeyDown}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}
