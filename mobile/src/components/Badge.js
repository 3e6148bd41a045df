import { CUSTOMS_STATUSES, INVOICE_STATUSES, STATUSES } from '@tallyshed/domain/vocabulary';
import { StyleSheet, View } from 'react-native';
import { corner, space, themed } from '../theme';
import { Text } from './Text';

const byTone = (colors, style) =>
  Object.fromEntries(Object.entries(colors.tones).map(([name, tone]) => [name, style(tone)]));

export const useTones = themed((colors) =>
  byTone(colors, (tone) => ({ backgroundColor: tone.fill, borderColor: tone.border })),
);
const useDots = themed((colors) =>
  byTone(colors, (tone) => ({ width: 6, height: 6, borderRadius: 3, backgroundColor: tone.text })),
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: corner.badge,
  },
});

export function Badge({ tone = 'neutral', children }) {
  return (
    <View style={[styles.badge, useTones()[tone]]}>
      <View style={useDots()[tone]} />
      <Text kind="tag" ink={tone}>
        {children}
      </Text>
    </View>
  );
}

export const STATUS_TONES = {
  AT_PORT: 'neutral',
  LOADED: 'info',
  IN_TRANSIT: 'info',
  IN_YARD: 'warning',
  CLEARED: 'good',
  DESTUFFED: 'shed',
  DELIVERED: 'neutral',
  HOLD: 'danger',
};
const CUSTOMS_TONES = {
  FILED: 'info',
  ASSESSED: 'info',
  DUTY_PAID: 'info',
  OUT_OF_CHARGE: 'good',
  HELD: 'danger',
};
const INVOICE_TONES = { DRAFT: 'info', ISSUED: 'warning', PAID: 'good', CANCELLED: 'neutral' };

export const VisitStatus = ({ status }) => <Badge tone={STATUS_TONES[status]}>{STATUSES[status]}</Badge>;
export const CustomsStatus = ({ status }) => (
  <Badge tone={CUSTOMS_TONES[status]}>{CUSTOMS_STATUSES[status] ?? 'Not filed'}</Badge>
);
export const InvoiceStatus = ({ status }) => (
  <Badge tone={INVOICE_TONES[status]}>{INVOICE_STATUSES[status]}</Badge>
);

const ENTRY_STATES = {
  failed: ['danger', 'Failed'],
  waiting: ['warning', 'Pending sync'],
  recorded: ['info', 'Photos waiting'],
};

/** The worst state among a record's queued entries. */
export function QueueMark({ entries }) {
  const [tone, words] =
    ENTRY_STATES[Object.keys(ENTRY_STATES).find((state) => entries.some((entry) => entry.state === state))];
  return <Badge tone={tone}>{words}</Badge>;
}
