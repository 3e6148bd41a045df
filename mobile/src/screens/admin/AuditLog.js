import { useNavigation } from '@react-navigation/native';
import { changesInWords, sentenceOf } from '@tallyshed/domain/auditWords';
import { isWellFormed, tidyNumber } from '@tallyshed/domain/containerNumber';
import { dateInWords } from '@tallyshed/domain/stationTime';
import { AUDITED_RECORDS } from '@tallyshed/domain/vocabulary';
import { dotted } from '@tallyshed/domain/words';
import { memo, useState } from 'react';
import { DownloadButton } from '../../components/ActionButton';
import { Line, Lines } from '../../components/Card';
import { optionsOf } from '../../components/Chips';
import { DaysFilter } from '../../components/DaysFilter';
import { Picker } from '../../components/fields/ChoiceField';
import { SearchBox } from '../../components/Input';
import { Grid } from '../../components/Layout';
import { List, ListTools } from '../../components/List';
import { Opener } from '../../components/Opener';
import { Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { usePages, useRead } from '../../hooks/useServer';
import { useStationTime } from '../../hooks/useStation';
import { auditFile } from '../../services/papers.js';
import { userList } from '../../services/people.js';
import { auditLog } from '../../services/station.js';

const RECORDS = [{ value: undefined, title: 'Every kind' }, ...optionsOf(AUDITED_RECORDS)];

const EventCard = memo(function EventCard({ item: event }) {
  const [navigation, time] = [useNavigation(), useStationTime()];
  const lines = [
    dotted(time.dateTime(event.at), event.containerNumber),
    ...changesInWords(event),
    event.reason && `“${event.reason}”`,
  ];
  return (
    <Lines>
      <Line
        title={sentenceOf(event)}
        detail={lines.filter(Boolean).join('\n')}
        onPress={event.containerId && (() => navigation.navigate('Container', { id: event.containerId }))}
      />
    </Lines>
  );
});

export function AuditLog({ params, navigation: { setParams } }) {
  const [typed, setTyped] = useState('');
  const users = useRead(userList()).data?.items ?? [];
  const people = [
    { value: undefined, title: 'Everyone' },
    ...users.map(({ id, name, email }) => ({ value: id, title: name, detail: email })),
  ];
  const { userId, entity, from, to } = params;
  const filter = { userId, entity, from, to, number: isWellFormed(tidyNumber(typed)) && tidyNumber(typed) };
  const shown = dotted(
    userId && users.find(({ id }) => id === userId)?.name,
    AUDITED_RECORDS[entity],
    from && `From ${dateInWords(from)}`,
    to && `To ${dateInWords(to)}`,
  );

  return (
    <Screen title="Audit log" fixed narrow>
      <ListTools>
        <SearchBox value={typed} onChange={setTyped} placeholder="Whole container number" />
        <Grid>
          <Opener title="Filters" icon="options-outline">
            {(close) => (
              <DaysFilter
                labels={{ from: 'First day', to: 'Last day' }}
                filter={params}
                onChange={setParams}
                onClose={close}
              >
                <Picker
                  label="Person"
                  options={people}
                  value={userId}
                  onChange={(chosen) => setParams({ userId: chosen })}
                />
                <Picker
                  label="Record"
                  options={RECORDS}
                  value={entity}
                  onChange={(chosen) => setParams({ entity: chosen })}
                />
              </DaysFilter>
            )}
          </Opener>
          <DownloadButton title="CSV" label="Download as CSV" request={auditFile(filter)} />
        </Grid>
        <Text kind="small">
          {typed && !filter.number
            ? 'Type all 4 letters and 7 digits to narrow the log.'
            : dotted(shown, 'Newest first')}
        </Text>
      </ListTools>
      <List
        single
        pages={usePages(auditLog(filter))}
        Card={EventCard}
        startsOver={filter}
        empty={
          <Empty icon="reader-outline" title="No events match" detail="Try fewer filters, or other days." />
        }
      />
    </Screen>
  );
}
