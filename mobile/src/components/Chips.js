import { groupDigits } from '@tallyshed/domain/words';
import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { corner, space, themed } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

const useStyles = themed((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: corner.badge,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  fill: { flexGrow: 1 },
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  stripContent: { paddingHorizontal: space.lg },
}));

export function Chip({ title, count, icon, chosen, fill, role = 'radio', ...props }) {
  const styles = useStyles();
  const ink = chosen ? 'onPrimary' : 'text';
  return (
    <Tap
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(chosen)}
      style={[styles.chip, chosen && styles.chosen, fill && styles.fill]}
      {...props}
    >
      {icon && <Icon name={icon} ink={ink} size={18} />}
      <Text kind="label" ink={ink} numberOfLines={2}>
        {title}
      </Text>
      {count !== undefined && (
        <Text kind="figure" ink={ink}>
          {groupDigits(count)}
        </Text>
      )}
    </Tap>
  );
}

/** `{ A: 'Words' }` as the options that chips and pickers take. */
export const optionsOf = (words) => Object.entries(words).map(([value, title]) => ({ value, title }));

export const namesAsOptions = (names) => names.map((name) => ({ value: name, title: name }));

/** One choice among `{ value, title, count?, icon? }`. A `strip` scrolls sideways on a phone; otherwise chips wrap. */
export function Chips({ label, options, value, onChange, strip, fill }) {
  const styles = useStyles();
  const scroller = useRef();
  const scrolls = !useLayout().wide && strip;
  const reveal = ({ nativeEvent }) =>
    scroller.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 130), animated: false });
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scrolls}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          {...option}
          fill={fill}
          chosen={own === value}
          onPress={() => onChange(own)}
          onLayout={scrolls && own === value ? reveal : undefined}
        />
      ))}
    </Row>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

export const toggled = (values, value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
