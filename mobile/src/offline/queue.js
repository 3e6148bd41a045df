import { dropDraft, tallyDraftOf } from './drafts.js';
import { queue, workingSet } from './state.js';

/**
 * An entry is `{ id, userId, place, kind, containerId, containerNumber, body, photos, state }`. Its state is
 * `waiting`, `failed` (with its `refusal`), or `recorded` while its photos are still to be attached.
 * The device's storage is the truth, since browser tabs share it; the store shows what it last read there.
 */

const DEALT_WITH = 'This entry has already been resent or discarded.';

/** The visits of the shown entries that another tab has sent since, as it saved them. */
async function sentElsewhere({ queue: shown, session }, entries, cache) {
  const unsent = new Set(entries.filter(({ state }) => state !== 'recorded').map(({ id }) => id));
  const ids = shown
    .filter(({ id, state }) => state === 'waiting' && !unsent.has(id))
    .map(({ containerId }) => containerId);
  return ids.length ? cache.find(session.user, ids) : null;
}

/** Shows the queue as it now stands. */
export const showQueue =
  () =>
  (dispatch, getState, { work, cache, inTurn }) =>
    inTurn('queue', async () => {
      const { user } = getState().session;
      const entries = user ? await work.entriesOf(user.id) : [];
      const moved = await sentElsewhere(getState(), entries, cache);
      if (getState().session.user?.id !== user?.id) return [];
      if (moved) dispatch(workingSet.actions.answered(moved));
      const shown = getState().queue;
      if (shown.length !== entries.length || entries.some((entry, index) => entry !== shown[index]))
        dispatch(queue.actions.read(entries));
      return entries;
    });

/**
 * Takes answered entries off the queue. What they did to their visits is saved first: an entry that outlives a crash
 * is only sent again under its key, but a visit that lost its step would have someone record it afresh.
 */
export const settle =
  (answers) =>
  (dispatch, getState, { work, cache, inTurn }) =>
    inTurn('queue', async () => {
      const { session, queue: shown } = getState();
      if (answers.some(({ entry }) => entry.userId === session.user?.id)) {
        const sent = new Set(answers.map(({ entry }) => entry.id));
        const withPhotosLeft = (entry) => (entry.photos.length ? { ...entry, state: 'recorded' } : []);
        dispatch(workingSet.actions.answered(answers.map(({ reply }) => reply)));
        dispatch(
          queue.actions.read(shown.flatMap((each) => (sent.has(each.id) ? withPhotosLeft(each) : each))),
        );
        if (getState().workingSet.setup) await cache.write(getState());
      }
      for (const { entry, reply } of answers) {
        if (entry.kind === 'destuff')
          await dispatch(dropDraft(tallyDraftOf(entry.containerId), entry.userId));
        await (entry.photos.length
          ? work.saveEntry({ ...entry, state: 'recorded', recordId: reply.id, problem: null })
          : work.removeEntry(entry));
      }
    });

/** Puts an entry safely on the device: last in line, or in the place and under the key of the failed one that it `fixes`. */
export const enqueue =
  (fields, fixes) =>
  async (dispatch, getState, { work, exclusively, newId }) => {
    const entry = await exclusively('queue', async () => {
      if (fixes && (await work.reread(fixes))?.state !== 'failed') throw new Error(DEALT_WITH);
      const { id, place } = fixes ?? { id: newId(), place: await work.nextPlace(fields.userId) };
      const saved = { photos: [], ...fields, id, place, state: 'waiting' };
      await work.addEntry(saved);
      return saved;
    });
    // The entry is safe by now. Reporting a failed read, or not showing the entry, would have its author save it twice.
    await dispatch(showQueue()).catch(() => {
      const entries = [...getState().queue.filter(({ id }) => id !== entry.id), entry];
      if (getState().session.user?.id === entry.userId)
        dispatch(queue.actions.read(entries.sort((a, b) => a.place - b.place)));
    });
    return entry;
  };

/** Throws away a failed entry, or the photos of a recorded one, on purpose. One that has moved on since is left alone. */
export const discard =
  (shown) =>
  async (dispatch, _getState, { work, photoFiles, exclusively }) => {
    await exclusively(shown.state === 'recorded' ? 'photos' : 'queue', async () => {
      const entry = await work.reread(shown);
      if (entry?.state !== shown.state) return;
      await work.removeEntry(entry);
      if (entry.kind === 'destuff' && entry.state === 'failed')
        await dispatch(dropDraft(tallyDraftOf(entry.containerId), entry.userId));
      for (const { name } of entry.photos) await photoFiles.remove(name);
    });
    await dispatch(showQueue());
  };

/** For the sign-in screen, which may say that work is waiting but not whose or what. */
export const countEveryonesEntries =
  () =>
  (_dispatch, _getState, { work }) =>
    work.countEveryonesEntries();
