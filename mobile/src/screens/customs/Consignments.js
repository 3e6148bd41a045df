import { deliveryGateOf } from '@tallyshed/domain/deliveryGate';
import { searchVisits } from '@tallyshed/domain/search';
import { isCleared, isHeld } from '@tallyshed/domain/visit';
import { STATUSES } from '@tallyshed/domain/vocabulary';
import { dotted } from '@tallyshed/domain/words';
import { memo, useMemo, useState } from 'react';
import { CustomsStatus } from '../../components/Badge';
import { Chips } from '../../components/Chips';
import { Age } from '../../components/Freshness';
import { SearchBox } from '../../components/Input';
import { byPlace, List, ListTools } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Empty, NoMatch } from '../../components/States';
import { Text } from '../../components/Text';
import { VisitCard } from '../../components/VisitCard';
import { useSetup, useUser } from '../../hooks/useStation';
import { useVisits } from '../../hooks/useVisits';
import { Blockers, requestInWords } from '../delivery/RequestCard';

const VIEWS = [
  { value: undefined, title: 'All', includes: () => true },
  { value: 'unfiled', title: 'Not filed', includes: (visit) => !visit.customsStatus },
  { value: 'customs', title: 'In customs', includes: (visit) => visit.customsStatus && !isCleared(visit) },
  { value: 'held', title: 'Held', includes: isHeld },
  { value: 'cleared', title: 'Out of charge', includes: (visit) => deliveryGateOf(visit).customs.open },
];

const ConsignmentCard = memo(function ConsignmentCard({ item: visit, firms }) {
  const firm = firms && (firms.find(({ id }) => id === visit.chaFirmId)?.name ?? 'No firm yet');
  return (
    <VisitCard
      item={visit}
      badge={<CustomsStatus status={visit.customsStatus} />}
      detail={dotted(STATUSES[visit.status], visit.consignee, firm)}
    >
      <Blockers visit={visit} />
      {visit.deliveryRequest && <Text kind="small">{requestInWords(visit.deliveryRequest)}</Text>}
    </VisitCard>
  );
});

export function Consignments({ params, navigation }) {
  const [typed, setTyped] = useState('');
  const [visits, { firms }, { chaFirmId }] = [useVisits(), useSetup(), useUser()];
  const views = useMemo(() => {
    const undelivered = visits.filter(({ status }) => status !== 'DELIVERED');
    return VIEWS.map(({ includes, ...view }) => ({ ...view, visits: undelivered.filter(includes) }));
  }, [visits]);
  const view = views.find(({ value }) => value === params.view) ?? views[0];
  const options = views.map(({ visits: { length }, ...option }) => ({ ...option, count: length }));

  return (
    <Screen
      overline={firms.find(({ id }) => id === chaFirmId)?.name ?? 'Every CHA firm'}
      title="Consignments"
      fixed
    >
      <ListTools>
        <SearchBox value={typed} onChange={setTyped} placeholder="Number, B/L or consignee" />
        <Chips
          label="Customs status"
          options={options}
          value={view.value}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
          strip
        />
        <Age />
      </ListTools>
      <List
        items={searchVisits(view.visits, typed)}
        Card={ConsignmentCard}
        cardProps={useMemo(() => ({ firms: !chaFirmId && firms }), [chaFirmId, firms])}
        keyOf={byPlace}
        startsOver={[typed, view.value]}
        empty={
          typed ? (
            <NoMatch detail="Delivered consignments are under Containers." />
          ) : (
            <Empty
              icon="document-text-outline"
              title="No consignments here"
              detail="A container appears once the station assigns it to a firm."
            />
          )
        }
      />
    </Screen>
  );
}
