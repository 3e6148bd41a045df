import { useMemo, useState } from 'react';
import { Button } from '../../components/Button';
import { TapCard } from '../../components/Card';
import { SearchBox } from '../../components/Input';
import { Row } from '../../components/Layout';
import { List, ListTools } from '../../components/List';
import { Screen } from '../../components/Screen';
import { NoMatch } from '../../components/States';
import { Text } from '../../components/Text';

function Entry({ item, describe, onOpen }) {
  const { badge, lines } = describe(item);
  return (
    <TapCard onPress={() => onOpen(item)}>
      <Row spread top>
        <Text kind="strong">{item.name}</Text>
        {badge}
      </Row>
      <Text kind="small">{lines.filter(Boolean).join('\n')}</Text>
    </TapCard>
  );
}

/** Users or firms: a searchable list whose cards, and whose `add` button, open a `RecordSheet`. */
export function Directory({ title, add, records, search, describe, RecordSheet, empty }) {
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState(null);
  return (
    <Screen
      title={title}
      foot={<Button title={add} kind="primary" icon="add" onPress={() => setOpened({})} />}
      fixed
    >
      <ListTools>
        {records.length > 0 && <SearchBox value={typed} onChange={setTyped} placeholder="Search" />}
      </ListTools>
      <List
        items={search(records, typed)}
        Card={Entry}
        cardProps={useMemo(() => ({ describe, onOpen: setOpened }), [describe])}
        startsOver={typed}
        empty={typed ? <NoMatch /> : empty}
      />
      {opened && (
        <RecordSheet record={records.find(({ id }) => id === opened.id)} onClose={() => setOpened(null)} />
      )}
    </Screen>
  );
}
