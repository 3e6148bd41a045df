import { searchVisits } from '@tallyshed/domain/search';
import { MOVEMENT_TYPES } from '@tallyshed/domain/vocabulary';
import { counted } from '@tallyshed/domain/words';
import { gateBoardOf, LANES } from '@tallyshed/domain/worklists';
import { useCallback, useMemo, useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { toggled } from '../../components/Chips';
import { Age } from '../../components/Freshness';
import { SearchBox } from '../../components/Input';
import { byPlace, List, ListTools } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Empty, NoMatch } from '../../components/States';
import { useVisits } from '../../hooks/useVisits';
import { GateCard } from './GateCard';
import { LaneTabs } from './LaneTabs';

const TOGETHER = { AT_PORT: 'PORT_LOADING', LOADED: 'PORT_TO_CFS' };

const WHEN_EMPTY = {
  AT_PORT: 'Add a container or import a vessel list, and it starts here.',
  LOADED: 'Boxes wait here between loading and leaving the port.',
  IN_TRANSIT: 'Boxes appear here once they leave the port.',
  IN_YARD: 'Loaded boxes appear here after their gate-in.',
  EMPTY: 'De-stuffed boxes wait here for their gate-out.',
};

function Board({ lane, onLane, chosen, onChoose }) {
  const [typed, setTyped] = useState('');
  const visits = useVisits();
  const board = useMemo(() => gateBoardOf(visits), [visits]);
  // A search looks in every lane, this one first: the box at the gate may not be where the record has it.
  const everyLane = useMemo(() => Object.values({ [lane]: null, ...board }).flat(), [board, lane]);
  const showLane = useCallback(
    (next) => {
      setTyped('');
      onLane(next);
    },
    [onLane],
  );
  const cardProps = useMemo(
    () => ({ lane, chosen, onChoose, onOpen: () => setTyped('') }),
    [lane, chosen, onChoose],
  );

  return (
    <>
      <ListTools>
        <SearchBox value={typed} onChange={setTyped} placeholder="Last four digits, truck or B/L" />
        <LaneTabs board={board} lane={lane} onChange={showLane} />
        <Age before={chosen ? 'Tick the boxes that go together' : 'Oldest first'} />
      </ListTools>
      <List
        items={typed.trim() ? searchVisits(chosen ? board[lane] : everyLane, typed) : board[lane]}
        Card={GateCard}
        cardProps={cardProps}
        keyOf={byPlace}
        startsOver={[typed, lane]}
        empty={
          typed ? (
            <NoMatch />
          ) : (
            <Empty icon="checkmark-done-outline" title="No boxes here" detail={WHEN_EMPTY[lane]} />
          )
        }
      />
    </>
  );
}

export function Gate({ params, navigation }) {
  const lane = Object.hasOwn(LANES, params.lane) ? params.lane : 'IN_TRANSIT';
  const [chosen, setChosen] = useState(null);
  const onChoose = useCallback((id) => setChosen((ids) => toggled(ids, id)), []);
  const onLane = useCallback(
    (next) => {
      setChosen(null);
      navigation.setParams({ lane: next });
    },
    [navigation],
  );

  function recordTogether() {
    navigation.navigate('SeveralBoxes', { type: TOGETHER[lane], ids: chosen.join() });
    setChosen(null);
  }
  const choosing = TOGETHER[lane] && chosen;
  const actions = (
    <>
      {TOGETHER[lane] && (
        <Button
          title={chosen ? 'Cancel' : 'Select'}
          label={chosen ? 'Cancel' : 'Select several'}
          onPress={() => setChosen(chosen ? null : [])}
        />
      )}
      <IconButton
        icon="grid-outline"
        kind="secondary"
        label="Yard"
        onPress={() => navigation.navigate('Yard')}
      />
    </>
  );
  const foot = choosing && (
    <Button
      kind="primary"
      title={`${MOVEMENT_TYPES[TOGETHER[lane]]}: ${counted(chosen.length, 'box', 'boxes')}`}
      disabled={!chosen.length}
      onPress={recordTogether}
    />
  );
  return (
    <Screen overline="Port to CFS" title="Gate board" actions={actions} foot={foot} fixed>
      <Board lane={lane} onLane={onLane} chosen={choosing} onChoose={onChoose} />
    </Screen>
  );
}
