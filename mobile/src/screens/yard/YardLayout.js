import { counted } from '@tallyshed/domain/words';
import { Button } from '../../components/Button';
import { Line, Lines } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { useSetup } from '../../hooks/useStation';
import { useOccupancy } from '../../hooks/useYard';
import { slotRangeOf, usageInWords } from './blocks';

const sizeOf = ({ rows, bays, tiers }) =>
  [counted(rows, 'row'), counted(bays, 'bay'), counted(tiers, 'tier')].join(' × ');

export function YardLayout({ navigation }) {
  const [{ blocks }, occupancy] = [useSetup(), useOccupancy()];
  return (
    <Screen
      title="Yard layout"
      narrow
      foot={
        <Button
          title="Add block"
          kind="primary"
          icon="add"
          onPress={() => navigation.navigate('YardBlock')}
        />
      }
    >
      {blocks.length ? (
        <Lines>
          {blocks.map((block) => (
            <Line
              key={block.id}
              icon={block.kind === 'REEFER' ? 'snow-outline' : 'grid-outline'}
              title={`Block ${block.code}`}
              detail={[sizeOf(block), slotRangeOf(block), usageInWords(block, occupancy)].join('\n')}
              onPress={() => navigation.navigate('YardBlock', { id: block.id })}
            />
          ))}
        </Lines>
      ) : (
        <Empty
          icon="grid-outline"
          title="No blocks yet"
          detail="Add each block of the yard. Operators then tap a slot on its drawing, and a free one is suggested."
        />
      )}
    </Screen>
  );
}
