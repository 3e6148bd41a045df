import { balanceOf } from '@tallyshed/domain/cargo';
import { counted } from '@tallyshed/domain/words';
import { ascendingBy } from '@tallyshed/domain/worklists';
import { useMemo, useState } from 'react';
import { DownloadButton } from '../../components/ActionButton';
import { Chips } from '../../components/Chips';
import { Age } from '../../components/Freshness';
import { SearchBox } from '../../components/Input';
import { List, ListTools } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Empty, NoMatch } from '../../components/States';
import { useVisits } from '../../hooks/useVisits';
import { shedStock } from '../../services/papers.js';
import { DestuffWorklist } from '../tally/DestuffWorklist';
import { CargoLineCard } from './CargoLineCard';
import { searchLines } from './Goods';

const VIEWS = [
  { value: undefined, title: 'To de-stuff' },
  { value: 'stock', title: 'Shed stock' },
];

function Stock() {
  const [typed, setTyped] = useState('');
  const visits = useVisits();
  const stock = useMemo(() => {
    const opened = visits.filter((visit) => visit.destuffedAt).sort(ascendingBy('destuffedAt'));
    return opened.flatMap((visit) => visit.cargoLines.filter(balanceOf).map((line) => ({ ...line, visit })));
  }, [visits]);
  const lines = searchLines(stock, typed);
  const packages = lines.reduce((sum, line) => sum + balanceOf(line), 0);
  return (
    <>
      <ListTools>
        <SearchBox value={typed} onChange={setTyped} placeholder="Marks, B/L, consignee, box, place" />
        <Age before={`${counted(packages, 'package')} in ${counted(lines.length, 'line')}`} />
      </ListTools>
      <List
        items={lines}
        Card={CargoLineCard}
        startsOver={typed}
        empty={
          typed ? (
            <NoMatch />
          ) : (
            <Empty title="The shed is empty" detail="De-stuffed cargo stays here until it is delivered." />
          )
        }
      />
    </>
  );
}

export function Shed({ params, navigation }) {
  const view = params.view === 'stock' ? 'stock' : undefined;
  return (
    <Screen
      overline="De-stuffing"
      title="Shed"
      actions={view && <DownloadButton title="CSV" label="Shed stock as CSV" request={shedStock()} />}
      fixed
    >
      <ListTools>
        <Chips
          label="View"
          options={VIEWS}
          value={view}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
          fill
        />
      </ListTools>
      {view ? <Stock /> : <DestuffWorklist />}
    </Screen>
  );
}
