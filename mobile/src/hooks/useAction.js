import { useRef, useState } from 'react';

/** Something that a tap sets off: it runs once however often it is tapped, and keeps its failure to be shown. */
export function useAction(act) {
  const [state, setState] = useState({ busy: false, problem: null });
  const running = useRef(false);
  const lastGiven = useRef([]);

  async function run(...given) {
    if (running.current) return;
    running.current = true;
    lastGiven.current = given;
    setState({ busy: true, problem: null });
    let problem = null;
    try {
      await act(...given);
    } catch (error) {
      problem = error;
    }
    running.current = false;
    setState({ busy: false, problem });
  }
  return {
    ...state,
    run,
    retry: () => run(...lastGiven.current),
    clear: () => setState({ busy: false, problem: null }),
  };
}
