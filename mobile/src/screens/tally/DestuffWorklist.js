import { useNavigation } from '@react-navigation/native';
import { judgeDestuffStart } from '@tallyshed/domain/destuff';
import { spanInWords } from '@tallyshed/domain/elapsed';
import { searchBy } from '@tallyshed/domain/search';
import { isHeld, isOnSite, takesDestuff } from '@tallyshed/domain/visit';
import { counted, dotted } from '@tallyshed/domain/words';
import { ascendingBy } from '@tallyshed/domain/worklists';
import { memo, useMemo, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Line, Lines } from '../../components/Card';
import { Age } from '../../components/Freshness';
import { SearchBox } from '../../components/Input';
import { Stack } from '../../components/Layout';
import { byPlace, List, ListTools } from '../../components/List';
import { Empty, NoMatch } from '../../components/States';
import { VisitCard } from '../../components/VisitCard';
import { useNow } from '../../hooks/useStation';
import { useTalliesUnderWay } from '../../hooks/useTally';
import { useVisits } from '../../hooks/useVisits';
import { space } from '../../theme';

const search = searchBy(({ number, visit }) => [number, visit?.blNumber, visit?.consignee]);

const JobCard = memo(function JobCard({ item: { id, number, visit, underWay, verdict } }) {
  const [navigation, now] = [useNavigation(), useNow()];
  const openTally = () => navigation.navigate('Tally', { id });
  if (!visit) {
    return (
      <Lines>
        <Line
          title={number}
          detail="Your tally is still on this device, but the visit has closed."
          onPress={openTally}
        />
      </Lines>
    );
  }
  const manifest = visit.manifestLines.length ? counted(visit.manifestLines.length, 'line') : 'No manifest';
  const title = underWay ? 'Resume de-stuff' : 'Start de-stuff';
  const foot = (
    <Stack grow style={{ paddingVertical: space.sm }}>
      <Button
        title={title}
        label={`${title} of ${number}`}
        kind={underWay ? 'primary' : 'secondary'}
        verdict={underWay ? undefined : verdict}
        onPress={openTally}
      />
    </Stack>
  );
  const badge = underWay && !isHeld(visit) ? <Badge tone="shed">In progress</Badge> : undefined;
  return (
    <VisitCard
      item={visit}
      badge={badge}
      detail={dotted(manifest, visit.gateInAt && `${spanInWords(visit.gateInAt, now)} on site`)}
      foot={foot}
    />
  );
});

/** Tallies in progress, then the boxes that are ready, then those that are not yet; each oldest first. */
export function DestuffWorklist() {
  const [typed, setTyped] = useState('');
  const [visits, tallies] = [useVisits(), useTalliesUnderWay()];
  const jobs = useMemo(() => {
    const orphans = new Map(tallies.map(({ containerId: id, number }) => [id, { id, number }]));
    const found = visits
      .filter(
        (visit) => orphans.has(visit.id) || (isOnSite(visit) && takesDestuff(visit) && !visit.destuffedAt),
      )
      .sort(ascendingBy('gateInAt'))
      .map((visit) => ({
        id: visit.id,
        number: visit.number,
        visit,
        underWay: orphans.delete(visit.id),
        verdict: judgeDestuffStart(visit),
      }))
      .filter(
        ({ visit }) => !visit.pending?.some(({ kind, state }) => kind === 'destuff' && state === 'waiting'),
      );
    const rankOf = ({ underWay, verdict }) => (underWay ? 0 : 2 - verdict.ok);
    return [...orphans.values(), ...found.sort((a, b) => rankOf(a) - rankOf(b))];
  }, [visits, tallies]);

  return (
    <>
      <ListTools>
        <SearchBox value={typed} onChange={setTyped} placeholder="Number, B/L or consignee" />
        <Age before={`${jobs.filter(({ verdict }) => verdict?.ok).length} ready`} />
      </ListTools>
      <List
        items={search(jobs, typed)}
        Card={JobCard}
        keyOf={byPlace}
        startsOver={typed}
        empty={
          typed ? (
            <NoMatch />
          ) : (
            <Empty
              icon="clipboard-outline"
              title="Nothing to de-stuff"
              detail="LCL boxes appear here after their gate-in."
            />
          )
        }
      />
    </>
  );
}
