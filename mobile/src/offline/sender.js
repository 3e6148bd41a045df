import { recordEntry } from '../services/fieldWork.js';
import { CallError, isPassing, strangeReply } from '../services/http.js';
import { ask } from './calls.js';
import { settle, showQueue } from './queue.js';

const FAULTS_BEFORE_PASSING_OVER = 3;
const SHOW_EVERY_MS = 2000;

/** A failure that may lie with this one entry, and not with the link: a server fault, or a proxy's size limit. */
const mayBeItsOwn = ({ status, strangeStatus }) => status === 500 || [413, 500].includes(strangeStatus);

/** Sends one entry, and stores a failure. Gives `{ reply }`, `{ refusal }` or `{ faults }`. */
const sendEntry =
  (entry, token) =>
  async (dispatch, _getState, { work }) => {
    try {
      const reply = await dispatch(ask(recordEntry(entry), token));
      if ((reply?.containerId ?? reply?.id) !== entry.containerId) throw strangeReply();
      return { reply };
    } catch (error) {
      if (!(error instanceof CallError)) throw error;
      if (!isPassing(error)) {
        // With no room for the reason it stays waiting, and is refused again once the others have made some.
        await work.saveEntry({ ...entry, state: 'failed', refusal: error.toJSON() }).catch(() => {});
        return { refusal: error };
      }
      if (!mayBeItsOwn(error)) return { faults: 0 };
      const faults = (entry.faults ?? 0) + 1;
      await work.saveEntry({ ...entry, faults, problem: error.message });
      return { faults };
    }
  };

/**
 * Sends the user's waiting entries in order, stopping at the first that gets no answer.
 * A failed entry, or one that keeps meeting a server fault, holds back only its own container.
 */
export const sendWaiting =
  () =>
  (dispatch, getState, { exclusively, listeners }) =>
    exclusively('sending', async () => {
      // The token is taken once, with its user, so that no entry can go out under anyone else's.
      const { token } = getState().session;
      const [heldBack, answers] = [new Set(), []];
      let shownAt = Date.now();
      async function show() {
        await dispatch(settle(answers.splice(0)));
        await dispatch(showQueue());
        shownAt = Date.now();
      }

      const entries = await dispatch(showQueue());
      try {
        for (const entry of entries) {
          if (getState().session.token !== token) break;
          if (entry.state === 'failed') heldBack.add(entry.containerId);
          if (entry.state !== 'waiting' || heldBack.has(entry.containerId)) continue;

          const outcome = await dispatch(sendEntry(entry, token));
          if (outcome.faults < FAULTS_BEFORE_PASSING_OVER) break;
          if (outcome.reply) answers.push({ entry, reply: outcome.reply });
          else heldBack.add(entry.containerId);
          // Redrawing for each of hundreds of entries would take longer than sending them.
          if (listeners.has(entry.id) || Date.now() - shownAt > SHOW_EVERY_MS) await show();
          listeners.get(entry.id)?.(outcome);
        }
      } finally {
        if (entries.length) await show();
      }
    });
