import { searchVisits } from '@tallyshed/domain/search';
import { counted } from '@tallyshed/domain/words';
import { useState } from 'react';
import { Age } from '../../components/Freshness';
import { SearchBox } from '../../components/Input';
import { byPlace, List, ListTools } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Empty, NoMatch } from '../../components/States';
import { VisitCard } from '../../components/VisitCard';
import { useWorklists, WORKLISTS } from '../../hooks/useWorklists';
import { RequestCard } from '../delivery/RequestCard';
import { NoSuchPage } from './NoSuchPage';

/** The list behind one of Home's counts. */
export function Worklist({ params: { name }, navigation }) {
  const [typed, setTyped] = useState('');
  const lists = useWorklists();
  if (!Object.hasOwn(WORKLISTS, name)) return <NoSuchPage navigation={navigation} />;
  const visits = searchVisits(lists[name], typed);
  return (
    <Screen title={WORKLISTS[name].label} fixed>
      <ListTools>
        <SearchBox value={typed} onChange={setTyped} placeholder="Number, truck, B/L or consignee" />
        <Age before={counted(visits.length, 'container')} />
      </ListTools>
      <List
        items={visits}
        Card={name === 'requests' ? RequestCard : VisitCard}
        keyOf={byPlace}
        startsOver={typed}
        empty={
          typed ? (
            <NoMatch />
          ) : (
            <Empty
              icon="cube-outline"
              title="None just now"
              detail="Containers appear here as their status changes."
            />
          )
        }
      />
    </Screen>
  );
}
