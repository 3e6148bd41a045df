import { ROW_STATES } from '@tallyshed/domain/imports/kinds';
import { allow, refuse } from '@tallyshed/domain/verdict';
import { counted } from '@tallyshed/domain/words';
import { useMemo, useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Button, IconButton } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Row, Stack } from '../../components/Layout';
import { List } from '../../components/List';
import { Problem } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { space } from '../../theme';
import { LeftOutButton } from './Outcome';
import { RowCard, SkippedCard } from './RowCard';
import { StepHeading } from './StepHeading';

const lineOf = ({ line }) => String(line);

/** The groups that have any rows, the most pressing first. */
function groupsOf({ rows, skipped }) {
  const byState = ['ATTENTION', 'READY', 'THERE'].map((state) => [
    ROW_STATES[state],
    rows.filter((row) => row.state === state),
  ]);
  return [...byState, ['Titles and totals', skipped]].filter(([, items]) => items.length);
}

function verdictOf({ lines, preview: { counts } }) {
  if (lines.length) return allow();
  if (counts.READY) return refuse('NO_ROWS', 'No row is ticked.');
  return refuse('NO_ROWS', counts.ATTENTION ? 'No row is ready.' : 'All are already there.');
}

export function PreviewStep({ kind, flow, head }) {
  const { preview, lines, saving } = flow;
  const groups = useMemo(() => groupsOf(preview), [preview]);
  const [wanted, setWanted] = useState(null);
  const [shown, items] = groups.find(([title]) => title === wanted) ?? groups[0];

  const foot = (
    <>
      <Problem {...saving}>
        {[409, 422].includes(saving.problem?.status) && (
          <ActionButton title="Check the list again" icon="refresh" act={() => flow.choose({})} />
        )}
      </Problem>
      <Row top>
        <IconButton
          label="Back to the columns"
          kind="secondary"
          icon="arrow-back"
          onPress={() => flow.change({ step: 'columns' })}
        />
        <Stack grow>
          <Button
            title={`Import ${counted(lines.length, 'row')}`}
            kind="primary"
            verdict={verdictOf(flow)}
            onPress={saving.run}
          />
        </Stack>
      </Row>
    </>
  );
  const heading = (
    <>
      <Row gap="none" wrap spread style={{ marginTop: space.sm }}>
        <StepHeading number={3} title="Check the rows" detail="Nothing is saved until you import." />
        <LeftOutButton flow={flow} kind="link" />
      </Row>
      <Chips
        label="Rows to show"
        options={groups.map(([title, { length }]) => ({ value: title, title, count: length }))}
        value={shown}
        onChange={setWanted}
      />
    </>
  );
  return (
    <Screen {...head} foot={foot} fixed>
      <List
        head={heading}
        items={items}
        keyOf={lineOf}
        Card={items === preview.skipped ? SkippedCard : RowCard}
        cardProps={{ kind, flow }}
      />
    </Screen>
  );
}
