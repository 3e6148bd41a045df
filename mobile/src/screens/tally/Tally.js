import { judgeDestuffStart } from '@tallyshed/domain/destuff';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { Button } from '../../components/Button';
import { Chip, namesAsOptions } from '../../components/Chips';
import { SearchBox } from '../../components/Input';
import { Grid, Row, Stack } from '../../components/Layout';
import { List, ListTools } from '../../components/List';
import { Notice } from '../../components/Notice';
import { PickSheet } from '../../components/PickSheet';
import { Screen } from '../../components/Screen';
import { Empty, NoMatch } from '../../components/States';
import { DOUBLE_TAP_MS } from '../../components/Tap';
import { useSetup } from '../../hooks/useStation';
import { keyOfTallied, useExtraLines, useTallyActions, useTallyLocation } from '../../hooks/useTally';
import { tallyDraftOf } from '../../offline/drafts.js';
import { searchLines } from '../shed/Goods';
import { TallyGuard } from './TallyGuard';
import { EDIT_PART, TallyLineSheet } from './TallyLineSheet';
import { TallyRow } from './TallyRow';
import { TallyTotals } from './TallyTotals';

const NEW_LINE = { id: 'new' };

const rowOf = ({ marks, houseBl, consignee, description }, id, expected) => ({
  id,
  expected,
  marks,
  houseBl,
  consignee,
  description,
});

function useRows(visit) {
  const extras = useExtraLines(visit);
  const manifested = useMemo(
    () => visit.manifestLines.map((line) => rowOf(line, line.id, line)),
    [visit.manifestLines],
  );
  return useMemo(
    () => [...manifested, ...extras.map((line) => rowOf(line, keyOfTallied(line)))],
    [manifested, extras],
  );
}

/** The line whose sheet was open when the app last stopped. */
function interruptedRow(state, visit, rows) {
  const draft = state.drafts[tallyDraftOf(visit.id)] ?? {};
  return [NEW_LINE, ...rows].find(({ id }) => draft[EDIT_PART + id]) ?? null;
}

function LocationChip({ visit, onPress }) {
  const location = useTallyLocation(visit.id);
  return (
    <Chip
      role="button"
      icon="location"
      title={location ?? 'Location'}
      label={`Shed location: ${location ?? 'choose'}`}
      onPress={onPress}
    />
  );
}

function TallyList({ visit, navigation }) {
  const [store, { lists }, rows, actions] = [useStore(), useSetup(), useRows(visit), useTallyActions(visit)];
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState(() => interruptedRow(store.getState(), visit, rows));
  // `{ row? }` while a shed location is being chosen, for the row that is waiting on it.
  const [placing, setPlacing] = useState(null);
  const [list, movingOn] = [useRef(), useRef()];
  const shown = useMemo(() => searchLines(rows, typed), [rows, typed]);
  useEffect(() => () => clearTimeout(movingOn.current), [movingOn, shown]);

  const cardProps = useMemo(() => {
    function moveOnFrom(row) {
      if (shown !== rows && shown.length === 1) return setTyped('');
      list.current.scrollToIndex({
        index: Math.min(shown.indexOf(row) + 1, shown.length - 1),
        viewPosition: 0.6,
      });
    }
    function onConfirm(row) {
      const line = actions.startingFrom(row.expected);
      if (!line.warehouseLoc) return setPlacing({ row });
      actions.keep(line);
      selectionAsync().catch(() => {});
      // The list holds still for a moment, so that a double tap cannot land on the next line.
      clearTimeout(movingOn.current);
      movingOn.current = setTimeout(() => moveOnFrom(row), DOUBLE_TAP_MS);
    }
    return { visit, onConfirm, onUndo: ({ id }) => actions.undo(id), onOpen: setOpened };
  }, [visit, actions, rows, shown, list, movingOn]);

  function place(warehouseLoc) {
    actions.carry({ warehouseLoc });
    if (placing.row) cardProps.onConfirm(placing.row);
  }
  const verdict = judgeDestuffStart(visit);
  const foot = (
    <>
      <TallyTotals visit={visit} />
      <Grid>
        <Button title="Add cargo" icon="add" onPress={() => setOpened(NEW_LINE)} />
        <Button
          title="Review"
          kind="primary"
          onPress={() => navigation.navigate('TallyReview', { id: visit.id })}
        />
      </Grid>
    </>
  );
  return (
    <Screen title="Tally" subtitle={visit.number} foot={foot} fixed narrow>
      <ListTools>
        <Row>
          <Stack grow>
            <SearchBox value={typed} onChange={setTyped} placeholder="Find a line" />
          </Stack>
          <Stack style={{ maxWidth: '45%' }}>
            <LocationChip visit={visit} onPress={() => setPlacing({})} />
          </Stack>
        </Row>
      </ListTools>
      <List
        ref={list}
        single
        items={shown}
        Card={TallyRow}
        cardProps={cardProps}
        startsOver={typed}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          list.current.scrollToOffset({ offset: (index - 1) * averageItemLength })
        }
        head={
          !verdict.ok && (
            <Notice
              tone="warning"
              title={verdict.reason}
              detail="Your tally is kept on this device, and you can still change it."
            />
          )
        }
        empty={
          typed ? (
            <NoMatch detail="If it is not on the manifest, use Add cargo." />
          ) : (
            <Empty
              icon="clipboard-outline"
              title="This box has no manifest"
              detail="Use Add cargo for each line as it comes out."
            />
          )
        }
      />
      {opened && <TallyLineSheet visit={visit} row={opened} onClose={() => setOpened(null)} />}
      {placing && (
        <PickSheet
          title="Where is the cargo going?"
          options={namesAsOptions(lists.SHED_LOCATION)}
          orTyped
          onPick={place}
          onClose={() => setPlacing(null)}
        />
      )}
    </Screen>
  );
}

export const Tally = (props) => <TallyGuard {...props} title="Tally" Open={TallyList} />;
