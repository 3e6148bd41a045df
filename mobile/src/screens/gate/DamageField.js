import { damageInWords } from '@tallyshed/domain/movements';
import { DAMAGE_KINDS, DAMAGE_SIDES } from '@tallyshed/domain/vocabulary';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Chip, Chips, optionsOf } from '../../components/Chips';
import { useField } from '../../components/fields/useField';
import { Labelled } from '../../components/Labelled';
import { Row } from '../../components/Layout';
import { Opener } from '../../components/Opener';
import { Sheet } from '../../components/Sheet';

function DamageSheet({ onAdd, onClose }) {
  const [{ side, kind }, setNote] = useState({});
  function add() {
    onAdd({ side, kind });
    onClose();
  }
  return (
    <Sheet
      title="Note damage"
      onClose={onClose}
      foot={<Button title="Add" kind="primary" disabled={!side || !kind} onPress={add} />}
    >
      <Labelled label="Side">
        <Chips
          label="Side"
          options={optionsOf(DAMAGE_SIDES)}
          value={side}
          onChange={(chosen) => setNote({ side: chosen, kind })}
        />
      </Labelled>
      <Labelled label="Kind">
        <Chips
          label="Kind"
          options={optionsOf(DAMAGE_KINDS)}
          value={kind}
          onChange={(chosen) => setNote({ side, kind: chosen })}
        />
      </Labelled>
    </Sheet>
  );
}

export function DamageField() {
  const { value: notes, onChange, error } = useField('damage');
  const without = (gone) => notes.filter(({ side, kind }) => side !== gone.side || kind !== gone.kind);
  return (
    <Labelled label="Damage" optional error={error}>
      <Row wrap>
        {notes.map((note) => {
          const words = damageInWords([note]);
          return (
            <Chip
              key={words}
              role="button"
              chosen
              icon="close"
              title={words}
              label={`Remove ${words}`}
              onPress={() => onChange(without(note))}
            />
          );
        })}
        <Opener title="Note damage" icon="add">
          {(close) => <DamageSheet onAdd={(note) => onChange([...without(note), note])} onClose={close} />}
        </Opener>
      </Row>
    </Labelled>
  );
}
