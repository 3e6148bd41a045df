import { TextInput, View } from 'react-native';
import { corner, fonts, space, TARGET, themed, useColors } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';

export const useInputStyles = themed((colors) => ({
  box: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: corner.card,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  mono: { fontFamily: fonts.mono },
  tall: { minHeight: 76, paddingVertical: space.md, textAlignVertical: 'top' },
  wrong: { borderColor: colors.tones.danger.text },
  locked: { backgroundColor: colors.sunken, borderColor: colors.border },
  search: { paddingLeft: 40, paddingRight: TARGET },
  lens: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  centred: { justifyContent: 'center' },
}));

/** `code` is for numbers, slots and seals: capitals in the mono face, never autocorrected. */
export function Input({ label, code, mono = code, wrong, style, ...props }) {
  const styles = useInputStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={wrong}
      placeholderTextColor={useColors().muted}
      autoCorrect={Boolean(props.multiline)}
      autoComplete="off"
      autoCapitalize={code ? 'characters' : 'sentences'}
      maxFontSizeMultiplier={2}
      style={[
        styles.box,
        styles.text,
        mono && styles.mono,
        props.multiline && styles.tall,
        wrong && styles.wrong,
        props.readOnly && styles.locked,
        style,
      ]}
      {...props}
    />
  );
}

export function SearchBox({ value, onChange, label = 'Search', ...props }) {
  const styles = useInputStyles();
  return (
    <View style={styles.centred}>
      <Input
        label={label}
        role="searchbox"
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        style={styles.search}
        {...props}
      />
      <View style={styles.lens}>
        <Icon name="search" ink="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear the search"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}
