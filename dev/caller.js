import { openSession } from '../api/src/auth/sessions.js';

const VERBS = ['get', 'post', 'put', 'patch', 'delete'];
const byVerb = (send) =>
  Object.fromEntries(VERBS.map((verb) => [verb, (...request) => send(verb.toUpperCase(), ...request)]));

/**
 * Calls the API with a token. `caller.post(path, body)` gives the reply's body and throws on a refusal;
 * `caller.tries.post(...)` gives `{ status, body, headers }` whatever the answer.
 */
export function callerOf(apiUrl, token) {
  async function send(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes) : bytes,
    };
  }

  async function succeed(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest);
    if (status >= 300) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
  return { token, ...byVerb(succeed), tries: byVerb(send) };
}

/** A caller for a user, with a session opened directly in the database. */
export async function callerFor(parts, user) {
  const token = await openSession({ ...parts, now: parts.clock() }, user.id);
  return { ...callerOf(`${parts.settings.publicUrl}/api/v1`, token), user };
}
