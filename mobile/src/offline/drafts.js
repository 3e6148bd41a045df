import { drafts, link } from './state.js';

export const tallyDraftOf = (containerId) => `tally-${containerId}`;

/** Shows a change at once and saves it behind. Without a `value`, the part is removed. */
export const setDraftPart =
  (name, part, value, author) =>
  (dispatch, getState, { work, inTurn }) => {
    const user = author ?? getState().session.user;
    if (user.id === getState().session.user?.id) dispatch(drafts.actions.partSet({ name, part, value }));
    return inTurn('drafts', async () => {
      const missedEarlier = getState().link.deviceProblem && { ...getState().drafts[name] };
      try {
        for (const [each, saved] of Object.entries({ ...missedEarlier, [part]: value })) {
          await work.saveDraftPart(user.id, { name, part: each, value: saved });
        }
        if (missedEarlier) dispatch(link.actions.changed({ deviceProblem: null }));
      } catch (error) {
        dispatch(link.actions.changed({ deviceProblem: error.message }));
      }
    });
  };

/** The author is named, since their session may have ended while their work was being sent. */
export const dropDraft =
  (name, authorId) =>
  (dispatch, getState, { work, inTurn }) => {
    if (getState().session.user?.id === authorId) dispatch(drafts.actions.dropped(name));
    if (!Object.keys(getState().drafts).length) dispatch(link.actions.changed({ deviceProblem: null }));
    return inTurn('drafts', () => work.removeDraft(authorId, name));
  };

/** Picks up what another browser tab has saved. */
export const rereadDrafts =
  () =>
  (dispatch, getState, { work, inTurn }) => {
    const before = getState();
    return inTurn('drafts', async () => {
      const saved = before.session.user && (await work.draftsOf(before.session.user.id));
      if (saved && getState().drafts === before.drafts && !before.link.deviceProblem)
        dispatch(drafts.actions.read(saved));
    });
  };
