import { createContext, useContext } from 'react';
import { useController, useWatch } from 'react-hook-form';

/** The form, from `useSavingForm`, that the fields below belong to. */
export const FormContext = createContext(null);

export function useField(name) {
  const { control, submit, holdSave } = useContext(FormContext);
  const { field, fieldState } = useController({ name, control });
  return { ...field, error: fieldState.error?.message ?? fieldState.error?.root?.message, submit, holdSave };
}

/** The present value of another field of the same form, or of them all. */
export const useValueOf = (name) => useWatch({ name, control: useContext(FormContext).control });
