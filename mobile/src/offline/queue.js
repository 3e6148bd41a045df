import { dropDraft, tallyDraftOf } from './drafts.js';
import { queue, workingSet } from './state.js';

/**
 * An entry is `{ id, userId, place, kind, containerId, containerNumber, body, photos, state }`. Its state is
 * `waiting`, `failed` (with its `refusal`), or `recorded` while its photos are still to be attached.
 * The device's storage is the truth, since browser tabs share it; the store shows what it last read there.
 */

/** Shows the queue as it now stands, in the same breath as the `answers` that took entries off it. */
export const showQueue =
  (answers = []) =>
  (dispatch, getState, { work, inTurn }) =>
    inTurn('showQueue', async () => {
      const { user } = getState().session;
      const entries = user ? await work.entriesOf(user.id) : [];
      if (getState().session.user?.id !== user?.id) return [];
      const own = answers.filter(({ entry }) => entry.userId === user?.id);
      if (own.length) dispatch(workingSet.actions.answered(own));
      const shown = getState().queue;
      if (shown.length !== entries.length || entries.some((entry, index) => entry !== shown[index]))
        dispatch(queue.actions.read(entries));
      return entries;
    });

/** Puts an entry safely on the device: last in line, or in the place and under the key of the failed one that it `fixes`. */
export const enqueue =
  (fields, fixes) =>
  async (dispatch, _getState, { work, exclusively, newId }) => {
    const entry = await exclusively('queue', async () => {
      const { id, place } = fixes ?? { id: newId(), place: await work.nextPlace(fields.userId) };
      const saved = { photos: [], ...fields, id, place, state: 'waiting' };
      await work.saveEntry(saved);
      return saved;
    });
    // The entry is safe by now. Reporting a failure here would have its author save it twice.
    await dispatch(showQueue()).catch(() => {});
    return entry;
  };

/** Throws away a failed entry, or the photos of a recorded one, on purpose. */
export const discard =
  (entry) =>
  async (dispatch, _getState, { work, photoFiles, exclusively }) => {
    await exclusively(entry.state === 'recorded' ? 'photos' : 'queue', () => work.removeEntry(entry));
    if (entry.kind === 'destuff') await dispatch(dropDraft(tallyDraftOf(entry.containerId), entry.userId));
    for (const { name } of entry.photos) await photoFiles.remove(name);
    await dispatch(showQueue());
  };

/** For the sign-in screen, which may say that work is waiting but not whose or what. */
export const countEveryonesEntries =
  () =>
  (_dispatch, _getState, { work }) =>
    work.countEveryonesEntries();
