import { usePreventRemove } from '@react-navigation/native';
import { IMPORT_KINDS } from '@tallyshed/domain/imports/kinds';
import { MESSAGES, midSentence } from '@tallyshed/domain/words';
import { useState } from 'react';
import { Arrived, Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet';
import { Empty } from '../../components/States';
import { useAskBeforeUnload } from '../../hooks/useAskBeforeUnload';
import { useCan } from '../../hooks/useStation';
import { useVisit } from '../../hooks/useVisits';
import { NoSuchPage } from '../home/NoSuchPage';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep, SavingStep } from './Outcome';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';
import { useImport } from './useImport';

const STEPS = {
  source: SourceStep,
  columns: ColumnsStep,
  preview: PreviewStep,
  saving: SavingStep,
  done: DoneStep,
};

function Flow({ kind, box, title, navigation }) {
  const flow = useImport(kind, box?.id);
  const [leaving, setLeaving] = useState(null);
  const hasWork = flow.step === 'source' ? flow.pasted !== '' : flow.step !== 'done';
  usePreventRemove(hasWork, ({ data }) => setLeaving(data.action));

  useAskBeforeUnload(hasWork);
  const Step = STEPS[flow.step];
  return (
    <>
      <Step kind={kind} flow={flow} head={{ title, subtitle: box?.number }} navigation={navigation} />
      {leaving && hasWork && (
        <ConfirmSheet
          title="Leave this import?"
          detail={
            flow.step === 'saving'
              ? 'The rows will still be saved, but you will not see how it ends.'
              : 'Nothing has been imported. What you entered here will be lost.'
          }
          yes="Leave"
          no="Stay"
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </>
  );
}

const ManifestFlow = ({ containerId, ...props }) => (
  <Arrived read={useVisit(containerId)} title={props.title}>
    {(box) => <Flow {...props} box={box} />}
  </Arrived>
);

export function Import({ params: { kind, containerId }, navigation }) {
  const can = useCan();
  if (!Object.hasOwn(IMPORT_KINDS, kind) || (kind === 'manifest' && !containerId))
    return <NoSuchPage navigation={navigation} />;

  const props = { kind, navigation, title: `Import ${midSentence(IMPORT_KINDS[kind].title)}` };
  if (!can(IMPORT_KINDS[kind].may)) {
    return (
      <Screen title={props.title}>
        <Empty
          icon="lock-closed-outline"
          title={MESSAGES.notYourRole}
          detail="Ask your station admin to import it."
        />
      </Screen>
    );
  }
  return kind === 'manifest' ? (
    <ManifestFlow key={containerId} {...props} containerId={containerId} />
  ) : (
    <Flow key={kind} {...props} />
  );
}
