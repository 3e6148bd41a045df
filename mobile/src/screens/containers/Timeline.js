import { judgeVoid } from '@tallyshed/domain/corrections';
import { minutesBetween, spanInWords } from '@tallyshed/domain/elapsed';
import { dotted } from '@tallyshed/domain/words';
import { useState } from 'react';
import { View } from 'react-native';
import { DownloadButton } from '../../components/ActionButton';
import { Badge, QueueMark } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { ReasonButton } from '../../components/Form';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { PartMissing } from '../../components/Notice';
import { Photos } from '../../components/photos/Photos';
import { Loading } from '../../components/States';
import { Text } from '../../components/Text';
import { useNow, useStationTime, useUser } from '../../hooks/useStation';
import { voidRecord } from '../../services/fieldWork.js';
import { interchangeReceipt } from '../../services/papers.js';
import { space, themed } from '../../theme';
import { timelineOf } from './timelineSteps';

const PAGE = 25;
const VOID_TITLES = { movement: 'Void movement', destuff: 'Void de-stuff', delivery: 'Void delivery' };

const useStyles = themed((colors) => ({
  step: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  knot: {
    padding: 6,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  thread: { flex: 1, width: 1, backgroundColor: colors.outline },
  words: { paddingTop: space.xs },
  spaced: { paddingBottom: space.lg },
  struck: { textDecorationLine: 'line-through' },
}));

function RecordLinks({ step: { kind, record }, visit, history }) {
  const [user, now] = [useUser(), useNow()];
  const passage = history.movements.find(({ id, deliveryId }) => [id, deliveryId].includes(record.id));
  const hasReceipt = ['GATE_IN', 'GATE_OUT'].includes(passage?.type) && !passage.lateReport;
  // Pending work was judged against this record, so it stands until that work is in.
  const settled = !visit.pending?.some(({ state }) => state === 'waiting');
  const voidable = settled && judgeVoid(history, history, record.id, { user, now }).ok;
  if (!hasReceipt && !voidable) return null;
  return (
    <Row wrap gap="none" style={{ columnGap: space.lg }}>
      {hasReceipt && (
        <DownloadButton kind="link" title="Interchange receipt" request={interchangeReceipt(passage.id)} />
      )}
      {voidable && (
        <ReasonButton
          kind="link"
          icon="arrow-undo-outline"
          title={VOID_TITLES[kind]}
          detail="It stays on the timeline, struck out. Status, slot and times are worked out again without it."
          request={(body) => voidRecord(kind, record.id, body)}
          done="Voided"
        />
      )}
    </Row>
  );
}

function Step({ step, before, children }) {
  const [styles, time] = [useStyles(), useStationTime()];
  const gap = before && minutesBetween(before.at, step.at) > 0 && `${spanInWords(before.at, step.at)} later`;
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.track}>
        <View style={styles.knot}>
          <Icon name={step.icon} size={16} />
        </View>
        {before && <View style={styles.thread} />}
      </View>
      <Stack gap="xs" grow style={[styles.words, before && styles.spaced]}>
        <Row wrap>
          <Text kind="strong" numberOfLines={4} style={step.record?.voidedAt && styles.struck}>
            {step.title}
          </Text>
          {step.entry && <QueueMark entries={[step.entry]} />}
          {step.tags.filter(Boolean).map((tag) => (
            <Badge key={tag}>{tag}</Badge>
          ))}
        </Row>
        <Text kind="small">{dotted(time.dateTime(step.at), step.who, gap)}</Text>
        {step.lines.some(Boolean) && <Text>{step.lines.filter(Boolean).join('\n')}</Text>}
        {step.statusChange && <Text kind="small">{step.statusChange}</Text>}
        {step.entry?.refusal && <Text ink="danger">{step.entry.refusal.message}</Text>}
        {step.photos &&
          (step.photos.length ? (
            <Photos photos={step.photos} />
          ) : (
            <Text kind="small">No photos attached</Text>
          ))}
        {children}
      </Stack>
    </View>
  );
}

/** Newest first. With no connection it still shows what this device has recorded. */
export function Timeline({ visit, read }) {
  const [shown, setShown] = useState(PAGE);
  const steps = timelineOf(read.data, visit.pending ?? [], useUser()).reverse();
  return (
    <Section title="Timeline">
      <Card>
        {steps.length > 0 && (
          <View role="list" aria-label="Timeline">
            {steps.slice(0, shown).map((step, index) => (
              <Step key={step.key} step={step} before={steps[index + 1]}>
                {step.record && <RecordLinks step={step} visit={visit} history={read.data} />}
              </Step>
            ))}
          </View>
        )}
        {steps.length > shown && (
          <Button title="Show earlier steps" onPress={() => setShown(shown + 2 * PAGE)} />
        )}
        {!read.data &&
          (read.problem ? <PartMissing title="Earlier steps need a connection" read={read} /> : <Loading />)}
      </Card>
    </Section>
  );
}
