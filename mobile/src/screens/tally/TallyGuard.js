import { judgeDestuffStart } from '@tallyshed/domain/destuff';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Arrived, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { useVisit } from '../../hooks/useVisits';
import { tallyDraftOf } from '../../offline/drafts.js';
import { LinesMissing } from '../shed/Goods';

function Guarded({ visit, title, Open, navigation }) {
  const [completing, setCompleting] = useState(false);
  const verdict = judgeDestuffStart(visit);
  const entry = visit.pending?.find(({ kind }) => kind === 'destuff');
  // A tally that was begun stays open whatever has happened to the box since.
  const workable = useSelector((state) => verdict.ok || Boolean(state.drafts[tallyDraftOf(visit.id)]?.head));
  if (completing || (workable && entry?.state !== 'waiting' && !visit.linesMissing)) {
    return (
      <Open
        visit={visit}
        failed={entry?.state === 'failed' ? entry : undefined}
        onCompleting={setCompleting}
        navigation={navigation}
      />
    );
  }
  const why =
    entry?.state === 'waiting'
      ? { title: 'This tally is complete', detail: 'Pending sync' }
      : { title: 'This box cannot be de-stuffed now', detail: verdict.reason };
  return (
    <Screen title={title} subtitle={visit.number}>
      {visit.linesMissing ? (
        <LinesMissing />
      ) : (
        <Empty icon="clipboard-outline" {...why}>
          <Button
            title="Open the container"
            onPress={() => navigation.popTo('Container', { id: visit.id })}
          />
        </Empty>
      )}
    </Screen>
  );
}

/** Shows one of the tally's screens if the box can be tallied, and otherwise why not. */
export const TallyGuard = ({ params, ...props }) => (
  <Arrived read={useVisit(params.id)} title={props.title}>
    {(visit) => <Guarded visit={visit} {...props} />}
  </Arrived>
);
