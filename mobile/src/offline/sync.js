import { CallError, endsSession } from '../services/http.js';
import { saveDrafts } from './drafts.js';
import { sendPhotos } from './photos.js';
import { refresh } from './refresh.js';
import { sendWaiting } from './sender.js';
import { link } from './state.js';

const showFailure = (error) => (dispatch) => {
  const problem =
    error instanceof CallError ? error.message : `This device’s storage failed: ${error.message}`;
  if (!endsSession(error)) dispatch(link.actions.changed({ problem }));
};

/** Runs a job that no form is waiting on. Its failure shows in the banner. */
export const behindTheScenes = (job) => (dispatch) =>
  dispatch(job).catch((error) => dispatch(showFailure(error)));

/** Photos can take minutes on a weak signal, so nothing waits for them and only one round is ever in line. */
export const startPhotos =
  () =>
  (dispatch, getState, { underWay }) => {
    if (getState().queue.some((entry) => entry.state === 'recorded')) {
      underWay.photos ??= dispatch(behindTheScenes(sendPhotos())).then(() => {
        underWay.photos = null;
        return dispatch(behindTheScenes(refresh()));
      });
    }
    return underWay.photos;
  };

/** Sends what is waiting, then fetches what changed. Runs on a timer, on reconnecting and on coming to the front. */
export const sync = () => async (dispatch) => {
  const failure = await dispatch(sendWaiting()).catch((error) => error);
  dispatch(startPhotos());
  await dispatch(saveDrafts());
  await dispatch(behindTheScenes(refresh()));
  // Shown last, since a good refresh clears the banner.
  if (failure) dispatch(showFailure(failure));
};
