import { Children } from 'react';
import { View } from 'react-native';
import { corner, space, themed } from '../theme';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

const useStyles = themed((colors) => ({
  frame: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: corner.card,
    overflow: 'hidden',
  },
  padded: { padding: space.md, gap: space.xs },
  roomy: { padding: space.lg, gap: space.md },
  fills: { flexGrow: 1 },
  main: { flex: 1, borderRightWidth: 1, borderColor: colors.border },
  beside: { flexDirection: 'row', flexGrow: 1 },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  foot: { paddingHorizontal: space.md, columnGap: space.lg },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  fact: { flexGrow: 1, flexBasis: '40%', minWidth: 120 },
  longFact: { flexBasis: '100%' },
  sectionHead: { marginTop: -space.md, marginBottom: -space.sm },
}));

export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.frame, styles.roomy, style]} {...props} />;
}

/** A card that opens something. Its other controls go in `side` or `foot`, since a button cannot hold a button. */
export function TapCard({ side, foot, style, ...props }) {
  const styles = useStyles();
  if (!side && !foot) return <Tap style={[styles.frame, styles.padded, styles.fills, style]} {...props} />;
  return (
    <View style={[styles.frame, side ? styles.beside : styles.fills, style]}>
      <Tap style={[styles.padded, side ? styles.main : styles.fills]} {...props} />
      {side}
      {foot && (
        <Row gap="none" spread wrap style={[styles.divided, styles.foot]}>
          {foot}
        </Row>
      )}
    </View>
  );
}

/** A card of lines with a rule between them. */
export function Lines({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {Children.toArray(children).map((line, index) => (
        <View key={line.key} style={index > 0 && styles.divided}>
          {line}
        </View>
      ))}
    </View>
  );
}

/** One of those lines. With `onPress` it opens something. */
export function Line({ icon, ink, title, detail, end, onPress, ...props }) {
  const Frame = onPress ? Tap : View;
  return (
    <Frame style={useStyles().line} {...(onPress && { onPress })} {...props}>
      {icon && <Icon name={icon} ink={ink} size={22} />}
      <Stack gap="none" grow>
        <Text kind="strong">{title}</Text>
        {Boolean(detail) && <Text kind="small">{detail}</Text>}
      </Stack>
      {end}
      {onPress && !props.role && <Icon name="chevron-forward" ink="muted" size={18} />}
    </Frame>
  );
}

export function Section({ title, action, children }) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Row spread style={action && styles.sectionHead}>
        <Text kind="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const LONG_FACT = 48;

/** Labelled values, two to a row unless they are long. Those with nothing to say are left out. */
export function Facts({ of }) {
  const styles = useStyles();
  return (
    <Row gap="md" wrap top>
      {Object.entries(of)
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <View key={label} style={[styles.fact, value.length > LONG_FACT && styles.longFact]}>
            <Text kind="small">{label}</Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
    </Row>
  );
}
