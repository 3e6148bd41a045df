import { useNavigation } from '@react-navigation/native';
import { MESSAGES } from '@tallyshed/domain/words';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { SearchBox } from '../../components/Input';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Loading } from '../../components/States';
import { VisitCard } from '../../components/VisitCard';
import { useContainerSearch } from '../../hooks/useContainerSearch';
import { open } from '../../navigation/routes';

const SHOWN = 4;

/** Home's search. Matches come as you type, and Enter opens a number's current visit. */
export function FindContainer() {
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [entered, setEntered] = useState(null);
  const searching = typed.trim() !== '';
  const { items, pages, settled } = useContainerSearch(typed, {}, searching);

  useEffect(() => {
    if (entered !== typed || !(items.length || settled)) return;
    setEntered(null);
    if (items.length && items.every(({ number }) => number === items[0].number))
      navigation.navigate('Container', { id: items[0].id });
  }, [entered, typed, items, settled, navigation]);

  return (
    <Stack gap="sm">
      <SearchBox
        label="Find a container"
        placeholder="Container number, truck or B/L"
        value={typed}
        onChange={setTyped}
        onSubmitEditing={() => setEntered(typed)}
      />
      {items.slice(0, SHOWN).map((visit, place) => (
        <VisitCard key={place} item={visit} />
      ))}
      {items.length > SHOWN && (
        <Button title="Show every match" onPress={() => open(navigation, 'Containers', { q: typed })} />
      )}
      {searching && !items.length && !settled && <Loading />}
      {searching && !items.length && settled && (
        <Notice
          tone="neutral"
          title={MESSAGES.notFound}
          detail={pages.problem && 'Only open visits can be searched without a connection.'}
        />
      )}
    </Stack>
  );
}
