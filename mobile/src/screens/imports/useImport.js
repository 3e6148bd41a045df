import { inMegabytes, LIMITS } from '@tallyshed/domain/limits';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useCatchUp } from '../../hooks/useServer';
import { ask } from '../../offline/calls.js';
import { CallError } from '../../services/http.js';
import { previewList, saveList } from '../../services/imports.js';

/** What a tick stands for: the rows of a standing box come in together or not at all. */
export const tickOf = (kind, row) => (kind === 'opening-stock' ? row.values.number : row.line);

const START = {
  step: 'source',
  pasted: '',
  list: null,
  preview: null,
  unticked: [],
  saved: 0,
  outcome: null,
};

/** One import from start to end. `preview` is always what the server made of `list`. */
export function useImport(kind, containerId) {
  const [dispatch, catchUp] = [useDispatch(), useCatchUp()];
  const [state, setState] = useState(START);
  const { list, preview, unticked } = state;
  const change = (changes) => setState((before) => ({ ...before, ...changes }));
  const call = (request) => dispatch(ask(request));

  // A retry of the same rows keeps its id, so it gets the first try's answer if that one was saved after all.
  const chosen = useMemo(
    () => ({
      id: randomUUID(),
      lines: (preview?.rows ?? [])
        .filter((row) => row.state === 'READY' && !unticked.includes(tickOf(kind, row)))
        .map(({ line }) => line),
    }),
    [kind, preview, unticked],
  );

  async function read(next, more) {
    const answer = await call(previewList(next));
    change({ list: next, preview: answer, ...more });
    saving.clear();
    return answer;
  }

  async function open({ name, part }) {
    if (part.size > LIMITS.importBytes) {
      const message = `This file is over the limit of ${inMegabytes(LIMITS.importBytes)}. Split it, and import each part.`;
      throw new CallError(413, { message });
    }
    await read({ kind, name, part, choices: { containerId } }, { step: 'columns', unticked: [] });
  }

  const saving = useAction(async () => {
    change({ saved: 0 });
    const outcome = await saveList(call, list, chosen, (saved) => change({ saved }));
    change({ step: 'done', outcome });
    catchUp();
  });

  return {
    ...state,
    step: saving.busy ? 'saving' : state.step,
    lines: chosen.lines,
    saving,
    change,
    open,
    choose: (choices) => read({ ...list, choices: { ...list.choices, ...choices } }),
    restart: () => setState(START),
  };
}
