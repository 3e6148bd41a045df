import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { setDraftPart } from '../offline/drafts.js';
import { useUser } from './useStation';

const copyOf = (values) => JSON.parse(JSON.stringify(values));

/**
 * Keeps a form on the device as it is typed, and fills it in again when it is next opened. That way it outlives a
 * restart, or a picker that Android kills the app behind. Without a `name`, nothing is kept.
 */
export function useFormDraft({ subscribe, reset, getValues }, name, part = 'form') {
  const store = useStore();
  const [kept] = useState(() => store.getState().drafts[name]?.[part]);
  // A save can end the session, and the draft must still go with it.
  const author = useUser();
  const dropped = useRef(false);

  useEffect(() => {
    if (!name) return undefined;
    if (kept) reset({ ...getValues(), ...copyOf(kept) }, { keepDefaultValues: true });
    let last = JSON.stringify(getValues());
    function keep({ values }) {
      const text = JSON.stringify(values);
      if (text !== last && !dropped.current) store.dispatch(setDraftPart(name, part, JSON.parse(text)));
      last = text;
    }
    return subscribe({ formState: { values: true }, callback: keep });
  }, [store, subscribe, reset, getValues, name, part, kept]);

  function drop() {
    dropped.current = true;
    if (name) store.dispatch(setDraftPart(name, part, null, author));
  }
  return { resumed: Boolean(kept), drop };
}
