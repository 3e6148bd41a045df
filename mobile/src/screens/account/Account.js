import { ROLES } from '@tallyshed/domain/vocabulary';
import { counted, listed } from '@tallyshed/domain/words';
import Constants from 'expo-constants';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Card, Facts, Line, Lines, Section } from '../../components/Card';
import { Columns, Stack } from '../../components/Layout';
import { ConfirmButton } from '../../components/Opener';
import { Photo } from '../../components/photos/Photos';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRead } from '../../hooks/useServer';
import { useSetup, useUser } from '../../hooks/useStation';
import { useTalliesUnderWay } from '../../hooks/useTally';
import { useQueue } from '../../hooks/useVisits';
import { signOut } from '../../offline/session.js';
import { ownAccount } from '../../services/session.js';

function SignOutButton({ navigation }) {
  const [dispatch, queue, tallies] = [useDispatch(), useQueue(), useTalliesUnderWay()];
  const unsent = [
    queue.length && counted(queue.length, 'unsent entry', 'unsent entries'),
    tallies.length && counted(tallies.length, 'tally', 'tallies'),
  ].filter(Boolean);
  function leave() {
    // The address changes first, so that the next person in this browser starts at Home.
    navigation.navigate('Home');
    setTimeout(() => dispatch(signOut()));
  }
  if (!unsent.length) return <Button title="Sign out" icon="log-out-outline" onPress={leave} />;
  return (
    <ConfirmButton
      title="Sign out"
      icon="log-out-outline"
      kind="secondary"
      question="Work is still waiting"
      detail={`You have ${listed(unsent)} on this device. It is all kept, but only you can send it, by signing in here again.`}
      yes="Sign out anyway"
      onConfirm={leave}
    />
  );
}

export function Account({ navigation }) {
  const [saved, { station, firms }, { length: queued }] = [useUser(), useSetup(), useQueue()];
  const user = useRead(ownAccount()).data ?? saved;
  const firm = firms.find(({ id }) => id === user.chaFirmId);
  return (
    <Screen overline="Account" title={user.name}>
      <Columns>
        <Section title="You">
          <Card>
            <Facts of={{ Email: user.email }} />
            <Facts of={{ Role: ROLES[user.role], 'CHA firm': firm?.name }} />
          </Card>
          <Lines>
            <Line
              icon="sync-outline"
              title="Sync"
              detail={queued ? `${counted(queued, 'entry', 'entries')} on this device` : 'Everything is sent'}
              onPress={() => navigation.navigate('Sync')}
            />
          </Lines>
          <SignOutButton navigation={navigation} />
        </Section>
        <Section title="Station">
          <Card>
            {station.logoUrl && (
              <View style={{ width: 120, height: 48 }}>
                <Photo photo={station.logoUrl} fit="contain" label="The station’s logo" />
              </View>
            )}
            <Stack gap="none">
              <Text kind="strong">{station.name ?? 'Not named yet'}</Text>
              <Text ink="muted" selectable>
                {[station.groupName, station.address, station.phone, station.email]
                  .filter(Boolean)
                  .join('\n')}
              </Text>
            </Stack>
            <Facts
              of={{
                'Times are shown in': station.timeZone ?? 'UTC',
                'Tallyshed version': Constants.expoConfig?.version,
              }}
            />
          </Card>
        </Section>
      </Columns>
    </Screen>
  );
}
