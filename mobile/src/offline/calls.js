import { endsSession, send } from '../services/http.js';
import { endSession } from './session.js';
import { link } from './state.js';

/** Calls the server, and learns from a failure that the link is down or the session is over. */
export const ask = (request, asToken) => async (dispatch, getState, device) => {
  const token = asToken ?? getState().session.token;
  try {
    return await send({ ...device, token }, request.method ? { key: device.newId(), ...request } : request);
  } catch (error) {
    // A file can time out on a link that is still good enough for entries.
    const linkDown = (!error.status && !(request.body instanceof FormData)) || error.code === 'DATABASE_AWAY';
    if (endsSession(error)) await dispatch(endSession(token, error.message));
    else if (linkDown) dispatch(link.actions.changed({ problem: error.message }));
    throw error;
  }
};

/** An online write. Retrying one that got no answer reuses its key, so it cannot take effect twice. */
export const write =
  (request) =>
  async (dispatch, _getState, { unanswered, newId }) => {
    const fingerprint = JSON.stringify([request, request.body instanceof FormData && newId()]);
    if (unanswered.fingerprint !== fingerprint) Object.assign(unanswered, { fingerprint, key: newId() });
    const answer = await dispatch(ask({ key: unanswered.key, ...request }));
    unanswered.fingerprint = null;
    return answer;
  };
