import { dwellDays } from '@tallyshed/domain/elapsed';
import { isHeld, isOnSite } from '@tallyshed/domain/visit';
import { counted } from '@tallyshed/domain/words';
import { ascendingBy } from '@tallyshed/domain/worklists';
import { hasSlot } from '@tallyshed/domain/yard';
import { useMemo, useState } from 'react';
import { BlockPlan } from '../../components/BlockPlan';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { Age } from '../../components/Freshness';
import { List, ListTools } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { VisitCard } from '../../components/VisitCard';
import { useCan, useNow, useSetup } from '../../hooks/useStation';
import { useVisits } from '../../hooks/useVisits';
import { useOccupancy } from '../../hooks/useYard';
import { blockOptions, usageInWords } from './blocks';

const LONG_STAY_DAYS = 10;
const ELSEWHERE = 'elsewhere';

const StayCard = (props) => (
  <VisitCard {...props} detail={`${counted(dwellDays(props.item, useNow()), 'day')} on site`} />
);

function StackSheet({ stack, onOpen, onClose }) {
  const boxes = stack.slots.flatMap((slot) => slot.boxes).reverse();
  return (
    <Sheet title={`Stack ${stack.code}`} onClose={onClose}>
      <Text ink="muted">{boxes.length ? 'From the top down.' : 'No boxes stand here.'}</Text>
      {boxes.map((visit) => (
        <StayCard key={visit.id} item={visit} onPress={() => onOpen(visit)} />
      ))}
    </Sheet>
  );
}

export function Yard({ params, navigation }) {
  const [{ blocks }, visits, occupancy, now, can] = [
    useSetup(),
    useVisits(),
    useOccupancy(),
    useNow(),
    useCan(),
  ];
  const [stack, setStack] = useState(null);
  const block =
    params.block === ELSEWHERE ? undefined : (blocks.find(({ code }) => code === params.block) ?? blocks[0]);

  const standing = useMemo(() => {
    const byBlock = new Map([undefined, ...blocks].map((each) => [each, []]));
    for (const visit of visits.filter(isOnSite).sort(ascendingBy('gateInAt'))) {
      byBlock.get(blocks.find((each) => hasSlot(each, visit.yardSlot ?? ''))).push(visit);
    }
    return byBlock;
  }, [visits, blocks]);

  function openBox({ id }) {
    setStack(null);
    navigation.navigate('Container', { id });
  }
  function openStack(tapped) {
    const boxes = tapped.slots.flatMap((slot) => slot.boxes);
    return boxes.length === 1 ? openBox(boxes[0]) : setStack(tapped);
  }
  function kindOf(boxes) {
    if (boxes.length > 1 || isHeld(boxes[0])) return 'trouble';
    return dwellDays(boxes[0], now) > LONG_STAY_DAYS ? 'longStay' : 'box';
  }

  const options = [...blockOptions(blocks), { value: ELSEWHERE, title: 'Elsewhere' }]
    .map((option, index) => ({ ...option, count: standing.get(blocks[index]).length }))
    .filter(({ value, count }) => value !== ELSEWHERE || count || !block);
  const plan = block && (
    <>
      <BlockPlan key={block.id} block={block} occupancy={occupancy} kindOf={kindOf} onStack={openStack} />
      <Text kind="small">Longest stay first. Over {LONG_STAY_DAYS} days is a long stay.</Text>
    </>
  );
  const noLayout = !blocks.length && (
    <Notice title="The yard has no layout yet" detail="Slots are typed until an admin draws the blocks.">
      {can('administer') && (
        <Button title="Draw the yard" onPress={() => navigation.navigate('YardLayout')} />
      )}
    </Notice>
  );
  return (
    <Screen title="Yard" fixed>
      <ListTools>
        {blocks.length > 0 && (
          <Chips
            label="Block"
            options={options}
            value={block?.code ?? ELSEWHERE}
            onChange={(code) => navigation.setParams({ block: code })}
            strip
          />
        )}
        <Age before={block && usageInWords(block, occupancy)} />
      </ListTools>
      <List
        items={standing.get(block)}
        Card={StayCard}
        head={plan || noLayout}
        startsOver={block?.id}
        empty={
          <Empty icon="cube-outline" title="No boxes stand here" detail="They appear after their gate-in." />
        }
      />
      {stack && <StackSheet stack={stack} onOpen={openBox} onClose={() => setStack(null)} />}
    </Screen>
  );
}
