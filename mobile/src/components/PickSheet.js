import { searchBy } from '@tallyshed/domain/search';
import { useState } from 'react';
import { useLayout } from '../hooks/useLayout';
import { Button } from './Button';
import { Line, Lines } from './Card';
import { Chips } from './Chips';
import { Icon } from './Icon';
import { SearchBox } from './Input';
import { Sheet } from './Sheet';
import { Empty, NoMatch } from './States';
import { Text } from './Text';

const SHOWN = 60;
const search = searchBy(({ title, detail }) => [title, detail]);

/** Picks one of `{ value, title, detail? }`. With `orTyped`, the options are short names and any other may be typed. */
export function PickSheet({ title, options, value, orTyped, hint, onPick, onClose }) {
  const [typed, setTyped] = useState('');
  const { wide } = useLayout();
  const found = search(options, typed);
  const own = orTyped && typed.trim();
  const listed = own && found.find((option) => option.title.toUpperCase() === own.toUpperCase());

  function pick(picked) {
    onClose();
    onPick(picked);
  }
  function pickFirst() {
    if (own) pick(listed ? listed.value : own);
    else if (typed && found.length) pick(found[0].value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {(orTyped || options.length > 8) && (
        <SearchBox
          value={typed}
          onChange={setTyped}
          onSubmitEditing={pickFirst}
          placeholder={orTyped ? 'Search, or type another' : 'Search'}
          autoFocus={wide || !options.length}
          maxLength={60}
        />
      )}
      {Boolean(own) && !listed && <Button title={`Use “${own}”`} kind="primary" onPress={pickFirst} />}
      {orTyped && <Chips label={title} options={found.slice(0, SHOWN)} value={value} onChange={pick} />}
      {!orTyped && found.length > 0 && (
        <Lines>
          {found.slice(0, SHOWN).map(({ value: each, ...option }) => (
            <Line
              key={String(each)}
              {...option}
              role="radio"
              aria-checked={each === value}
              end={each === value && <Icon name="checkmark" />}
              onPress={() => pick(each)}
            />
          ))}
        </Lines>
      )}
      {!orTyped &&
        !found.length &&
        (typed ? <NoMatch /> : <Empty title="Nothing to choose from" detail={hint} />)}
      {found.length > SHOWN && (
        <Text kind="small">{found.length - SHOWN} more. Type to narrow the list.</Text>
      )}
    </Sheet>
  );
}
