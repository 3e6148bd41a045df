import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { withReason } from '@tallyshed/domain/schemas/fields';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useAskBeforeUnload } from '../hooks/useAskBeforeUnload';
import { useSavingForm } from '../hooks/useSavingForm';
import { useWrite } from '../hooks/useServer';
import { Button } from './Button';
import { TextField } from './fields/TextField';
import { FormContext } from './fields/useField';
import { Grid, Stack } from './Layout';
import { Problem } from './Notice';
import { Opener } from './Opener';
import { Screen } from './Screen';
import { ConfirmSheet, Sheet } from './Sheet';
import { Text } from './Text';
import { clearToast, confirm } from './toasts';

/** The save button, under whatever stopped the last try. `remedy` is the form's own way out of a refusal. */
function SaveBar({ form, save = 'Save', onSave = form.submit, verdict, remedy, beside }) {
  const { errors } = useFormState({ control: form.control });
  const stopped = Boolean(form.problem) || Object.keys(errors).length > 0;
  // The last box's "saved" would cover this one's refusal.
  useEffect(() => {
    if (stopped) clearToast();
  }, [stopped]);
  return (
    <>
      <Problem problem={form.problem} retry={form.retry ?? form.submit}>
        {form.problem?.code === 'STALE_VERSION' && (
          <Button title="Reload and keep my changes" icon="refresh" onPress={form.reload} />
        )}
        {remedy}
      </Problem>
      {stopped && !form.problem && (
        <Text kind="label" ink="danger">
          Not saved yet. Check the messages in red.
        </Text>
      )}
      <Grid columns={beside ? 2 : 1}>
        {beside}
        <Button
          title={save}
          kind="primary"
          verdict={form.busy ? undefined : verdict}
          busy={form.busy}
          onPress={onSave}
        />
      </Grid>
    </>
  );
}

const AskBeforeLeaving = (props) => (
  <ConfirmSheet
    title="Leave without saving?"
    detail="What you entered here will be lost."
    yes="Leave"
    no="Keep editing"
    {...props}
  />
);

/** A screen that is a form. It asks before losing what was typed, unless that is `kept` on the device anyway. */
export function FormScreen({ form, title, subtitle, narrow = true, kept, onAbandon, children, ...bar }) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(isDirty && !kept, ({ data }) =>
    form.finishing.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );
  useAskBeforeUnload(isDirty && !kept);
  // Enter in a field must not do what the disabled button refuses.
  const forFields = bar.verdict?.ok === false ? { ...form, submit: undefined } : form;

  function leave() {
    onAbandon?.();
    navigation.dispatch(leaving);
  }
  return (
    <FormContext value={forFields}>
      <Screen
        title={title}
        subtitle={subtitle}
        narrow={narrow}
        tries={form.tries}
        foot={<SaveBar form={form} {...bar} />}
      >
        <Stack gap="lg">{children}</Stack>
      </Screen>
      {leaving && <AskBeforeLeaving onConfirm={leave} onClose={() => setLeaving(null)} />}
    </FormContext>
  );
}

export function FormSheet({ form, title, onClose, children, ...bar }) {
  const { isDirty } = useFormState({ control: form.control });
  const [leaving, setLeaving] = useState(false);
  useAskBeforeUnload(isDirty);
  return (
    <FormContext value={form}>
      <Sheet
        title={title}
        tries={form.tries}
        onClose={isDirty ? () => setLeaving(true) : onClose}
        foot={<SaveBar form={form} {...bar} />}
      >
        {children}
        {leaving && <AskBeforeLeaving onConfirm={onClose} onClose={() => setLeaving(false)} />}
      </Sheet>
    </FormContext>
  );
}

/** A sheet whose form is one online write: `request(values, edits)` describes it, and `done` is the toast. */
export function WriteSheet({ schema, values, version, request, done, onDone, onClose, ...props }) {
  const write = useWrite();
  async function save(...checked) {
    const reply = await write(request(...checked));
    confirm(done);
    (onDone ?? onClose)(reply);
  }
  return <FormSheet form={useSavingForm({ schema, values, version, save })} onClose={onClose} {...props} />;
}

/** A button for a correction that the audit log needs a reason for. */
export function ReasonButton({ title, detail, asks = 'Reason', request, done, onDone, ...button }) {
  return (
    <Opener title={title} {...button}>
      {(close) => (
        <WriteSheet
          title={title}
          save={title}
          schema={withReason}
          values={{ reason: '' }}
          request={request}
          done={done}
          onDone={onDone}
          onClose={close}
        >
          <Text>{detail}</Text>
          <TextField name="reason" label={asks} autoFocus />
        </WriteSheet>
      )}
    </Opener>
  );
}
