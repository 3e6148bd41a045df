import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction';
import { useCatchUp } from './useServer';

const only = (record, fields) =>
  Object.fromEntries(fields.filter((field) => field in record).map((field) => [field, record[field]]));

function typedFieldsOf(form) {
  const { defaultValues } = form.formState;
  const differs = ([field, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[field]);
  return Object.entries(form.getValues())
    .filter(differs)
    .map(([field]) => field);
}

/** A record's values for the fields of a schema, with nothing as empty text. */
export const formValuesOf = (schema, record) =>
  Object.fromEntries(Object.keys(schema.shape).map((field) => [field, record?.[field] ?? '']));

/**
 * A form that checks itself with a shared schema and calls `save(values, edits)`.
 * `edits` is what a PATCH sends: the changed fields, and the `version` that the form was opened on.
 * After a conflict, `reload` takes the other person's values and keeps what was typed here.
 */
export function useSavingForm({ schema, values, version, save }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: values });
  const catchUp = useCatchUp();
  const [openedOn, setOpenedOn] = useState(version);
  const [reloading, setReloading] = useState(false);
  const [tries, setTries] = useState(0);
  // Leaving as part of a save is not abandoning the form.
  const finishing = useRef(false);

  // A photo that is still being shrunk must not miss the save.
  const preparing = useRef(null);
  function holdSave(work) {
    preparing.current = Promise.allSettled([preparing.current, work]);
    return work;
  }

  const checkAndSave = form.handleSubmit(async (checked) => {
    finishing.current = true;
    try {
      await save(checked, { ...only(checked, typedFieldsOf(form)), version: openedOn });
    } catch (error) {
      for (const [field, message] of Object.entries(error.fields ?? {})) form.setError(field, { message });
      throw error;
    } finally {
      finishing.current = false;
    }
  });
  const action = useAction(async () => {
    await preparing.current;
    await checkAndSave().finally(() => setTries((count) => count + 1));
  });

  useEffect(() => {
    if (!reloading || version === openedOn) return;
    const typed = only(form.getValues(), typedFieldsOf(form));
    form.reset(values);
    form.reset({ ...values, ...typed }, { keepDefaultValues: true });
    setOpenedOn(version);
    setReloading(false);
    action.clear();
  }, [reloading, version, openedOn, values, form, action]);

  function reload() {
    setReloading(true);
    return catchUp();
  }
  return {
    ...form,
    busy: action.busy,
    problem: action.problem,
    clearProblem: action.clear,
    submit: () => action.run(),
    tries,
    reload,
    holdSave,
    finishing,
  };
}
