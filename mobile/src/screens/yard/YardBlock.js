import { yardBlock } from '@tallyshed/domain/schemas/station';
import { BLOCK_KINDS } from '@tallyshed/domain/vocabulary';
import { counted, listed } from '@tallyshed/domain/words';
import { capacityOf, hasSlot } from '@tallyshed/domain/yard';
import { useState } from 'react';
import { BlockPlan } from '../../components/BlockPlan';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { optionsOf, toggled } from '../../components/Chips';
import { ChoiceField, Tick } from '../../components/fields/ChoiceField';
import { CountField, TextField } from '../../components/fields/TextField';
import { useField, useValueOf } from '../../components/fields/useField';
import { FormScreen } from '../../components/Form';
import { Grid } from '../../components/Layout';
import { ConfirmButton } from '../../components/Opener';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { confirm } from '../../components/toasts';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWrite } from '../../hooks/useServer';
import { useSetup } from '../../hooks/useStation';
import { useOccupancy } from '../../hooks/useYard';
import { addBlock, editBlock, removeBlock } from '../../services/station.js';
import { NoSuchPage } from '../home/NoSuchPage';
import { slotRangeOf } from './blocks';

function LiveDrawing() {
  const { data: typed } = yardBlock.safeParse(useValueOf());
  const { value: closedSlots, onChange } = useField('closedSlots');
  const occupancy = useOccupancy();
  const [stack, setStack] = useState(null);
  if (!typed)
    return <Text ink="muted">The drawing appears once the code, rows, bays and tiers are filled in.</Text>;

  const block = { ...typed, closedSlots: closedSlots.filter((slot) => hasSlot(typed, slot)) };
  return (
    <Section title={counted(capacityOf(block), 'slot')}>
      <Text ink="muted">
        {slotRangeOf(block)}: block, row, bay, then tier from the ground. Tap a stack to take slots out of
        use.
      </Text>
      <BlockPlan block={block} occupancy={occupancy} onStack={setStack} />
      {stack && (
        <Sheet
          title={`Stack ${stack.code}`}
          onClose={() => setStack(null)}
          foot={<Button title="Done" kind="primary" onPress={() => setStack(null)} />}
        >
          {[...stack.slots].reverse().map(({ code, boxes }) => (
            <Tick
              key={code}
              label={`${code} in use`}
              hint={listed(boxes.map(({ number }) => number))}
              checked={!closedSlots.includes(code)}
              onChange={() => onChange(toggled(closedSlots, code))}
            />
          ))}
        </Sheet>
      )}
    </Section>
  );
}

const nextCode = (blocks) =>
  [...'ABCDEFGHJKLMNPQSTUVWXYZ'].find((letter) => !blocks.some(({ code }) => code === letter)) ?? '';

export function YardBlock({ params, navigation }) {
  const [{ blocks }, write] = [useSetup(), useWrite()];
  const current = blocks.find(({ id }) => id === params.id);
  const [opened] = useState(current);
  const block = current ?? opened;

  async function finish(request, words) {
    await write(request);
    confirm(words);
    form.finishing.current = true;
    navigation.popTo('YardLayout');
  }
  const form = useSavingForm({
    schema: yardBlock,
    values: block ?? { code: nextCode(blocks), kind: 'GENERAL', rows: 3, bays: 5, tiers: 3, closedSlots: [] },
    version: block?.version,
    save: (values, edits) =>
      finish(block ? editBlock(block.id, edits) : addBlock(values), `Block ${values.code} saved`),
  });
  // Slots that are out of use stay so under a new code.
  const recode = (code) =>
    form.setValue(
      'closedSlots',
      form
        .getValues('closedSlots')
        .map((slot) => [code.trim().toUpperCase(), ...slot.split('-').slice(-3)].join('-')),
    );

  if (params.id && !block) return <NoSuchPage navigation={navigation} />;
  return (
    <FormScreen form={form} title={block ? `Block ${block.code}` : 'Add block'}>
      <TextField name="code" label="Block code" code after={recode} />
      <ChoiceField
        name="kind"
        label="Kind"
        options={optionsOf(BLOCK_KINDS)}
        hint="Reefers are offered a reefer block first."
        fill
      />
      <Grid columns={3}>
        <CountField name="rows" label="Rows" />
        <CountField name="bays" label="Bays" />
        <CountField name="tiers" label="Tiers" />
      </Grid>
      <LiveDrawing />
      {block && (
        <ConfirmButton
          title="Remove block"
          question={`Remove block ${block.code}?`}
          detail="Past records keep their slot codes. A block with boxes in it cannot be removed."
          yes="Remove"
          onConfirm={() => finish(removeBlock(block.id), `Block ${block.code} removed`)}
        />
      )}
    </FormScreen>
  );
}
