import { listed } from '@tallyshed/domain/words';
import { hasSlot } from '@tallyshed/domain/yard';
import { useState } from 'react';
import { BlockPlan } from '../../components/BlockPlan';
import { Chips } from '../../components/Chips';
import { TextField } from '../../components/fields/TextField';
import { useField } from '../../components/fields/useField';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useSetup } from '../../hooks/useStation';
import { useOccupancy } from '../../hooks/useYard';
import { blockOptions } from './blocks';

function warningOn(slot, block, occupancy) {
  if (occupancy.has(slot))
    return `${slot} already holds ${listed(occupancy.get(slot).map(({ number }) => number))}`;
  return block?.closedSlots.includes(slot) && `${slot} is out of use`;
}

/** A yard slot, tapped on the block's drawing or typed. An occupied one is warned of, never refused. */
export function SlotField({ name, visit }) {
  const { value, onChange } = useField(name);
  const [{ blocks }, occupancy] = [useSetup(), useOccupancy(visit.id)];
  const [looking, setLooking] = useState(null);
  const slot = value.trim().toUpperCase();
  const home = blocks.find((block) => hasSlot(block, slot));
  const block = blocks.find(({ code }) => code === looking) ?? home ?? blocks[0];
  const warning = warningOn(slot, home, occupancy);
  const hint =
    block &&
    (slot && !home
      ? 'This is not a slot of the yard layout. It is saved as typed.'
      : 'Tap a stack to choose another.');

  return (
    <Stack gap="sm">
      <TextField name={name} label="Yard slot" hint={hint} code after={() => setLooking(null)} />
      {Boolean(warning) && (
        <Notice tone="warning" title={warning} detail="Save only if the box really is there." />
      )}
      {blocks.length > 1 && (
        <Chips label="Block" options={blockOptions(blocks)} value={block.code} onChange={setLooking} strip />
      )}
      {block && (
        <BlockPlan
          key={block.id}
          block={block}
          occupancy={occupancy}
          chosen={slot}
          typable
          onStack={({ slots }) => onChange((slots.find(({ boxes }) => !boxes.length) ?? slots.at(-1)).code)}
        />
      )}
    </Stack>
  );
}
