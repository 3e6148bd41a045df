import { newListItems } from '@tallyshed/domain/schemas/station';
import { judgeRange } from '@tallyshed/domain/setup';
import { LIST_KINDS } from '@tallyshed/domain/vocabulary';
import { counted } from '@tallyshed/domain/words';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Section } from '../../components/Card';
import { Chip, Chips, optionsOf, toggled } from '../../components/Chips';
import { TextField } from '../../components/fields/TextField';
import { useValueOf } from '../../components/fields/useField';
import { WriteSheet } from '../../components/Form';
import { Row } from '../../components/Layout';
import { Opener } from '../../components/Opener';
import { Arrived, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { confirm } from '../../components/toasts';
import { useRead, useWrite } from '../../hooks/useServer';
import { addListItems, listItems, retireListItems } from '../../services/station.js';

const ADD_TITLES = {
  PORT_TERMINAL: 'Add terminal',
  SHED_LOCATION: 'Add locations',
  PACKAGE_TYPE: 'Add package type',
};

function RangeFields() {
  const [first, last] = useValueOf(['first', 'last']).map((typed) => typed.trim());
  const { names } = judgeRange(first, last);
  return (
    <>
      <TextField name="first" label="First location" hint="Such as A-01." code autoFocus />
      <TextField
        name="last"
        label="Last location"
        optional
        code
        hint={
          last && names
            ? `This makes ${counted(names.length, 'location')}.`
            : 'Such as A-40, to make all forty.'
        }
      />
    </>
  );
}

const AddButton = ({ kind }) => (
  <Opener title={ADD_TITLES[kind]} kind="primary" icon="add">
    {(close) => (
      <WriteSheet
        title={ADD_TITLES[kind]}
        schema={newListItems}
        values={{ kind, first: '', last: '' }}
        request={addListItems}
        done="Added"
        onClose={close}
      >
        {kind === 'SHED_LOCATION' ? (
          <RangeFields />
        ) : (
          <TextField name="first" label="Name" autoCapitalize="words" autoFocus />
        )}
      </WriteSheet>
    )}
  </Opener>
);

function Items({ items, kind, onKind }) {
  const write = useWrite();
  const [chosen, setChosen] = useState({ retired: false, ids: [] });
  const choose = ({ id, retired }) =>
    setChosen({ retired, ids: toggled(retired === chosen.retired ? chosen.ids : [], id) });

  async function flipChosen() {
    await write(retireListItems({ ids: chosen.ids, retired: !chosen.retired }));
    confirm(`${counted(chosen.ids.length, 'item')} ${chosen.retired ? 'restored' : 'retired'}`);
    setChosen({ ids: [] });
  }
  function group(title, retired, hint) {
    const members = items.filter((item) => item.retired === retired);
    if (!members.length) return null;
    return (
      <Section title={`${title} (${members.length})`}>
        <Text kind="small">{hint}</Text>
        <Row wrap>
          {members.map((item) => (
            <Chip
              key={item.id}
              role="checkbox"
              title={item.name}
              chosen={chosen.ids.includes(item.id)}
              onPress={() => choose(item)}
            />
          ))}
        </Row>
      </Section>
    );
  }
  const flip = chosen.ids.length > 0 && (
    <ActionButton
      kind="primary"
      title={`${chosen.retired ? 'Restore' : 'Retire'} ${counted(chosen.ids.length, 'item')}`}
      act={flipChosen}
    />
  );
  return (
    <Screen title="Shed and lists" foot={flip || <AddButton kind={kind} />} narrow>
      <Chips label="List" options={optionsOf(LIST_KINDS)} value={kind} onChange={onKind} strip />
      {group('In use', false, 'Forms offer these. Select any to retire them.')}
      {group('Retired', true, 'Past records keep these names. Select any to restore them.')}
      {!items.length && (
        <Empty
          icon="list-outline"
          title={`No ${LIST_KINDS[kind].toLowerCase()} yet`}
          detail="Operators can always type one. With a list, it takes a tap."
        />
      )}
    </Screen>
  );
}

export function Lists({ params, navigation }) {
  const kind = Object.hasOwn(LIST_KINDS, params.kind) ? params.kind : 'SHED_LOCATION';
  return (
    <Arrived read={useRead(listItems())} title="Shed and lists">
      {({ items }) => (
        <Items
          key={kind}
          kind={kind}
          items={items.filter((item) => item.kind === kind)}
          onKind={(chosen) => navigation.setParams({ kind: chosen })}
        />
      )}
    </Arrived>
  );
}
