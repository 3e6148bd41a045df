import { useNavigation } from '@react-navigation/native';
import { counted, dotted } from '@tallyshed/domain/words';
import { memo, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton } from '../../components/ActionButton';
import { QueueMark } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Age } from '../../components/Freshness';
import { Row, Stack } from '../../components/Layout';
import { List, ListTools } from '../../components/List';
import { Notice, Problem } from '../../components/Notice';
import { ConfirmButton } from '../../components/Opener';
import { Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { useStationTime } from '../../hooks/useStation';
import { useQueue } from '../../hooks/useVisits';
import { discard } from '../../offline/queue.js';
import { sync } from '../../offline/sync.js';
import { RECORD_WORDS } from '../containers/timelineSteps';

const FORMS = { movement: 'Movement', destuff: 'Tally', delivery: 'Delivery' };

const EntryCard = memo(function EntryCard({ item: entry, blocked }) {
  const [navigation, dispatch, time] = [useNavigation(), useDispatch(), useStationTime()];
  const { title, lines } = RECORD_WORDS[entry.kind](entry.body);
  const photos = entry.photos.length > 0 && counted(entry.photos.length, 'photo');
  const throwAway = (button, detail) => (
    <ConfirmButton
      title={button}
      question={`${button} for good?`}
      detail={detail}
      yes="Discard for good"
      onConfirm={() => dispatch(discard(entry))}
    />
  );
  return (
    <Card role="group" aria-label={`${title}, ${entry.containerNumber}`}>
      <Stack gap="xs">
        <Row spread wrap>
          <Text kind="number">{entry.containerNumber}</Text>
          <QueueMark entries={[entry]} />
        </Row>
        <Text kind="strong">{title}</Text>
        <Text kind="small">{dotted(time.dateTime(entry.body.at), ...lines, photos)}</Text>
        {entry.state === 'waiting' && blocked.has(entry.containerId) && (
          <Text kind="small">It waits for the failed entry of this container.</Text>
        )}
        {entry.state === 'recorded' && <Text kind="small">The record is in. Its photos follow.</Text>}
        {entry.state !== 'failed' && entry.problem && <Text ink="warning">{entry.problem}</Text>}
      </Stack>
      {entry.state === 'failed' && (
        <Stack gap="sm">
          <Problem problem={entry.refusal} />
          <Button
            title="Fix and resend"
            kind="primary"
            onPress={() =>
              navigation.navigate(FORMS[entry.kind], { id: entry.containerId, entryId: entry.id })
            }
          />
          {throwAway(
            'Discard',
            'What was typed, and any photos, are removed from this device and never sent.',
          )}
        </Stack>
      )}
      {entry.state === 'recorded' &&
        entry.problem &&
        throwAway('Discard the photos', 'The record stays as it is, without them.')}
    </Card>
  );
});

export function Sync() {
  const [dispatch, queue] = [useDispatch(), useQueue()];
  const { problem, deviceProblem } = useSelector((state) => state.link);
  const [entries, cardProps] = useMemo(() => {
    const failed = queue.filter(({ state }) => state === 'failed');
    return [
      [...failed, ...queue.filter(({ state }) => state !== 'failed')],
      { blocked: new Set(failed.map(({ containerId }) => containerId)) },
    ];
  }, [queue]);
  const waiting = queue.filter(({ state }) => state !== 'failed').length;

  return (
    <Screen
      title="Sync"
      banner={false}
      foot={
        <ActionButton
          title={waiting ? 'Send now' : 'Refresh now'}
          kind="primary"
          icon="sync"
          act={() => dispatch(sync())}
        />
      }
      fixed
      narrow
    >
      <ListTools>
        {deviceProblem && <Notice tone="danger" title={deviceProblem} />}
        {problem && <Notice tone="warning" title={problem} detail="Tallyshed keeps trying by itself." />}
        <Age before={waiting > 0 && `${waiting} waiting`} />
      </ListTools>
      <List
        single
        items={entries}
        Card={EntryCard}
        cardProps={cardProps}
        empty={
          <Empty
            icon="checkmark-done-outline"
            title="Everything is sent"
            detail="Work recorded without signal waits here until the server has it."
          />
        }
      />
    </Screen>
  );
}
