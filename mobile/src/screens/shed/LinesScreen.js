import { totalsOf } from '@tallyshed/domain/cargo';
import { useMemo, useState } from 'react';
import { Age } from '../../components/Freshness';
import { SearchBox } from '../../components/Input';
import { List, ListTools } from '../../components/List';
import { Screen } from '../../components/Screen';
import { NoMatch } from '../../components/States';
import { HoldBanner } from '../../components/VisitCard';
import { LinesMissing, searchLines, totalsInWords } from './Goods';

/** One box's lines, searchable, under their totals. */
export function LinesScreen({ visit, lines, Card, empty, ...screen }) {
  const [typed, setTyped] = useState('');
  const none = visit.linesMissing ? <LinesMissing /> : empty;
  return (
    <Screen subtitle={visit.number} fixed {...screen}>
      <ListTools>
        <HoldBanner visit={visit} />
        {lines.length > 0 && (
          <SearchBox value={typed} onChange={setTyped} placeholder="Marks, house B/L or consignee" />
        )}
        <Age before={useMemo(() => totalsInWords(totalsOf(lines)), [lines])} />
      </ListTools>
      <List
        items={searchLines(lines, typed)}
        Card={Card}
        cardProps={useMemo(() => ({ visit }), [visit])}
        startsOver={typed}
        empty={typed ? <NoMatch /> : none}
      />
    </Screen>
  );
}
