import { FLAG_KINDS } from '@tallyshed/domain/vocabulary';
import { Badge } from '../../components/Badge';
import { Chips, optionsOf } from '../../components/Chips';
import { ReasonButton } from '../../components/Form';
import { Age } from '../../components/Freshness';
import { List, ListTools } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { VisitCard } from '../../components/VisitCard';
import { useCan, useStationTime } from '../../hooks/useStation';
import { useAttention } from '../../hooks/useVisits';
import { acknowledge } from '../../services/containers.js';

function Concern({ item: { visit, kind, key, detail, at } }) {
  const time = useStationTime();
  const foot = useCan()('administer') && (
    <ReasonButton
      kind="link"
      title="Acknowledge"
      asks="Note"
      detail={`${visit.number}: ${FLAG_KINDS[kind].toLowerCase()}. This takes it off the list, and your note goes on the timeline.`}
      request={({ reason }) => acknowledge(visit.id, { key, reason })}
      done="Acknowledged"
    />
  );
  return (
    <VisitCard
      item={visit}
      badge={<Badge tone={kind === 'HOLD' ? 'danger' : 'warning'}>{FLAG_KINDS[kind]}</Badge>}
      detail={at && time.dateTime(at)}
      foot={foot}
    >
      {kind !== 'HOLD' && <Text>{detail}</Text>}
    </VisitCard>
  );
}

export function Attention({ params: { kind }, navigation }) {
  const items = useAttention();
  const ofKind = (wanted) => items.filter((item) => !wanted || item.kind === wanted);
  const kinds = [{ value: undefined, title: 'All' }, ...optionsOf(FLAG_KINDS)]
    .map((option) => ({ ...option, count: ofKind(option.value).length }))
    .filter(({ value, count }) => count || !value || value === kind);
  return (
    <Screen title="Needs attention" fixed>
      <ListTools>
        <Chips
          label="Kind"
          options={kinds}
          value={kind}
          onChange={(chosen) => navigation.setParams({ kind: chosen })}
          strip
        />
        <Age before="Newest first" />
      </ListTools>
      <List
        items={ofKind(kind)}
        Card={Concern}
        keyOf={({ visit, key }) => visit.id + key}
        startsOver={kind}
        empty={
          <Empty
            icon="checkmark-done-outline"
            title="Nothing needs attention"
            detail="Overdue boxes, seal and damage reports, slot clashes and holds appear here."
          />
        }
      />
    </Screen>
  );
}
