import { counted, dotted } from '@tallyshed/domain/words';
import { capacityOf, hasSlot, slotCode } from '@tallyshed/domain/yard';

export const blockOptions = (blocks) =>
  blocks.map(({ code, kind }) => ({
    value: code,
    title: `Block ${code}`,
    icon: kind === 'REEFER' ? 'snow' : undefined,
  }));

export function usageInWords(block, occupancy) {
  const taken = [...occupancy.keys()].filter((slot) => hasSlot(block, slot)).length;
  return dotted(
    block.kind === 'REEFER' && 'Reefer',
    `${taken} of ${counted(capacityOf(block), 'slot')} taken`,
  );
}

export const slotRangeOf = (block) =>
  `${slotCode(block, 1, 1, 1)} to ${slotCode(block, block.rows, block.bays, block.tiers)}`;
