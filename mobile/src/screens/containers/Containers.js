import { STATUSES } from '@tallyshed/domain/vocabulary';
import { memo, useEffect, useState } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Chips, optionsOf } from '../../components/Chips';
import { Age } from '../../components/Freshness';
import { SearchBox } from '../../components/Input';
import { byPlace, List, ListTools } from '../../components/List';
import { PartMissing } from '../../components/Notice';
import { Opener } from '../../components/Opener';
import { Screen } from '../../components/Screen';
import { Empty, NoMatch } from '../../components/States';
import { VisitCard } from '../../components/VisitCard';
import { useContainerSearch } from '../../hooks/useContainerSearch';
import { useCan } from '../../hooks/useStation';
import { filterInWords, FilterSheet } from './FilterSheet';

const STATUS_CHIPS = [{ value: undefined, title: 'All' }, ...optionsOf(STATUSES)];

const StatusFilter = memo(function StatusFilter({ filter, navigation }) {
  return (
    <>
      <Chips
        label="Status"
        options={STATUS_CHIPS}
        value={filter.status}
        onChange={(status) => navigation.setParams({ status, deliveredFrom: undefined })}
        strip
      />
      <Age before={filterInWords(filter)} />
    </>
  );
});

function NoneYet({ navigation }) {
  const adds = useCan()('handleContainers');
  return (
    <Empty
      icon="cube-outline"
      title="No containers yet"
      detail={
        adds
          ? 'Add one, or bring in a whole vessel from a spreadsheet.'
          : 'They appear here once the station adds them.'
      }
    >
      {adds && (
        <Button
          title="Add container"
          kind="primary"
          icon="add"
          onPress={() => navigation.navigate('AddContainer')}
        />
      )}
      {adds && (
        <Button
          title="Import a vessel list"
          onPress={() => navigation.navigate('Import', { kind: 'vessel-list' })}
        />
      )}
    </Empty>
  );
}

function Results({ filter, navigation }) {
  const [typed, setTyped] = useState(filter.q ?? '');
  useEffect(() => setTyped(filter.q ?? ''), [filter.q]);
  const { items, pages } = useContainerSearch(typed, filter);
  const narrowed = typed || filter.status || filterInWords(filter);
  const offline = pages?.problem && <PartMissing title="Earlier visits need a connection" read={pages} />;
  return (
    <>
      <ListTools>
        <SearchBox value={typed} onChange={setTyped} placeholder="Number, truck, B/L or consignee" />
        <StatusFilter filter={filter} navigation={navigation} />
      </ListTools>
      <List
        items={items}
        pages={offline ? null : pages}
        Card={VisitCard}
        keyOf={byPlace}
        startsOver={[typed, filter]}
        tail={offline}
        empty={
          narrowed ? (
            <NoMatch detail="No container matches this search and these filters." />
          ) : (
            <NoneYet navigation={navigation} />
          )
        }
      />
    </>
  );
}

export function Containers({ params, navigation }) {
  const adds = useCan()('handleContainers');
  const actions = (
    <>
      <Opener as={IconButton} icon="options-outline" kind="secondary" label="Filters">
        {(close) => <FilterSheet filter={params} onChange={navigation.setParams} onClose={close} />}
      </Opener>
      {adds && (
        <IconButton
          icon="cloud-upload-outline"
          kind="secondary"
          label="Import"
          onPress={() => navigation.navigate('Import', { kind: 'vessel-list' })}
        />
      )}
      {adds && (
        <IconButton
          icon="add"
          kind="primary"
          label="New container"
          onPress={() => navigation.navigate('AddContainer')}
        />
      )}
    </>
  );
  return (
    <Screen overline="Tracking" title="Containers" actions={actions} fixed>
      <Results filter={params} navigation={navigation} />
    </Screen>
  );
}
