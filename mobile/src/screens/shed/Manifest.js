import { judgeUnopened } from '@tallyshed/domain/destuff';
import { manifestLine } from '@tallyshed/domain/schemas/cargo';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card, TapCard } from '../../components/Card';
import { CountField } from '../../components/fields/TextField';
import { WriteSheet } from '../../components/Form';
import { Grid } from '../../components/Layout';
import { ConfirmButton, Opener } from '../../components/Opener';
import { Arrived } from '../../components/Screen';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { confirm } from '../../components/toasts';
import { formValuesOf } from '../../hooks/useSavingForm';
import { useWrite } from '../../hooks/useServer';
import { useCan } from '../../hooks/useStation';
import { useVisit } from '../../hooks/useVisits';
import { addManifestLine, editManifestLine, removeManifestLine } from '../../services/cargo.js';
import { space } from '../../theme';
import { Goods } from './Goods';
import { MarksField, PackingFields, PaperFields } from './lineFields';
import { LinesScreen } from './LinesScreen';

const ExpectedFields = ({ autoFocus }) => (
  <>
    <MarksField autoFocus={autoFocus} />
    <CountField name="packages" label="Packages" />
    <PackingFields />
    <PaperFields />
  </>
);

/** Stays open for the next line, since a manifest is typed in one go. */
function AddSheet({ visit, onClose }) {
  const [last, setLast] = useState(null);
  return (
    <WriteSheet
      key={last?.id}
      title={`Manifest line ${visit.manifestLines.length + 1}`}
      save="Save and add another"
      schema={manifestLine}
      values={formValuesOf(manifestLine, { packageType: last?.packageType })}
      request={(values) => addManifestLine(visit.id, values)}
      done="Line added"
      onDone={setLast}
      onClose={onClose}
    >
      {last && <Text ink="good">{last.marks} is saved.</Text>}
      <ExpectedFields autoFocus />
    </WriteSheet>
  );
}

function EditSheet({ line, onClose }) {
  const write = useWrite();
  return (
    <WriteSheet
      title="Edit manifest line"
      schema={manifestLine}
      values={formValuesOf(manifestLine, line)}
      version={line.version}
      request={(_values, edits) => editManifestLine(line.id, edits)}
      done="Line saved"
      onClose={onClose}
    >
      <ExpectedFields />
      <ConfirmButton
        title="Remove line"
        question="Remove this line?"
        detail={`${line.marks} will no longer be expected.`}
        yes="Remove"
        onConfirm={() => write(removeManifestLine(line.id)).then(() => confirm('Line removed'))}
      />
    </WriteSheet>
  );
}

const useEdits = (visit) => useCan()('handleContainers') && Boolean(visit) && judgeUnopened(visit).ok;

function ExpectedCard({ item: line, visit }) {
  const [editing, setEditing] = useState(false);
  const goods = <Goods line={line} />;
  if (!useEdits(visit)) return <Card style={{ gap: space.xs, flexGrow: 1 }}>{goods}</Card>;
  return (
    <>
      <TapCard onPress={() => setEditing(true)}>{goods}</TapCard>
      {editing && <EditSheet line={line} onClose={() => setEditing(false)} />}
    </>
  );
}

export function Manifest({ params, navigation }) {
  const read = useVisit(params.id);
  const foot = useEdits(read.data) && (
    <Grid>
      <Button
        title="Paste or import"
        onPress={() => navigation.navigate('Import', { kind: 'manifest', containerId: params.id })}
      />
      <Opener title="Add line" kind="primary" icon="add">
        {(close) => <AddSheet visit={read.data} onClose={close} />}
      </Opener>
    </Grid>
  );
  const empty = read.data?.destuffedAt ? (
    <Empty title="This box is de-stuffed" detail="Each cargo line now shows its manifested count." />
  ) : (
    <Empty
      icon="list-outline"
      title="No manifest yet"
      detail="With one, a matching line takes one tap at the doors. A box can be tallied without."
    />
  );
  return (
    <Arrived read={read} title="Manifest">
      {(visit) => (
        <LinesScreen
          title="Manifest"
          visit={visit}
          lines={visit.manifestLines}
          Card={ExpectedCard}
          empty={empty}
          foot={foot}
        />
      )}
    </Arrived>
  );
}
