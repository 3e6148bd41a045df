import { dateInWords } from '@tallyshed/domain/stationTime';
import { groupDigits } from '@tallyshed/domain/words';
import { ascendingBy, HOME_COUNTS } from '@tallyshed/domain/worklists';
import { useMemo } from 'react';
import { Button } from '../../components/Button';
import { Section, TapCard } from '../../components/Card';
import { Age } from '../../components/Freshness';
import { Grid, Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VisitCard } from '../../components/VisitCard';
import { useLayout } from '../../hooks/useLayout';
import { useCan, useSetup, useToday } from '../../hooks/useStation';
import { useVisits } from '../../hooks/useVisits';
import { useWorklists } from '../../hooks/useWorklists';
import { open } from '../../navigation/routes';
import { Checklist } from '../admin/Checklist';
import { RequestCard } from '../delivery/RequestCard';
import { FindContainer } from './FindContainer';
import { Tiles } from './Tiles';

const SHOWN = 3;

function LiveWork({ title, visits, Card, onAll }) {
  const columns = Math.min(SHOWN, useLayout().columnsOf(340));
  if (!visits.length) return null;
  return (
    <Section
      title={title}
      action={<Button kind="link" title="View all" label={`View all: ${title}`} onPress={onAll} />}
    >
      <Grid columns={columns}>
        {visits.slice(0, SHOWN).map((visit) => (
          <Card key={visit.id} item={visit} />
        ))}
      </Grid>
    </Section>
  );
}

export function Home({ navigation }) {
  const { station } = useSetup();
  const [can, visits, lists] = [useCan(), useVisits(), useWorklists()];
  const columns = useLayout().columnsOf(160);
  const latest = useMemo(() => [...visits].sort(ascendingBy('updatedAt')).reverse(), [visits]);
  const openList = (name) => navigation.navigate('Worklist', { name });

  return (
    <Screen overline={station.name ?? 'Tallyshed'} title={dateInWords(useToday(), 'dddd D MMMM')}>
      <FindContainer />
      {can('administer') && <Checklist />}
      <Stack gap="sm">
        <Grid columns={columns >= 4 ? 4 : Math.min(2, columns)}>
          {Object.entries(HOME_COUNTS).map(([name, { label }]) => (
            <TapCard key={name} label={`${label}: ${lists[name].length}`} onPress={() => openList(name)}>
              <Text kind="label" ink="muted">
                {label}
              </Text>
              <Text kind="count">{groupDigits(lists[name].length)}</Text>
            </TapCard>
          ))}
        </Grid>
        <Age />
      </Stack>
      <Tiles />
      <LiveWork
        title={`Delivery requests (${lists.requests.length})`}
        visits={lists.requests}
        Card={RequestCard}
        onAll={() => openList('requests')}
      />
      <LiveWork
        title="Latest activity"
        visits={latest}
        Card={VisitCard}
        onAll={() => open(navigation, 'Containers')}
      />
    </Screen>
  );
}
