import { endsSession, isPassing, send } from '../services/http.js';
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

// After this long, the same request is a new act and no longer a retry.
const RETRY_WITHIN_MS = 3_600_000;

const partOf = ([field, value]) => [field, value.name ?? value, value.size];
const fingerprintOf = ({ body }) => JSON.stringify(body instanceof FormData ? [...body].map(partOf) : body);

/** An online write. Retrying one that got no answer reuses its key, so it cannot take effect twice. */
export const write =
  (request) =>
  async (dispatch, _getState, { unanswered, newId }) => {
    const [target, fingerprint] = [request.method + request.path, fingerprintOf(request)];
    const last = unanswered.get(target);
    const isRetry = last && last.fingerprint === fingerprint && Date.now() - last.at < RETRY_WITHIN_MS;
    const key = isRetry ? last.key : newId();
    unanswered.set(target, { fingerprint, key, at: Date.now() });
    try {
      const answer = await dispatch(ask({ key, ...request }));
      unanswered.delete(target);
      return answer;
    } catch (error) {
      if (!isPassing(error)) unanswered.delete(target);
      throw error;
    }
  };
