import { expectedSealOf } from '@tallyshed/domain/visit';
import { useState } from 'react';
import { Button } from '../Button';
import { Chips } from '../Chips';
import { Labelled } from '../Labelled';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { TextField } from './TextField';
import { useField, useValueOf } from './useField';

const OPTIONS = [
  { value: true, title: 'Seal intact', icon: 'lock-closed' },
  { value: false, title: 'Seal broken', icon: 'lock-open' },
];

/** The seal check, which has no default. `under` is the path of a record within a larger form. */
export function SealField({ visit, label = 'Seal check', under = '', optional }) {
  const { value: intact, onChange, error } = useField(`${under}sealIntact`);
  const [differs, setDiffers] = useState(false);
  const takesNumber = Boolean(useValueOf(`${under}sealNo`)) || differs || intact === false;
  return (
    <Stack gap="sm">
      <Labelled label={label} optional={optional} error={error}>
        <Row style={{ minHeight: 48, marginTop: -12, marginBottom: -4 }}>
          <Text ink="muted" grow style={{ paddingVertical: 12 }}>
            Expected <Text kind="number">{expectedSealOf(visit)}</Text>
          </Text>
          {!takesNumber && <Button kind="link" title="Different number" onPress={() => setDiffers(true)} />}
        </Row>
        <Chips label={label} options={OPTIONS} value={intact} onChange={onChange} fill />
      </Labelled>
      {takesNumber && (
        <TextField
          name={`${under}sealNo`}
          label={intact === false ? 'Replacement seal number' : 'Seal number found'}
          optional
          code
          after={() => setDiffers(true)}
        />
      )}
    </Stack>
  );
}
