import { drafts, link } from './state.js';

export const tallyDraftOf = (containerId) => `tally-${containerId}`;
export const movementDraftOf = (containerId) => `movement-${containerId}`;

/** Saves the changes that the device does not have yet. It says that it is full for as long as any is left. */
export const saveDrafts =
  () =>
  (dispatch, getState, { work, inTurn, unsavedParts }) =>
    inTurn('drafts', async () => {
      let deviceProblem = null;
      for (const [key, change] of [...unsavedParts]) {
        try {
          await work.saveDraftPart(change);
          if (unsavedParts.get(key) === change) unsavedParts.delete(key);
        } catch (error) {
          deviceProblem = error.message;
        }
      }
      if (deviceProblem !== getState().link.deviceProblem) dispatch(link.actions.changed({ deviceProblem }));
    });

/** Shows a change at once and saves it behind. Without a `value`, the part is removed. */
export const setDraftPart =
  (name, part, value, author) =>
  async (dispatch, getState, { unsavedParts }) => {
    const userId = (author ?? getState().session.user)?.id;
    if (!userId) return;
    if (userId === getState().session.user?.id) dispatch(drafts.actions.partSet({ name, part, value }));
    unsavedParts.set([userId, name, part].join(), { userId, name, part, value });
    await dispatch(saveDrafts());
  };

/** The author is named, since their session may have ended while their work was being sent. */
export const dropDraft =
  (name, authorId) =>
  async (dispatch, getState, { work, inTurn, unsavedParts }) => {
    if (getState().session.user?.id === authorId) dispatch(drafts.actions.dropped(name));
    for (const [key, change] of unsavedParts)
      if (change.userId === authorId && change.name === name) unsavedParts.delete(key);
    await inTurn('drafts', () => work.removeDraft(authorId, name));
    await dispatch(saveDrafts());
  };

/** Picks up what another browser tab has saved. */
export const rereadDrafts =
  () =>
  (dispatch, getState, { work, inTurn, unsavedParts }) => {
    const before = getState();
    return inTurn('drafts', async () => {
      const saved = before.session.user && (await work.draftsOf(before.session.user.id));
      if (saved && getState().drafts === before.drafts && !unsavedParts.size)
        dispatch(drafts.actions.read(saved));
    });
  };
