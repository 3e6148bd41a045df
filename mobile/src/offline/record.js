import { allow, notAllowed } from '@tallyshed/domain/verdict';
import { CallError } from '../services/http.js';
import { movementDraftOf, setDraftPart } from './drafts.js';
import { deliveredOf, judgeEntry, nowOf, selectVisit } from './pendingWork.js';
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
  if (visit) return judgeEntry(visit, fields, nowOf(state));
  // A failed entry's visit may have closed since, or the session just ended. Then only the server can judge.
  return fixes || !state.session.user ? allow() : notAllowed('This visit is closed.');
}

/** Removes the draft that an entry was typed in, so that no restart offers it as unsaved. Gives the way to put it back. */
const takeDraftOf =
  ({ userId, containerId, body, photos }) =>
  async (dispatch, getState) => {
    const name = movementDraftOf(containerId);
    const form = getState().drafts[name]?.form;
    if (!form || form.type !== body.type || form.photos?.length !== photos.length) return null;
    const set = (value) => dispatch(setDraftPart(name, 'form', value, { id: userId }));
    await set(null);
    return () => set(form);
  };

/**
 * The one path of the movement, de-stuff and delivery forms, online or not: judge, save on the device, send.
 * Gives the server's reply, or null while the entry is pending. A refusal is thrown, for the form to show.
 */
export const record =
  (given, fixes) =>
  async (dispatch, getState, { listeners, work, lastAuthor }) => {
    // One tap can save several entries, and the first may find that the session is over. The rest still queue.
    function judged() {
      const { session, link } = getState();
      if (session.user) Object.assign(lastAuthor, { id: session.user.id, link });
      const body = { ...given.body, at: given.body.at ?? nowOf(lastAuthor) };
      const fields = { ...given, userId: lastAuthor.id, body };
      return [fields, verdictOn(getState(), fields, fixes)];
    }
    let [fields, verdict] = judged();
    if (!verdict.ok) {
      // The device may simply not have heard of a colleague's last step yet.
      await briefly(dispatch(behindTheScenes(refresh())), getState());
      if (getState().session.user?.id === fields.userId) [fields, verdict] = judged();
    }
    if (!verdict.ok) throw new CallError(422, verdict);

    const deliveredBefore = deliveredOf(selectVisit(getState(), fields.containerId, fixes), fields.body);
    const entry = await dispatch(enqueue({ ...fields, deliveredBefore }, fixes));
    const answered = new Promise((resolve) => listeners.set(entry.id, resolve));
    const putDraftBack = fixes ? null : await dispatch(takeDraftOf(entry));
    const round = dispatch(behindTheScenes(sendWaiting()));
    const { reply = null, refusal } = (await briefly(Promise.race([answered, round]), getState())) ?? {};
    listeners.delete(entry.id);
    round.then(() => dispatch(startPhotos()));
    const refreshed = (reply || refusal) && dispatch(behindTheScenes(refresh()));
    if (!refusal) return reply;

    // The form still holds what was typed, so a new entry need not stay behind as failed.
    await putDraftBack?.();
    if (!fixes) await work.removeEntry(entry).then(() => dispatch(showQueue()));
    await briefly(refreshed, getState());
    throw refusal;
  };
