import { discrepanciesOf } from '@tallyshed/domain/cargo';
import { newDestuff, tallyReview } from '@tallyshed/domain/schemas/cargo';
import { allow, refuse } from '@tallyshed/domain/verdict';
import { counted, dotted, listed } from '@tallyshed/domain/words';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { Card, Line, Lines, Section } from '../../components/Card';
import { TimeField } from '../../components/fields/DateField';
import { SealField } from '../../components/fields/SealField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { ConfirmButton } from '../../components/Opener';
import { confirm } from '../../components/toasts';
import { HoldBanner } from '../../components/VisitCard';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useSavingForm } from '../../hooks/useSavingForm';
import { asReceived, useTalliedLines, useTallyActions, useTallyStart } from '../../hooks/useTally';
import { useRecord } from '../../hooks/useVisits';
import { tallyDraftOf } from '../../offline/drafts.js';
import { discard as discardEntry } from '../../offline/queue.js';
import { TallyGuard } from './TallyGuard';
import { TallyTotals } from './TallyTotals';

/** The tally against the manifest: its lines as they will be sent, what is amiss, and whether it can be completed. */
function reviewOf(visit, tallied) {
  const awaited = new Map(visit.manifestLines.map((line) => [line.id, line]));
  const amiss = tallied
    .map((line) => asReceived(visit, line, awaited.get(line.manifestLineId)))
    .filter((line) => discrepanciesOf(line).length);
  for (const line of tallied) awaited.delete(line.manifestLineId);

  const { data, error } = newDestuff.safeParse({ lines: tallied });
  const missing = [...awaited.values()].map(({ marks }) => marks);
  const reason = missing.length
    ? `${counted(missing.length, 'manifested line')} not yet accounted for: ${listed(missing, 3)}.`
    : error?.issues[0].message;
  return { lines: data?.lines, amiss, verdict: reason ? refuse('INCOMPLETE', reason) : allow() };
}

function ReviewForm({ visit, failed, onCompleting, navigation }) {
  const [dispatch, record, tallied, actions] = [
    useDispatch(),
    useRecord('destuff', failed),
    useTalliedLines(visit.id),
    useTallyActions(visit),
  ];
  const { lines, amiss, verdict } = useMemo(() => reviewOf(visit, tallied), [visit, tallied]);

  function leave() {
    const { routes, ...state } = navigation.getState();
    const kept = routes.filter(({ name }) => !['Tally', 'TallyReview', 'Container'].includes(name));
    navigation.reset({
      ...state,
      index: kept.length,
      routes: [...kept, { key: `tallied-${Date.now()}`, name: 'Container', params: { id: visit.id } }],
    });
  }
  const form = useSavingForm({
    schema: tallyReview,
    values: {
      sealIntact: null,
      sealNo: '',
      startedAt: useTallyStart(visit.id),
      at: failed?.body.at,
      remark: '',
    },
    async save(review) {
      const photos = tallied.flatMap((line) => line.photos.map((name) => ({ name, lineId: line.id })));
      onCompleting(true);
      try {
        const reply = await record(visit, { ...review, lines }, photos);
        confirm(dotted(`${visit.number} de-stuffed`, !reply && 'Pending sync'));
        leave();
      } finally {
        onCompleting(false);
      }
    },
  });
  useFormDraft(form, tallyDraftOf(visit.id), 'review');

  async function discard() {
    await (failed ? dispatch(discardEntry(failed)) : actions.discard());
    leave();
  }
  return (
    <FormScreen
      form={form}
      title="Review tally"
      subtitle={visit.number}
      save="Complete de-stuff"
      verdict={verdict}
      kept
    >
      <HoldBanner visit={visit} />
      {failed && (
        <Notice
          tone="warning"
          title="The server refused this tally before"
          detail={failed.refusal.reason ?? failed.refusal.message}
        />
      )}
      <Card>
        <TallyTotals visit={visit} />
      </Card>
      <SealField visit={visit} label="Seal as found" />
      {amiss.length > 0 && (
        <Section title={counted(amiss.length, 'discrepancy', 'discrepancies')}>
          <Lines>
            {amiss.map((line) => (
              <Line
                key={line.id}
                icon="alert-circle"
                ink="warning"
                title={line.marks}
                detail={dotted(...discrepanciesOf(line), line.remark)}
              />
            ))}
          </Lines>
        </Section>
      )}
      {verdict.ok && !amiss.length && <Notice tone="good" title="No discrepancies" />}
      <TimeField name="startedAt" label="Started" />
      <TimeField name="at" label="Ended" />
      <TextField name="remark" label="Remark" optional multiline />
      <ConfirmButton
        title="Discard this tally"
        question="Discard this tally?"
        detail="Every line, remark and photo in it is removed from this device."
        yes="Discard"
        onConfirm={discard}
      />
    </FormScreen>
  );
}

export const TallyReview = (props) => <TallyGuard {...props} title="Review tally" Open={ReviewForm} />;
