import { randomUUID } from 'node:crypto';
import { can } from '@tallyshed/domain/permissions';
import { MESSAGES } from '@tallyshed/domain/words';
import { accessNotGranted, badInput, notFound, Refusal } from '../../api/src/http/errors.js';
import { accountEndpoints } from './accounts.js';
import { containerEndpoints } from './containers.js';
import { officeEndpoints } from './office.js';
import { openRecords } from './records.js';

export const API_URL = 'https://station.test/api/v1';

/** `'METHOD /path': { may, body, query, status, answer(call) }`. One with no `may` needs no session. */
export const ENDPOINTS = { ...accountEndpoints, ...containerEndpoints, ...officeEndpoints };

const REFUSALS = {
  401: new Refusal(401, 'NO_SESSION', 'Your session has ended. Sign in again.'),
  409: new Refusal(409, 'STALE_VERSION', MESSAGES.staleVersion),
  422: new Refusal(422, 'NOT_ALLOWED', MESSAGES.notAllowed),
};

const ID = /[0-9a-f-]{36}/;

export const endpointNameOf = (method, path) => `${method} ${path.split('?')[0].replace(ID, ':id')}`;

export const jsonResponse = (status, text) =>
  new Response(text, { status, headers: { 'content-type': 'application/json' } });

function checked(schema, given) {
  const { data, error } = schema?.safeParse(given) ?? { data: given };
  if (!error) return data;
  throw badInput(Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message])));
}

/** The API in memory, on the domain package's rules. The app takes its `fetch` in place of the device's. */
export function createStandIn() {
  const records = openRecords();
  const answered = new Map();
  let faults = [];

  function userOf(token, ability) {
    const user = records.sessions.get(token);
    if (!user) throw REFUSALS[401];
    if (!user.active) throw accessNotGranted();
    if (!can(user, ability)) throw new Refusal(403, 'FORBIDDEN', MESSAGES.notYourRole);
    return user;
  }

  function once(key, request, act) {
    if (!answered.has(key)) answered.set(key, { request, reply: act() });
    if (answered.get(key).request === request) return answered.get(key).reply;
    throw new Refusal(409, 'KEY_REUSED', 'This entry was already recorded with other details.');
  }

  function replyTo(endpoint, url, { headers = {}, body }) {
    const token = headers.authorization?.replace('Bearer ', '');
    const user = endpoint.may && userOf(token, endpoint.may);
    const call = {
      records,
      token,
      user,
      now: new Date().toISOString(),
      id: ID.exec(url.pathname)?.[0],
      query: checked(endpoint.query, Object.fromEntries(url.searchParams)),
      body: checked(endpoint.body, typeof body === 'string' ? JSON.parse(body) : body),
    };
    const act = () => JSON.stringify(endpoint.answer(call));
    const key = user && headers['idempotency-key'];
    return key ? once(user.id + key, url.pathname + body, act) : act();
  }

  async function fetch(url, { method = 'GET', signal, ...request } = {}) {
    const name = endpointNameOf(method, url.replace(API_URL, ''));
    const { fault } = faults.find(({ only }) => !only || only === name) ?? {};
    if (fault === 'timeout') await new Promise((resolve) => signal.addEventListener('abort', resolve));
    // Expo's fetch words an abort as it does a lost connection.
    if (fault === 'timeout' || fault === 'offline') throw new Error('fetch failed');

    try {
      if (fault) throw REFUSALS[fault];
      if (!ENDPOINTS[name]) throw notFound();
      return jsonResponse(ENDPOINTS[name].status ?? 200, replyTo(ENDPOINTS[name], new URL(url), request));
    } catch (error) {
      if (error instanceof Refusal) return jsonResponse(error.status, JSON.stringify(error.body));
      // The app would take this for a lost connection, and hide it.
      console.error(error);
      throw error;
    }
  }

  return {
    fetch,
    records,
    /** Until `recover`, every call or `only` one endpoint's meets 'offline', 'timeout', 401, 409 or 422. */
    fail: (fault, only) => void faults.unshift({ fault, only }),
    recover: () => void (faults = []),
    /** The link that the sign-in page at `pageUrl` ends on, once someone has proved this mailbox. */
    passSignInPage(pageUrl, email) {
      const asked = Object.fromEntries(new URL(pageUrl).searchParams);
      const code = randomUUID();
      records.grants.set(code, { email, challenge: asked.code_challenge, redirectUri: asked.redirect_uri });
      return `${asked.redirect_uri}?${new URLSearchParams({ code, state: asked.state })}`;
    },
  };
}
