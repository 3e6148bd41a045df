import { checkDigitWarning } from '@tallyshed/domain/containerNumber';
import { causesOf } from '@tallyshed/domain/imports/fields';
import { ROW_STATES } from '@tallyshed/domain/imports/kinds';
import { withReason } from '@tallyshed/domain/schemas/fields';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card, TapCard } from '../../components/Card';
import { toggled } from '../../components/Chips';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/Form';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Opener } from '../../components/Opener';
import { Text } from '../../components/Text';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useSetup, useStationTime } from '../../hooks/useStation';
import { space } from '../../theme';
import { rowInWords } from './rowInWords';
import { tickOf } from './useImport';

const styles = StyleSheet.create({ card: { padding: space.md, gap: space.xs, flexGrow: 1 } });

function ReasonSheet({ number, flow, onClose }) {
  const form = useSavingForm({
    schema: withReason,
    values: { reason: '' },
    save: ({ reason }) => flow.choose({ reasons: { ...flow.list.choices.reasons, [number]: reason } }),
  });
  return (
    <FormSheet form={form} title={number} save="Keep this number" onClose={onClose}>
      <Notice
        tone="warning"
        title={checkDigitWarning(number)}
        detail="If the box really reads this way, say why."
      />
      <TextField name="reason" label="Reason for keeping this number" autoFocus />
    </FormSheet>
  );
}

function RowFacts({ kind, row, mark }) {
  const { values, problems, line } = row;
  const details = rowInWords(kind, values, { time: useStationTime(), firms: useSetup().firms });
  const title = kind === 'manifest' ? (values.marks ?? 'No marks') : (values.number ?? 'No number');
  return (
    <>
      <Row>
        <Text kind="figure" ink="muted" grow>
          Line {line}
        </Text>
        {mark}
      </Row>
      <Text kind="number" numberOfLines={2}>
        {title}
      </Text>
      {details.map((detail, index) => (
        <Text key={index} kind="small" numberOfLines={3}>
          {detail}
        </Text>
      ))}
      {causesOf(row).map((cause) => (
        <Text key={cause} kind="label" ink={problems.length ? 'danger' : 'info'}>
          {cause}
        </Text>
      ))}
    </>
  );
}

/** A row as it was read. One that is ready can be unticked, and one with a wrong check digit given its reason. */
export function RowCard({ item: row, kind, flow }) {
  if (row.state === 'READY') {
    const ticked = !flow.unticked.includes(tickOf(kind, row));
    const mark = (
      <>
        <Badge tone={ticked ? 'good' : 'neutral'}>{ticked ? ROW_STATES.READY : 'Left out'}</Badge>
        <Icon name={ticked ? 'checkbox' : 'square-outline'} size={24} />
      </>
    );
    return (
      <TapCard
        role="checkbox"
        aria-checked={ticked}
        onPress={() => flow.change({ unticked: toggled(flow.unticked, tickOf(kind, row)) })}
      >
        <RowFacts kind={kind} row={row} mark={mark} />
      </TapCard>
    );
  }
  return (
    <Card style={styles.card}>
      <RowFacts
        kind={kind}
        row={row}
        mark={<Badge tone={row.state === 'THERE' ? 'info' : 'danger'}>{ROW_STATES[row.state]}</Badge>}
      />
      {row.problems.some(({ field }) => field === 'checkDigitReason') && (
        <Opener title="Give a reason" label={`Give a reason for ${row.values.number}`}>
          {(close) => <ReasonSheet number={row.values.number} flow={flow} onClose={close} />}
        </Opener>
      )}
    </Card>
  );
}

export const SkippedCard = ({ item: { line, why, text } }) => (
  <Card style={styles.card}>
    <Row spread>
      <Text kind="figure" ink="muted">{`Line ${line}`}</Text>
      <Badge>{why}</Badge>
    </Row>
    <Text>{text}</Text>
  </Card>
);
