import { allow, notAllowed } from '@tallyshed/domain/verdict';
import { CallError } from '../services/http.js';
import { judgeEntry, nowOf, selectVisit } from './pendingWork.js';
import { enqueue, showQueue } from './queue.js';
import { refresh } from './refresh.js';
import { sendWaiting } from './sender.js';
import { behindTheScenes, startPhotos } from './sync.js';

// A truck is waiting. Past this, the form lets go and the entry carries on as pending.
const PATIENCE_MS = { linkUp: 5000, linkDown: 300 };

function briefly(promise, { link }) {
  let timer;
  const patience = new Promise(
    (resolve) => (timer = setTimeout(resolve, PATIENCE_MS[link.problem ? 'linkDown' : 'linkUp'])),
  );
  return Promise.race([promise, patience]).finally(() => clearTimeout(timer));
}

function verdictOn(state, fields, fixes) {
  const visit = selectVisit(state, fields.containerId, fixes);
  // A failed entry's visit may have closed since, and then only the server can judge it.
  if (!visit) return fixes ? allow() : notAllowed('This visit is closed.');
  return judgeEntry(visit, fields, nowOf(state));
}

/**
 * The one path of the movement, de-stuff and delivery forms, online or not: judge, save on the device, send.
 * Gives the server's reply, or null while the entry is pending. A refusal is thrown, for the form to show.
 */
export const record =
  (given, fixes) =>
  async (dispatch, getState, { listeners, work }) => {
    const fields = {
      ...given,
      userId: getState().session.user.id,
      body: { ...given.body, at: given.body.at ?? nowOf(getState()) },
    };
    let verdict = verdictOn(getState(), fields, fixes);
    if (!verdict.ok) {
      // The device may simply not have heard of a colleague's last step yet.
      await briefly(dispatch(behindTheScenes(refresh())), getState());
      verdict = verdictOn(getState(), fields, fixes);
    }
    if (!verdict.ok) throw new CallError(422, verdict);

    const entry = await dispatch(enqueue(fields, fixes));
    const answered = new Promise((resolve) => listeners.set(entry.id, resolve));
    const round = dispatch(behindTheScenes(sendWaiting()));
    const { reply = null, refusal } = (await briefly(Promise.race([answered, round]), getState())) ?? {};
    listeners.delete(entry.id);
    round.then(() => dispatch(startPhotos()));
    const refreshed = (reply || refusal) && dispatch(behindTheScenes(refresh()));
    if (!refusal) return reply;

    // The form still holds what was typed, so a new entry need not stay behind as failed.
    if (!fixes) await work.removeEntry(entry).then(() => dispatch(showQueue()));
    await briefly(refreshed, getState());
    throw refusal;
  };
